export const offer = {
  title: "Oferta",
  checkedOn: "Precios comprobados el {{date}}.",
  openSupplier: "Ver en la web de la compañía",
  noContact: "Nunca contactamos con la compañía por ti.",
  promotionNote: "Hasta el {{date}}. No cuenta en el coste ni en el orden.",
  copyCode: "Copiar código {{code}}",
  types: {
    fixed: "El kWh cuesta lo mismo a cualquier hora.",
    tou: "Tres precios: punta (el más caro), llano y valle (noches, fines de semana y festivos nacionales).",
    advanced: "Algunas horas tienen un precio especial.",
    indexed:
      "El precio sigue al mercado y cambia cada hora. Usamos los últimos 12 meses.",
    regulated:
      "La fórmula la fija el Estado y solo la ofrecen las comercializadoras de referencia. La de la luz (PVPC) cambia cada hora; la del gas (TUR), cada trimestre.",
  },
  terms: {
    title: "Condiciones",
    introPrice_one: "El precio de bienvenida dura {{count}} mes.",
    introPrice_other: "El precio de bienvenida dura {{count}} meses.",
    introLengthUnknown:
      "Es un precio de bienvenida; suponemos que dura 12 meses.",
    secondYear: "El segundo año pagarías {{amount}}.",
    laterPriceUnknown: "No conocemos el precio posterior.",
    minimumTerm_one: "Permanencia de {{count}} mes.",
    minimumTerm_other: "Permanencia de {{count}} meses.",
    regulatedSignUp:
      "Para contratarla, pídela a cualquiera de ellas, como Curenergía o Energía XXI. El precio es el mismo en todas.",
    noMinimumTerm: "Sin permanencia.",
    minimumTermUnknown:
      "No sabemos si tiene permanencia: compruébalo antes de contratar.",
    newCustomersOnly: "Solo para nuevos clientes.",
    surcharge:
      "Añade un recargo de {{price}} por kWh, ya incluido en el coste.",
    virtualBattery:
      "Batería virtual: el {{percent}} de los excedentes que superan el tope mensual paga facturas posteriores. No contamos el saldo que sobre al acabar el año.",
  },
  special: {
    free: "Energía gratis",
    price: "Energía a {{price}}/kWh",
    rules: {
      schedule: "{{price}}: {{schedule}}.",
      chosen_hours:
        "{{price}} en {{hourCount}} horas al día que eliges tú. Las mejores para ti: {{schedule}}.",
      chosen_consecutive_hours:
        "{{price}} en {{hourCount}} horas seguidas que eliges tú. Las mejores para ti: {{schedule}}.",
      chosen_weekday:
        "{{price}} un día de la semana que eliges tú. El mejor para ti: {{schedule}}.",
      top_hours:
        "{{price}} en las {{hourCount}} horas de más consumo de cada mes.",
    },
  },
  chartSummary: "Coste de cada mes. Toca uno para ver su importe.",
  series: { current_eur: "Tu tarifa", offer_eur: "Esta oferta" },
  formula: "Así se calcula",
  formulaHint:
    "Sumamos una factura por mes, redondeada al céntimo. Los impuestos van en sus propias líneas.",
  days: "días",
  total: "Total",
  windowTotal: "Total de {{days}}",
  annualTotal: "Total al año",
  lines: {
    power_margin: "Margen de comercialización",
    gas_fixed_term: "Término fijo",
    energy_special: "Energía en horas especiales",
    energy_hourly: "Energía hora a hora (precio medio)",
    social_discount: "Bono social",
    hydrocarbon_tax: "Impuesto de hidrocarburos",
    virtual_battery_fee: "Cuota de la batería virtual",
    virtual_battery: "Pagado con la batería virtual",
    energy: "Energía",
    energy_p1: "Energía punta",
    energy_p2: "Energía llano",
    energy_p3: "Energía valle",
    surcharge: "Recargo por kWh",
    energy_discount: "Descuento en la energía",
    power_p1: "Potencia punta",
    power_p2: "Potencia valle",
    surplus: "Excedentes",
    surplus_above_cap: "Excedentes por encima del tope mensual",
    social_financing: "Financiación del bono social",
    electricity_tax: "Impuesto eléctrico",
    meter_rental: "Alquiler del contador",
    supplier_fee: "Cuotas y servicios",
    vat: "IVA",
    igic: "IGIC",
    ipsi: "IPSI",
  },
};
