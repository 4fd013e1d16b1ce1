export const meter = {
  title: "Your meter",
  statuses: {
    none: "Meter not connected",
    pending: "Awaiting authorisation",
    linked: "Meter connected",
    error: "Meter disconnected",
  },
  statusWithDate: "{{status}} · data\u00a0to\u00a0{{date}}",
  attention: {
    pending: "Finish connecting your meter",
    linked: "Renew your Datadis authorisation",
    error: "Authorise us again to keep reading your meter",
  },
  connect: "Connect my meter",
  seeLink: "See the meter connection",
  importFile: "Import a file",
  openDatadis: "Open Datadis",
  benefit: "Get your consumption every day without lifting a finger.",
  lastSync: "Last sync",
  progress:
    "Fetching your history: {{value}} of {{max}} months. You can keep using the app.",
  contacting: "Asking Datadis…",
  unconfigured: {
    title: "Connection not available",
    message:
      "This Tarifaro server is not connected to Datadis, so it can't read your meter. You can import your distributor's consumption file: the result is the same.",
  },
  introduction: {
    title: "Your real consumption, up to date",
    message:
      "Datadis is the electricity distributors' free platform. If you authorise us there, we fetch up to two years of hourly consumption and update it every day.",
    privacy:
      "We never see your Datadis password. We store the ID number encrypted and erase it when you disconnect.",
  },
  holder: {
    label: "Holder's DNI or NIE",
    hint: "That of the person named on the bill.",
  },
  authorizeAgain: "Authorise again",
  renewal:
    "It ends on {{date}}. We will give you a new date for Datadis; syncing pauses until you enter it.",
  preparing: {
    title: "Preparing your request",
    message:
      "In a moment we will give you the two details to enter in Datadis.",
  },
  pending: {
    title: "Authorise us in Datadis",
    operatorNif: "NIF to authorise",
    endDate: "Exact end date (day/month/year)",
    copy: "Copy: {{label}}",
    reason: "Only you know this date: it shows us that the meter is yours.",
    steps: [
      "Sign in to Datadis with the holder's account. Creating one is free and takes a photo of the ID card.",
      "Under your supplies, open the authorised users and authorise a new one.",
      "Enter the NIF and the end date above, and tick the supply {{cups}}.",
    ],
    check: "I have authorised",
    expiry: "We check every hour until {{date}}, when the request expires.",
    lastCheck: "Last check: {{time}}.",
  },
  problems: {
    authorization_missing:
      "We can't see your authorisation yet. Check that the NIF and the end date are exactly those above, and that you signed in with the ID number ending in {{suffix}}.",
    cups_not_authorized:
      "We can see your authorisation, but it does not include this supply. Add it in Datadis with the same end date.",
    supply_not_listed:
      "Your authorisation is correct, but Datadis does not show us the supply yet. There is nothing more for you to do.",
    request_expired:
      "Your request expired before the authorisation appeared. Start again and we will give you another date.",
    authorization_lost:
      "Your Datadis authorisation has expired, was cancelled or has another date. Authorise us again; your earlier consumption is kept.",
    datadis_unavailable:
      "We could not read Datadis. It is nothing you did: we will keep trying.",
  },
  linked: {
    title: "All set",
    message:
      "Every day we read your consumption and contracted power. Readings arrive one or two days late.",
    newestReading: "Newest reading",
    authorizedUntil: "Authorised until",
    notYet: "None yet",
    syncNow: "Sync now",
    syncLimit: "Datadis gives us new readings only once a day.",
  },
  revoke: {
    pending: {
      action: "Cancel the request",
      title: "Cancel the request?",
      message:
        "We will erase the ID number, and this end date will no longer work.",
      confirm: "Yes, cancel it",
    },
    linked: {
      action: "Disconnect the meter",
      title: "Disconnect the meter?",
      message:
        "We will stop reading it right now and erase the ID number. You keep the consumption already fetched. You can also cancel the authorisation in Datadis.",
      confirm: "Disconnect",
    },
  },
  errors: {
    holder_nif_invalid:
      "This DNI or NIE is not valid. Check the digits and the letter.",
    meter_not_configured:
      "This server is not connected to Datadis. Import a consumption file.",
    meter_not_linked: "The meter is no longer connected.",
    meter_requests_exceeded:
      "This supply has too many open requests. Try in a few days, or import a file.",
  },
};
