export const bills = {
  tab: "Facturas",
  title: "Factura",
  add: "Añadir factura",
  edit: "Editar factura",
  saved: "Factura guardada.",
  latest: "Tu última factura",
  total: "Total, con impuestos",
  until: "Hasta el {{date}}",
  usage_one: "{{energy}} en {{count}}\u00a0día",
  usage_other: "{{energy}} en {{count}}\u00a0días",
  contract: "Contrato",
  adjustment: "Corrige otra factura",
  adjustmentHint:
    "Esta factura corrige o anula otra. La guardamos, pero no la usamos para comparar.",
  periods: {
    p1: "Punta, P1",
    p2: "Llano, P2",
    p3: "Valle, P3",
  },
  empty: {
    title: "Aún no hay facturas",
    electricity:
      "Guárdalas aquí. Las usamos para comparar tarifas y comprobamos si coinciden con tu contador.",
    gas: "Guárdalas aquí. Con las de un año entero calculamos tu consumo anual.",
  },
  form: {
    period_start: "Desde",
    period_end: "Hasta",
    total_eur: "Total factura (€)",
    energy_kwh: "Consumo (kWh)",
    contract_end: "Fin del contrato",
    penalty_end: "Permanencia hasta",
    split: "Consumo por periodos (kWh)",
    splitHint:
      "Opcional. Punta son las horas caras, y valle, las noches y los fines de semana.",
    contractHint:
      "Opcional. Si tienes permanencia, te lo recordamos al comparar.",
    datePlaceholder: "dd/mm/aaaa",
    dateRequired: "Escribe una fecha, como 30/11/2026.",
    amountRequired: "Escribe un número.",
  },
  check: {
    matches: "Coincide con tu contador",
    differs: "No coincide con tu contador",
    billed: "En la factura",
    metered: "En tu contador",
    over: "Te facturan {{energy}} de más.",
    under: "Te facturan {{energy}} de menos.",
    worth: "Son unos {{amount}} con impuestos.",
    rounding:
      "Las facturas redondean a kWh enteros, así que una diferencia pequeña es normal.",
    advice:
      "Puede ser una lectura estimada que corregirán en otra factura. Revisa las fechas y, si están bien, pregunta a tu compañía.",
    missingTitle: "¿Te cobran lo que consumes?",
    missingMessage:
      "Lo comprobaremos cuando tengamos las lecturas de tu contador de todo este periodo.",
  },
  details: {
    title: "Detalle",
    surplus: "Excedentes",
    demandP1: "Pico del año en punta",
    demandP2: "Pico del año en valle",
  },
  file: {
    title: "Factura original",
    view: "Ver la factura",
    download: "Descargar",
    share: "Compartir",
    stored: "Está en tu móvil: se abre sin conexión.",
    notStored: "Descárgala para abrirla sin conexión.",
  },
  viewer: {
    page: "Página {{pageNumber}} de {{pageCount}}",
    previous: "Página anterior",
    next: "Página siguiente",
    zoomIn: "Ampliar",
    zoomOut: "Reducir",
  },
  delete: {
    action: "Eliminar factura",
    title: "¿Eliminar esta factura?",
    message:
      "Borraremos su archivo y el consumo que estimamos con ella. No se puede deshacer.",
    done: "Factura eliminada.",
  },
  errors: {
    bill_duplicate:
      "Ya tienes una factura de este periodo. Búscala en Facturas.",
    bill_of_other_supply:
      "Esta factura es de otro suministro: su CUPS o su tipo no coinciden.",
    bill_period_invalid:
      "Revisa las fechas: el fin va después del inicio, y como mucho {{max_day_count}} días después.",
    bill_period_out_of_range:
      "Revisa las fechas: el periodo es futuro o demasiado antiguo.",
    bill_energy_implausible:
      "Ese consumo no es posible en una vivienda en esos días. Revisa los kWh y las fechas.",
    bill_energy_split_invalid:
      "Punta, llano y valle deben sumar el consumo. Corrígelos o deja los tres vacíos.",
  },
};
