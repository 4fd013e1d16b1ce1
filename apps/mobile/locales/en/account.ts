export const account = {
  title: "Account",
  memberSince: "With Tarifaro since {{month}}",
  linkedProviders: { google: "Linked to Google", apple: "Linked to Apple" },
  language: "Language",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "We'll remove the data saved on this phone. Your account stays as it is.",
    confirm: "Yes, sign out",
  },
};
