export const prices = {
  title: "Precio de la luz",
  cardTitle: "Precio de la luz hoy",
  cheapest: "Más barata de {{start}} a {{end}} h",
  day: "Día",
  days: { today: "Hoy", tomorrow: "Mañana" },
  cheapestRun: "Las 3 horas seguidas más baratas",
  runSummary: "Cuestan {{price}}; la media del día es {{mean}}.",
  hourByHour: "Hora a hora",
  explanation:
    "Precio de la tarifa regulada (PVPC), sin impuestos. No te afecta si tienes precios fijos.",
  cheapestHours: "Más baratas",
  dearestHours: "Más caras",
  unpublished: {
    title: "Aún no hay precios",
    today: "Todavía no tenemos los de hoy. Vuelve más tarde.",
    tomorrow: "Los de mañana se publican hacia las 20:15, hora peninsular.",
  },
};
