export const socialDiscount = {
  title: "Bono social",
  teaser: "Comprueba si te corresponde este descuento",
  introduction:
    "Es un descuento en la tarifa regulada de la luz (PVPC). No guardamos tus respuestas.",
  household: "Tu hogar",
  situation: "Tu situación",
  adults: "Adultos",
  minors: "Menores",
  minorsHint: "Un solo adulto con menores cuenta como familia monoparental.",
  income: "Ingresos del hogar al año (€)",
  incomeHint: "La suma de todos los que vivís en casa.",
  countRequired: "Escribe cuántas personas son.",
  circumstances: {
    is_main_residence: {
      label: "Es mi vivienda habitual",
      hint: "Y el contrato está a nombre de una persona.",
    },
    is_large_family: {
      label: "Familia numerosa",
      hint: "Con el título en vigor.",
    },
    has_minimum_pension: {
      label: "Pensión mínima",
      hint: "Todos los que tienen ingresos cobran la mínima de jubilación o incapacidad, y el resto no pasa de 500 € al año.",
    },
    has_minimum_living_income: {
      label: "Ingreso mínimo vital",
      hint: "Lo cobra alguien del hogar.",
    },
    has_special_circumstance: {
      label: "Circunstancia especial",
      hint: "Discapacidad del 33 % o más, dependencia de grado II o III, equipo médico eléctrico, o víctima de violencia de género o terrorismo.",
    },
  },
  submit: "Comprobar",
  changeAnswers: "Cambiar mis respuestas",
  notEligible: "Con estos datos no te corresponde",
  eligible: {
    vulnerable: "Como consumidor vulnerable te corresponde un",
    severely_vulnerable: "Como consumidor vulnerable severo te corresponde un",
  },
  discount: "de descuento",
  limit: "Se aplica a la potencia y a los primeros {{limit}} del año.",
  validTo: "Porcentaje vigente hasta el {{date}}.",
  reasons: {
    income: "Tus ingresos no pasan del límite de {{limit}} para tu hogar.",
    large_family: "Las familias numerosas tienen derecho con cualquier renta.",
    minimum_pension: "Tienes derecho por cobrar la pensión mínima.",
    minimum_living_income: "Tienes derecho por cobrar el ingreso mínimo vital.",
    income_above_limit:
      "Tus ingresos superan el límite de {{limit}} al año para tu hogar.",
    not_main_residence: "El bono social solo se aplica a la vivienda habitual.",
  },
  howToApply: "Cómo pedirlo",
  estimate: "Es una estimación: se confirma al revisar tu solicitud.",
  steps: [
    "Elige una comercializadora de referencia, como Curenergía o Energía XXI.",
    "Rellena su formulario del bono social. Necesitas la tarifa PVPC y 10 kW o menos.",
    "Adjunta el DNI o NIE de cada miembro, el empadronamiento y los certificados de tu situación.",
    "Cuando te lo concedan, añade aquí tu nueva factura y lo tendremos en cuenta al comparar.",
  ],
};
