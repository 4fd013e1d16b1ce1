export const account = {
  title: "Cuenta",
  memberSince: "En Tarifaro desde {{month}}",
  linkedProviders: { google: "Vinculada a Google", apple: "Vinculada a Apple" },
  language: "Idioma",
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message:
      "Borraremos los datos guardados en este móvil. Tu cuenta no cambia.",
    confirm: "Sí, cerrar sesión",
  },
};
