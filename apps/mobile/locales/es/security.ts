export const security = {
  title: "Seguridad",
  twoFactor: "Verificación en dos pasos",
  disabledHint:
    "Al entrar, te pediremos también un código de tu app de autenticación.",
  enabledHint_one: "Te queda {{count}} código de recuperación.",
  enabledHint_other: "Te quedan {{count}} códigos de recuperación.",
  codes: {
    authenticator: {
      label: "Código de autenticación",
      hint: "Las 6 cifras que tu app de autenticación muestra para Tarifaro.",
      invalid: "El código tiene 6 cifras.",
      choose: "Usar mi app de autenticación",
    },
    recovery: {
      label: "Código de recuperación",
      hint: "Uno de los que guardaste al activar la verificación. Cada uno sirve una vez.",
      invalid: "El código tiene 12 letras y cifras.",
      choose: "Usar un código de recuperación",
    },
  },
  enable: {
    keyTitle: "1. Añade Tarifaro a tu app de autenticación",
    keyDescription:
      "Sirve cualquiera, como Google Authenticator o Contraseñas del iPhone.",
    openAuthenticator: "Abrir mi app de autenticación",
    appMissing:
      "No encontramos ninguna en este móvil. Instala una o usa la clave en otro dispositivo.",
    keyLabel: "O escribe en ella esta clave",
    copyKey: "Copiar la clave",
    confirmTitle: "2. Confirma que funciona",
    submit: "Activar",
  },
  recovery: {
    title: "Verificación activada",
    message:
      "Si pierdes el móvil, solo podrás entrar con uno de estos códigos de recuperación. Cada uno sirve una vez.",
    warning: "Guárdalos fuera de este móvil. No volveremos a mostrarlos.",
    copy: "Copiar los códigos",
    done: "Ya los he guardado",
    renew:
      "Para tener códigos nuevos, desactiva la verificación y vuelve a activarla.",
  },
  disable: {
    title: "Confirma que eres tú para desactivarla",
    warning: "Sin ella, quien acceda a tu correo podrá entrar en tu cuenta.",
    submit: "Desactivar",
    done: "Verificación en dos pasos desactivada.",
  },
  errors: {
    code_reused:
      "Ese código ya se ha usado. Espera a que tu app muestre el siguiente.",
    two_factor_already_enabled:
      "La verificación en dos pasos ya está activada.",
    two_factor_not_enabled: "La verificación en dos pasos ya está desactivada.",
  },
};
