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
  errors: {
    code_incorrect: "Ese código no es correcto.",
    code_expired: "El código ha caducado o ya se ha usado. Pide uno nuevo.",
    sign_in_locked:
      "Demasiados códigos incorrectos. Inténtalo de nuevo en {{minutes}} min.",
    email_not_sent:
      "No hemos podido enviar el correo. Revisa la dirección e inténtalo de nuevo.",
  },
};
