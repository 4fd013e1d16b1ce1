export const billImport = {
  step: "Step {{step}} of 2",
  sources: {
    title: "Quickest: the QR code",
    message:
      "It's on your electricity bill and holds your consumption, power and prices.",
    scan: "Scan the QR code",
    pdf: "Upload a PDF",
    camera: "Take a photo",
    library: "Pick a photo",
    manual: "Type the details",
    manualHint: "Dates, total and consumption",
    gasTitle: "Upload your gas bill",
    gasMessage:
      "We read the dates, consumption and prices. Your supplier's PDF gives the best result.",
    privacy: "Your bills are kept in your account. We share them with nobody.",
  },
  scan: {
    title: "Scan the QR code",
    hint: "Look for the code of the comparison site of the CNMC, the energy regulator. It's often on the second page.",
    otherCode:
      "That code is for something else. Look for the one that mentions the CNMC's “comparador”.",
    torchOn: "Turn the torch on",
    torchOff: "Turn the torch off",
    alternatives: "Or upload the bill",
  },
  cameraDenied: {
    title: "We can't use the camera",
    message:
      "Allow the camera in your phone's settings, or upload a PDF or a photo that you already have.",
  },
  reading: {
    title: "Reading your bill…",
    slow: "This is taking longer than usual. You can wait, or type the details and we'll keep the file with them.",
    uploading: "We're uploading the file and finding its details.",
    page: "Recognising the text on page {{pageNumber}} of {{pageCount}}",
  },
  review: {
    title: "Check your bill",
    save: "Save bill",
    replace: "Replace the saved bill",
    otherSupply:
      "This bill belongs to your supply “{{alias}}”. We'll save it there.",
    unknownSupply:
      "This bill belongs to another supply, which you don't have yet. Continue to add it.",
    surplus: "It shows solar surplus, so we mark the supply as solar.",
  },
  outcomes: {
    complete: "We've read your bill. Check that it's all correct.",
    partial:
      "We left blank what we couldn't read reliably. Fill it in from your bill.",
    fileOnly:
      "We couldn't read the details. Type them in, and we'll keep the file with them.",
    nothing: "We couldn't read the details. Type them in.",
    duplicate: "You've already saved a bill for this period.",
  },
  warnings: {
    qr_unrecognized: "This QR code doesn't hold a bill's details. Try the PDF.",
    recognition_failed: "Text recognition failed. You can try again later.",
    toll_unsupported:
      "This bill is for over 15\u00a0kW. We only compare household tariffs (2.0TD).",
    combined_bill:
      "This bill combines electricity and gas, and we read only one part here. Upload it from the other supply too.",
    price_changed:
      "Your prices changed during this period. Check that the ones we read are the new ones.",
    price_will_change:
      "Your prices are temporary or about to change. Add your next bill too.",
    monthly_fee_unknown:
      "Your tariff has a monthly fee. Add it under “My prices” to see your saving.",
  },
  values: {
    power: "Contracted power",
    tariff: "Prices",
    social_discount: "Social discount",
    annual_gas_kwh: "Annual consumption",
    prices: { energy: "Energy: {{values}}", power: "Power: {{values}}" },
    noSocialDiscount: "This bill doesn't apply it",
    powerUnit: "€/kW\u00a0a\u00a0day",
    dailyUnit: "€\u00a0a\u00a0day",
    discountUnit: "% discount",
  },
  updates: {
    title: "Update your supply",
    description: "The bill differs from what we had. Choose what to change.",
    olderBill: "You have a newer bill, so these details may be out of date.",
    socialDiscountHint:
      "Afterwards, check your category and household under “Edit supply”.",
  },
  newSupply: {
    title: "It only needs a name",
    summary: "Read from your bill",
    showAll: "Change or add details",
    save: "Save and see offers",
    complete:
      "We filled in what your bill gives. Check it and complete the rest.",
    checkSocialDiscount:
      "Your bill applies the social discount. Confirm your category and household below.",
    noPrices:
      "The bill has no prices that we can use. You'll see the offers ranked, and we'll ask for your prices to work out the saving.",
  },
  errors: {
    bill_file_too_large:
      "The file is over {{max_size_mb}} MB. Upload a smaller one or scan the QR code.",
    bill_too_many_pages:
      "The PDF has over {{max_page_count}} pages. Upload one bill at a time.",
    bill_too_many_pixels:
      "The image is over {{max_megapixels}} megapixels. Take it at a lower resolution.",
    bill_file_locked:
      "The PDF has a password. Save a copy without it or scan its QR code.",
    bill_file_damaged:
      "The file is damaged. Download it again or take another photo.",
    bill_file_type_unsupported:
      "The file isn't a PDF or a JPEG, PNG, WebP or HEIC photo.",
    bill_file_timeout:
      "The file takes too long to open. Try again or scan the QR code.",
  },
};
