export const consumptionImport = {
  title: "Importar consumo",
  heading: "Sube tu consumo por horas",
  formats:
    "Vale un CSV, un Excel o un ZIP, tal como lo descargas. Si tienes varios, súbelos uno a uno y los unimos.",
  pick: "Elegir archivo",
  pickAnother: "Importar otro archivo",
  reading: "Leyendo el archivo…",
  done_one: "{{hours}} hora importada",
  done_other: "{{hours}} horas importadas",
  imported: "Consumo",
  exported: "Excedentes",
  guide: {
    title: "Cómo conseguirlo",
    steps: [
      "Entra en Datadis o en la web de tu distribuidora (i-DE, e-distribución, UFD…). Su nombre sale en tu factura.",
      "Abre tus consumos y elige los últimos 12 meses, por horas.",
      "Descarga el archivo y súbelo aquí sin modificarlo.",
    ],
  },
  errors: {
    monthly_summary:
      "Este archivo es un resumen por meses o días. Descarga el consumo por horas.",
    cups_mismatch:
      "Este archivo es de otro suministro ({{cups}}). Impórtalo allí o descarga el de este CUPS.",
    value_implausible:
      "El valor «{{value}}» de la línea {{line}} no es posible en una vivienda. Excel a veces quita la coma decimal: sube el archivo original.",
    hour_implausible:
      "El {{date}} hay una hora con más energía de la posible en una vivienda. Sube el archivo original.",
    date_implausible:
      "La fecha {{date}} es futura o demasiado antigua. Sube el archivo original.",
    cell_unreadable:
      "No entendemos «{{value}}» en la línea {{line}}. Sube el archivo original, con las fechas como día/mes/año.",
    row_has_extra_cells:
      "La línea {{line}} tiene más columnas que la cabecera. Sube el archivo original.",
    readings_conflict:
      "El {{date}} tiene horas que no existen o repetidas con valores distintos. Descarga el archivo de nuevo.",
    date_order_ambiguous:
      "No sabemos si las fechas son día/mes o mes/día. Sube el archivo original o uno con más días.",
    columns_not_found:
      "No encontramos las columnas de fecha, hora y consumo. Sube el CSV, Excel o ZIP de consumo por horas.",
    no_readings:
      "El archivo no tiene lecturas. Prueba a descargar otro periodo.",
    file_unreadable:
      "El archivo está dañado o tiene contraseña. Descárgalo de nuevo.",
    too_many_rows:
      "El archivo tiene más de {{max_row_count, number}} filas o demasiadas columnas. Descarga un periodo más corto.",
  },
};
