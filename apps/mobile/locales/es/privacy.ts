export const privacy = {
  title: "Privacidad",
  commitments: {
    noCommercialUse: {
      title: "Sin uso comercial",
      description:
        "Tus datos solo sirven para hacer tus cálculos. No los vendemos ni los usamos para publicidad.",
    },
    noSwitching: {
      title: "Nunca te cambiamos de compañía",
      description: "Tampoco contactamos con ninguna en tu nombre. Tú decides.",
    },
    control: {
      title: "Tus datos son tuyos",
      description: "Descárgalos o bórralos cuando quieras.",
    },
  },
  export: {
    title: "Copia de tus datos",
    description:
      "Un archivo ZIP con todo lo que guardamos: tu cuenta, tus suministros, tu consumo hora a hora y tus facturas.",
    action: "Exportar mis datos",
    progress: "Preparando el archivo…",
  },
  deletion: {
    action: "Eliminar mi cuenta",
    title: "¿Eliminar tu cuenta?",
    message:
      "Desconectaremos tu contador y tu inversor, y borraremos tus suministros, consumos, facturas y todo lo demás. No se puede deshacer: si quieres una copia, exporta antes tus datos.",
    confirm: "Sí, eliminarlo todo",
    done: "Hemos eliminado tu cuenta.",
  },
};
