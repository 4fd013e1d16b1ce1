export const security = {
  title: "Security",
  twoFactor: "Two-step verification",
  disabledHint:
    "When you sign in, we'll also ask for a code from your authenticator app.",
  enabledHint_one: "You have {{count}} recovery code left.",
  enabledHint_other: "You have {{count}} recovery codes left.",
  codes: {
    authenticator: {
      label: "Authenticator code",
      hint: "The 6 digits that your authenticator app shows for Tarifaro.",
      invalid: "The code has 6 digits.",
      choose: "Use my authenticator app",
    },
    recovery: {
      label: "Recovery code",
      hint: "One of those you saved when you turned verification on. Each works once.",
      invalid: "The code has 12 letters and digits.",
      choose: "Use a recovery code",
    },
  },
  enable: {
    keyTitle: "1. Add Tarifaro to your authenticator app",
    keyDescription:
      "Any will do, such as Google Authenticator or Passwords on iPhone.",
    openAuthenticator: "Open my authenticator",
    appMissing:
      "We can't find one on this phone. Install one, or use the key on another device.",
    keyLabel: "Or type this key into it",
    copyKey: "Copy the key",
    confirmTitle: "2. Confirm that it works",
    submit: "Turn on",
  },
  recovery: {
    title: "Verification is on",
    message:
      "If you lose your phone, one of these recovery codes is your only way in. Each works once.",
    warning:
      "Keep them somewhere other than this phone. We won't show them again.",
    copy: "Copy the codes",
    done: "I've saved them",
    renew: "To get new codes, turn verification off and on again.",
  },
  disable: {
    title: "Confirm it's you to turn it off",
    warning: "Without it, anyone with access to your email can sign in as you.",
    submit: "Turn off",
    done: "Two-step verification is off.",
  },
  errors: {
    code_reused:
      "That code was already used. Wait for your app to show the next one.",
    two_factor_already_enabled: "Two-step verification is already on.",
    two_factor_not_enabled: "Two-step verification is already off.",
  },
};
