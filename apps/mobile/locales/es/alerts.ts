export const alerts = {
  title: "Avisos",
  bell: "Avisos, {{count}} sin leer",
  unreadCount: "{{count}} sin leer",
  unread: "Nuevo",
  markAllRead: "Marcar todos como leídos",
  saving: "Ahorra {{amount}} al año",
  offerEnded: "Esta oferta ya ha terminado",
  footnote:
    "Cada ahorro es el del día del aviso. Abre la oferta para ver el de hoy.",
  empty: {
    title: "Aún no tienes avisos",
    message:
      "Cada noche comparamos tus suministros con todas las ofertas. Si aparece una que te compense, la verás aquí.",
  },
  notification: {
    title: "Puedes ahorrar {{savingEur, number}}\u00a0€ al año",
    body: "{{supply}}: {{tariff}}, de {{supplier}}, sale más barata que tu tarifa.",
  },
  permission: {
    title: "Las notificaciones están desactivadas",
    message:
      "Tus avisos seguirán apareciendo aquí, pero solo los verás al abrir la app.",
    request: "Activar notificaciones",
  },
  threshold: {
    title: "Cuándo avisarte",
    summary: "Si ahorras {{amount}} o más al año",
    question: "¿Desde qué ahorro te compensa cambiar?",
    label: "Ahorro mínimo (€ al año)",
    invalid: "Escribe una cantidad entre 1 y 1000, sin decimales.",
    saved: "Guardado. Lo aplicaremos esta noche.",
  },
  rules: {
    title: "Así funcionan los avisos",
    nightly: "Cada noche comparamos tu consumo con todas las ofertas.",
    weekly: "Te avisamos como mucho una vez por semana y suministro.",
    hourlyPrices:
      "Si una oferta cambia de precio cada hora, también tiene que ahorrarte eso con los precios de los últimos 90 días.",
  },
};
