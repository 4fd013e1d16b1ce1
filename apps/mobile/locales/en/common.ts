export const common = {
  copied: "Copied.",
  amountRequired: "Enter an amount, such as 8500.",
  hourRange: "{{start}}:00–{{end}}:00",
  back: "Back",
  cancel: "Cancel",
  delete: "Delete",
  save: "Save",
  retry: "Try again",
  loading: "Loading",
  loadFailed: "We couldn't load this",
  linkFailed: "We couldn't open the link.",
  numberRequired: "Enter a number, such as 4.6.",
  perYear: "a year",
  perYearShort: "/year",
  dateRange: "From {{start}} to {{end}}",
  clearSearch: "Clear the search",
  continue: "Continue",
  openSettings: "Open phone settings",
  stale: "Stale",
  periods: { p1: "Peak", p2: "Mid-peak", p3: "Off-peak" },
  slider: { decrease: "Decrease: {{label}}", increase: "Increase: {{label}}" },
  chart: {
    view: "Period",
    views: { month: "Month", year: "Year", bill: "By bill" },
    previous: "Previous period",
    next: "Next period",
    quality: { estimated: "Estimated", missing: "No data" },
  },
  savedData: {
    offline: "You're offline. Showing saved data.",
    refreshFailed: "We couldn't refresh. Showing saved data.",
  },
  offline: {
    title: "You're offline",
    message:
      "This isn't saved on your phone yet. It will load once you're back online.",
  },
  discard: {
    title: "Leave without saving?",
    message: "You'll lose what you typed.",
    confirm: "Leave without saving",
  },
  crash: {
    title: "Something went wrong",
    message: "Your data is still safe in your account.",
  },
  errors: {
    unknown: "Something went wrong. Try again in a moment.",
    unreachable:
      "We can't reach Tarifaro. Check your connection and try again.",
    service_unavailable:
      "Tarifaro is unavailable right now. Try again in a few minutes.",
    throttled: "Too many attempts in a row. Wait a little and try again.",
    not_found: "This no longer exists.",
    required: "This is required.",
    invalid: "A value isn't valid.",
    min_value: "Value too low. Check the unit.",
    max_value: "Value too high. Check the unit.",
    file_too_large:
      "The file is over {{max_size_mb}} MB unpacked. Choose a smaller one, or one for a shorter period.",
  },
};
