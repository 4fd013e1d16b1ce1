export const signIn = {
  tagline: "La tarifa que te conviene, calculada con tu consumo real.",
  independence:
    "Gratis e independiente. No vendemos energía ni cobramos comisiones.",
  title: "Entra o crea tu cuenta",
  email: "Correo electrónico",
  emailPlaceholder: "tu@correo.es",
  emailInvalid: "Escribe un correo válido.",
  sendCode: "Enviarme un código",
  codeTitle: "Revisa tu correo",
  code: "Código de 6 cifras",
  codeHint: "Lo hemos enviado a {{email}}. Caduca en 10 minutos.",
  codeInvalid: "El código tiene 6 cifras.",
  codeResent: "Te hemos enviado un código nuevo.",
  submit: "Entrar",
  resendCode: "Reenviar código",
  changeEmail: "Cambiar correo",
  or: "o",
  providers: { google: "Continuar con Google", apple: "Continuar con Apple" },
  errors: {
    id_token_invalid:
      "No hemos podido comprobar tu identidad. Inténtalo de nuevo o entra con tu correo.",
    provider_unavailable:
      "Ese servicio no responde ahora mismo. Inténtalo más tarde o entra con tu correo.",
    email_not_verified:
      "Esa cuenta no nos garantiza que el correo sea tuyo. Escríbelo arriba y entra con un código.",
    challenge_expired:
      "Ha pasado demasiado tiempo. Vuelve atrás y entra de nuevo.",
    code_incorrect: "Ese código no es correcto.",
    code_expired: "El código ha caducado o ya se ha usado. Pide uno nuevo.",
    sign_in_locked:
      "Demasiados códigos incorrectos. Inténtalo de nuevo en {{minutes}} min.",
    email_not_sent:
      "No hemos podido enviar el correo. Revisa la dirección e inténtalo de nuevo.",
  },
};
