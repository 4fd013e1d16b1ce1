export const billImport = {
  step: "Paso {{step}} de 2",
  sources: {
    title: "Lo más rápido: el código QR",
    message:
      "Está en tu factura de la luz y trae tu consumo, tu potencia y tus precios.",
    scan: "Escanear el código QR",
    pdf: "Subir un PDF",
    camera: "Hacer foto",
    library: "Elegir foto",
    manual: "Escribir los datos a mano",
    manualHint: "Fechas, total y consumo",
    gasTitle: "Sube tu factura del gas",
    gasMessage:
      "Leemos las fechas, el consumo y los precios. El PDF de tu compañía da el mejor resultado.",
    privacy:
      "Tus facturas se guardan en tu cuenta. No las compartimos con nadie.",
  },
  scan: {
    title: "Escanea el código QR",
    hint: "Busca el código del comparador de la CNMC, el regulador de la energía. Suele estar en la segunda página.",
    otherCode:
      "Ese código es de otra cosa. Busca el que menciona el comparador de la CNMC.",
    torchOn: "Encender la linterna",
    torchOff: "Apagar la linterna",
    alternatives: "O sube la factura",
  },
  cameraDenied: {
    title: "No podemos usar la cámara",
    message:
      "Permite la cámara en los ajustes del móvil, o sube un PDF o una foto que ya tengas.",
  },
  reading: {
    title: "Leyendo tu factura…",
    slow: "Está tardando más de lo normal. Puedes esperar, o escribir los datos y guardaremos el archivo con ellos.",
    uploading: "Subimos el archivo y buscamos sus datos.",
    page: "Reconociendo el texto de la página {{pageNumber}} de {{pageCount}}",
  },
  review: {
    title: "Revisa tu factura",
    save: "Guardar factura",
    replace: "Sustituir la factura guardada",
    otherSupply:
      "Esta factura es de tu suministro «{{alias}}». La guardaremos allí.",
    unknownSupply:
      "Esta factura es de otro suministro, que aún no tienes. Si continúas, lo añadimos.",
    surplus:
      "Trae excedentes solares, así que marcamos el suministro como solar.",
  },
  outcomes: {
    complete: "Hemos leído tu factura. Comprueba que todo está bien.",
    partial:
      "Hemos dejado en blanco lo que no se leía con seguridad. Complétalo con tu factura.",
    fileOnly:
      "No hemos podido leer los datos. Escríbelos tú y guardaremos el archivo con ellos.",
    nothing: "No hemos podido leer los datos. Escríbelos tú.",
    duplicate: "Ya tienes guardada una factura de este periodo.",
  },
  warnings: {
    qr_unrecognized:
      "Este código QR no trae los datos de una factura. Prueba con el PDF.",
    recognition_failed:
      "El reconocimiento de texto ha fallado. Puedes intentarlo más tarde.",
    toll_unsupported:
      "Es una factura de más de 15\u00a0kW. Solo comparamos tarifas de hogar (2.0TD).",
    combined_bill:
      "Esta factura junta luz y gas, y aquí leemos solo una parte. Súbela también desde el otro suministro.",
    price_changed:
      "Tus precios cambiaron durante este periodo. Comprueba que los leídos son los nuevos.",
    price_will_change:
      "Tus precios son temporales o van a cambiar. Añade también la próxima factura.",
    monthly_fee_unknown:
      "Tu tarifa tiene una cuota mensual. Añádela en «Mis precios» para ver tu ahorro.",
  },
  values: {
    power: "Potencia contratada",
    tariff: "Precios",
    social_discount: "Bono social",
    annual_gas_kwh: "Consumo anual",
    prices: { energy: "Energía: {{values}}", power: "Potencia: {{values}}" },
    noSocialDiscount: "Esta factura no lo aplica",
    powerUnit: "€/kW\u00a0al\u00a0día",
    dailyUnit: "€\u00a0al\u00a0día",
    discountUnit: "% de descuento",
  },
  updates: {
    title: "Actualizar tu suministro",
    description:
      "La factura no coincide con lo que teníamos. Elige qué cambiamos.",
    olderBill:
      "Tienes una factura más reciente, así que estos datos pueden estar anticuados.",
    socialDiscountHint:
      "Después, revisa tu categoría y tu hogar en «Editar suministro».",
  },
  newSupply: {
    title: "Solo falta ponerle un nombre",
    summary: "Leído de tu factura",
    showAll: "Cambiar o añadir datos",
    save: "Guardar y ver ofertas",
    complete:
      "Hemos rellenado lo que trae tu factura. Revísalo y completa el resto.",
    checkSocialDiscount:
      "Tu factura aplica el bono social. Confirma abajo tu categoría y cómo es tu hogar.",
    noPrices:
      "La factura no trae unos precios que podamos usar. Verás las ofertas ordenadas y te los pediremos para calcular el ahorro.",
  },
  errors: {
    bill_file_too_large:
      "El archivo ocupa más de {{max_size_mb}} MB. Sube uno más pequeño o escanea el código QR.",
    bill_too_many_pages:
      "El PDF tiene más de {{max_page_count}} páginas. Sube una sola factura cada vez.",
    bill_too_many_pixels:
      "La imagen tiene más de {{max_megapixels}} megapíxeles. Hazla con menos resolución.",
    bill_file_locked:
      "El PDF tiene contraseña. Guarda una copia sin ella o escanea su código QR.",
    bill_file_damaged:
      "El archivo está dañado. Descárgalo de nuevo o haz otra foto.",
    bill_file_type_unsupported:
      "El archivo no es un PDF ni una foto JPEG, PNG, WebP o HEIC.",
    bill_file_timeout:
      "El archivo tarda demasiado en abrirse. Inténtalo de nuevo o escanea el código QR.",
  },
};
