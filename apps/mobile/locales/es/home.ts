export const home = {
  tab: "Inicio",
  totalSaving: "Con las mejores tarifas ahorrarías",
  supplies: "Tus suministros",
  add: "Añadir",
  tariffUnknown: "Tarifa sin indicar",
  typedPrices: "Precios de tu factura",
  monthCost: "Coste de {{month}}",
  savingAtRisk:
    "Este ahorro depende del mercado. Si sigue como en los últimos 90 días, esa oferta te saldría más cara que la tuya.",
  estimatedMonthCost: "Estimado en {{month}}",
  saving: "Puedes ahorrar",
  alreadyBest: "Ya es la mejor",
  welcome: {
    title: "¿Pagas de más por la luz o el gas?",
    message: "Compruébalo en un minuto con tu última factura.",
    addFirst: "Añade tu primer suministro",
  },
  steps: {
    scan: {
      title: "Escanea tu factura",
      description: "Leemos tus datos del código QR",
    },
    compare: {
      title: "Compara hora a hora",
      description: "Cada oferta, con tu consumo real",
    },
    alert: {
      title: "Te avisamos",
      description: "Cuando aparezca una tarifa mejor",
    },
  },
};
