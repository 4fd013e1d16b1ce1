export const consumptionImport = {
  title: "Import consumption",
  heading: "Upload your hourly consumption",
  formats:
    "CSV, Excel or ZIP, just as you download it. If you have several, upload them one by one and we'll merge them.",
  pick: "Choose a file",
  pickAnother: "Import another file",
  reading: "Reading the file…",
  done_one: "{{hours}} hour imported",
  done_other: "{{hours}} hours imported",
  imported: "Consumption",
  exported: "Surplus",
  guide: {
    title: "How to get it",
    steps: [
      "Sign in to Datadis or your distributor's website (i-DE, e-distribución, UFD…). Its name is on your bill.",
      "Open your consumption and choose the last 12 months, by hour.",
      "Download the file and upload it here unchanged.",
    ],
  },
  errors: {
    monthly_summary:
      "This file is a monthly or daily summary. Download the hourly consumption.",
    cups_mismatch:
      "This file is for another supply ({{cups}}). Import it there, or download the one for this CUPS.",
    value_implausible:
      "The value “{{value}}” on line {{line}} isn't possible for a home. Excel sometimes drops the decimal comma: upload the original file.",
    hour_implausible:
      "On {{date}} one hour has more energy than a home can use. Upload the original file.",
    date_implausible:
      "The date {{date}} is in the future or too old. Upload the original file.",
    cell_unreadable:
      "We can't read “{{value}}” on line {{line}}. Upload the original file, with dates as day/month/year.",
    row_has_extra_cells:
      "Line {{line}} has more columns than the header. Upload the original file.",
    readings_conflict:
      "{{date}} has hours that don't exist or repeat with different values. Download the file again.",
    date_order_ambiguous:
      "We can't tell whether the dates are day/month or month/day. Upload the original file, or one with more days.",
    columns_not_found:
      "We can't find the date, hour and consumption columns. Upload the hourly CSV, Excel or ZIP file.",
    no_readings: "The file has no readings. Try downloading another period.",
    file_unreadable:
      "The file is damaged or has a password. Download it again.",
    too_many_rows:
      "The file has over {{max_row_count, number}} rows or too many columns. Download a shorter period.",
  },
};
