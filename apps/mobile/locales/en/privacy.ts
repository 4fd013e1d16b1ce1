export const privacy = {
  title: "Privacy",
  commitments: {
    noCommercialUse: {
      title: "Never used commercially",
      description:
        "Your data only serves your own calculations. We don't sell it or use it for advertising.",
    },
    noSwitching: {
      title: "We never switch your supplier",
      description: "Nor do we contact one on your behalf. You decide.",
    },
    control: {
      title: "Your data is yours",
      description: "Download or delete it whenever you like.",
    },
  },
  export: {
    title: "A copy of your data",
    description:
      "One ZIP file with everything we hold: your account, supplies, hourly consumption and bills.",
    action: "Export my data",
    progress: "Preparing the file…",
  },
  deletion: {
    action: "Delete my account",
    title: "Delete your account?",
    message:
      "We'll disconnect your meter and inverter, and erase your supplies, consumption, bills and everything else. This can't be undone: if you want a copy, export your data first.",
    confirm: "Yes, delete everything",
    done: "Your account has been deleted.",
  },
};
