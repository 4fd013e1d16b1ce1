export const account = {
  title: "Cuenta",
  memberSince: "En Tarifaro desde {{month}}",
  language: "Idioma",
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message:
      "Borraremos los datos guardados en este móvil. Tu cuenta no cambia.",
    confirm: "Sí, cerrar sesión",
  },
};
