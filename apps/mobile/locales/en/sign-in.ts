export const signIn = {
  tagline: "The tariff that suits you, worked out from what you really use.",
  independence:
    "Free and independent. We sell no energy and take no commission.",
  title: "Sign in or create your account",
  email: "Email",
  emailPlaceholder: "you@example.com",
  emailInvalid: "Enter a valid email address.",
  sendCode: "Send me a code",
  codeTitle: "Check your email",
  code: "6-digit code",
  codeHint: "We sent it to {{email}}. It expires in 10 minutes.",
  codeInvalid: "The code has 6 digits.",
  codeResent: "We've sent you a new code.",
  submit: "Sign in",
  resendCode: "Resend code",
  changeEmail: "Change email",
  or: "or",
  providers: { google: "Continue with Google", apple: "Continue with Apple" },
  errors: {
    id_token_invalid:
      "We couldn't confirm who you are. Try again, or sign in with your email.",
    provider_unavailable:
      "That service isn't responding right now. Try later, or sign in with your email.",
    email_not_verified:
      "That account doesn't prove that the email is yours. Enter it above and sign in with a code.",
    challenge_expired: "That took too long. Go back and sign in again.",
    code_incorrect: "That code isn't right.",
    code_expired:
      "The code has expired or was already used. Ask for a new one.",
    sign_in_locked: "Too many wrong codes. Try again in {{minutes}} min.",
    email_not_sent:
      "We couldn't send the email. Check the address and try again.",
  },
};
