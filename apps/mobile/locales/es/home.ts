export const home = {
  tab: "Inicio",
  totalSaving: "Con las mejores tarifas ahorrarías",
  supplies: "Tus suministros",
  add: "Añadir",
  tariffUnknown: "Tarifa sin indicar",
  typedPrices: "Precios de tu factura",
  monthCost: "Coste de {{month}}",
  saving: "Puedes ahorrar",
  alreadyBest: "Ya es la mejor",
  welcome: {
    title: "¿Pagas de más por la luz o el gas?",
    message: "Compruébalo con tu consumo real.",
    addFirst: "Añade tu primer suministro",
  },
  steps: {
    provide: {
      title: "Sube tu consumo",
      description: "Con el archivo de tu distribuidora",
    },
    compare: {
      title: "Compara hora a hora",
      description: "Cada oferta, con tu consumo real",
    },
    decide: {
      title: "Tú decides",
      description: "Nunca te cambiamos de compañía",
    },
  },
};
