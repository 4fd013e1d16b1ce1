export const meter = {
  title: "Tu contador",
  statuses: {
    none: "Contador sin conectar",
    pending: "Falta tu autorización",
    linked: "Contador conectado",
    error: "Contador desconectado",
  },
  statusWithDate: "{{status}} · datos\u00a0al\u00a0{{date}}",
  attention: {
    pending: "Termina de conectar tu contador",
    linked: "Renueva tu autorización de Datadis",
    error: "Autorízanos de nuevo para seguir leyendo tu contador",
  },
  connect: "Conectar mi contador",
  seeLink: "Ver la conexión del contador",
  importFile: "Importar un archivo",
  openDatadis: "Abrir Datadis",
  benefit: "Recibe tu consumo cada día sin hacer nada.",
  lastSync: "Última sincronización",
  progress:
    "Trayendo tu historial: {{value}} de {{max}} meses. Puedes seguir usando la app.",
  contacting: "Consultando Datadis…",
  unconfigured: {
    title: "Conexión no disponible",
    message:
      "Este servidor de Tarifaro no está conectado con Datadis, así que no puede leer tu contador. Puedes importar el archivo de consumo de tu distribuidora: el resultado es el mismo.",
  },
  introduction: {
    title: "Tu consumo real, al día",
    message:
      "Datadis es la plataforma gratuita de las distribuidoras eléctricas. Si nos autorizas allí, traemos hasta dos años de consumo hora a hora y lo actualizamos cada día.",
    privacy:
      "Nunca vemos tu contraseña de Datadis. Guardamos el DNI cifrado y lo borramos cuando desconectas.",
  },
  holder: {
    label: "DNI o NIE del titular",
    hint: "El de la persona que figura en la factura.",
  },
  authorizeAgain: "Autorizar de nuevo",
  renewal:
    "Termina el {{date}}. Te daremos una fecha nueva para Datadis; la sincronización se pausa hasta que la pongas.",
  preparing: {
    title: "Preparando tu solicitud",
    message:
      "En un momento te daremos los dos datos que tienes que escribir en Datadis.",
  },
  pending: {
    title: "Autorízanos en Datadis",
    operatorNif: "NIF que debes autorizar",
    endDate: "Fecha de fin exacta (día/mes/año)",
    copy: "Copiar: {{label}}",
    reason:
      "Esta fecha solo la conoces tú: así sabemos que el contador es tuyo.",
    steps: [
      "Entra en Datadis con la cuenta del titular. Si no tiene, se crea gratis con una foto del DNI.",
      "En tus suministros, abre los usuarios autorizados y autoriza a uno nuevo.",
      "Escribe el NIF y la fecha de fin de arriba, y marca el suministro {{cups}}.",
    ],
    check: "Ya he autorizado",
    expiry:
      "Lo comprobamos cada hora hasta el {{date}}, cuando caduca la solicitud.",
    lastCheck: "Última comprobación: {{time}}.",
  },
  problems: {
    authorization_missing:
      "Aún no vemos tu autorización. Comprueba que el NIF y la fecha de fin son exactamente los de arriba, y que has entrado con el DNI o NIE acabado en {{suffix}}.",
    cups_not_authorized:
      "Vemos tu autorización, pero no incluye este suministro. Añádelo en Datadis con la misma fecha de fin.",
    supply_not_listed:
      "Tu autorización es correcta, pero Datadis aún no nos muestra el suministro. No tienes que hacer nada más.",
    request_expired:
      "Tu solicitud caducó sin que viéramos la autorización. Empieza de nuevo y te daremos otra fecha.",
    authorization_lost:
      "Tu autorización en Datadis ha caducado, se ha cancelado o ha cambiado de fecha. Autorízanos de nuevo; conservamos tu consumo anterior.",
    datadis_unavailable:
      "No hemos podido leer Datadis. No es cosa tuya: seguiremos intentándolo.",
  },
  linked: {
    title: "Todo listo",
    message:
      "Leemos cada día tu consumo y tu potencia contratada. Las lecturas llegan con uno o dos días de retraso.",
    newestReading: "Última lectura",
    authorizedUntil: "Autorización válida hasta",
    notYet: "Todavía ninguna",
    syncNow: "Sincronizar ahora",
    syncLimit: "Datadis solo nos da lecturas nuevas una vez al día.",
  },
  revoke: {
    pending: {
      action: "Anular la solicitud",
      title: "¿Anular la solicitud?",
      message: "Borraremos el DNI y esta fecha de fin dejará de servir.",
      confirm: "Anular",
    },
    linked: {
      action: "Desconectar el contador",
      title: "¿Desconectar el contador?",
      message:
        "Dejaremos de leerlo ahora mismo y borraremos el DNI. Conservas el consumo ya descargado. También puedes cancelar la autorización en Datadis.",
      confirm: "Desconectar",
    },
  },
  errors: {
    holder_nif_invalid:
      "Este DNI o NIE no es válido. Revisa los números y la letra.",
    meter_not_configured:
      "Este servidor no está conectado con Datadis. Importa un archivo de consumo.",
    meter_not_linked: "El contador ya no está conectado.",
    meter_requests_exceeded:
      "Hay demasiadas solicitudes abiertas para este suministro. Prueba en unos días o importa un archivo.",
  },
};
