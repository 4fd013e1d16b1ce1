export const account = {
  title: "Account",
  memberSince: "With Tarifaro since {{month}}",
  language: "Language",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "We'll remove the data saved on this phone. Your account stays as it is.",
    confirm: "Yes, sign out",
  },
};
