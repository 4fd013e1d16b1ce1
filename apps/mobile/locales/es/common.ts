export const common = {
  copied: "Copiado.",
  amountRequired: "Escribe una cantidad, como 8500.",
  hourRange: "{{start}}–{{end}}\u00a0h",
  back: "Atrás",
  cancel: "Cancelar",
  delete: "Eliminar",
  save: "Guardar",
  retry: "Reintentar",
  loading: "Cargando",
  loadFailed: "No hemos podido cargarlo",
  linkFailed: "No hemos podido abrir el enlace.",
  numberRequired: "Escribe un número, como 4,6.",
  perYear: "al año",
  perYearShort: "/año",
  dateRange: "Del {{start}} al {{end}}",
  clearSearch: "Borrar la búsqueda",
  continue: "Continuar",
  openSettings: "Abrir los ajustes del móvil",
  stale: "Sin actualizar",
  periods: { p1: "Punta", p2: "Llano", p3: "Valle" },
  slider: { decrease: "Bajar: {{label}}", increase: "Subir: {{label}}" },
  chart: {
    view: "Periodo",
    views: { month: "Mes", year: "Año", bill: "Por factura" },
    previous: "Periodo anterior",
    next: "Periodo siguiente",
    quality: { estimated: "Estimado", missing: "Sin datos" },
  },
  savedData: {
    offline: "Sin conexión. Estás viendo datos guardados.",
    refreshFailed: "No hemos podido actualizar. Estás viendo datos guardados.",
  },
  offline: {
    title: "Sin conexión",
    message:
      "Esto aún no está guardado en tu móvil. Se cargará cuando vuelva la conexión.",
  },
  discard: {
    title: "¿Salir sin guardar?",
    message: "Perderás lo que has escrito.",
    confirm: "Salir sin guardar",
  },
  crash: {
    title: "Algo ha fallado",
    message: "Tus datos siguen a salvo en tu cuenta.",
  },
  errors: {
    unknown: "Algo ha fallado. Inténtalo de nuevo en un momento.",
    unreachable:
      "No podemos conectar con Tarifaro. Revisa tu conexión e inténtalo de nuevo.",
    service_unavailable:
      "Tarifaro no está disponible ahora mismo. Inténtalo de nuevo en unos minutos.",
    throttled:
      "Demasiados intentos seguidos. Espera un poco e inténtalo de nuevo.",
    not_found: "Esto ya no existe.",
    required: "Falta este dato.",
    invalid: "Hay un dato que no es válido.",
    min_value: "Valor demasiado bajo. Revisa la unidad.",
    max_value: "Valor demasiado alto. Revisa la unidad.",
    file_too_large:
      "El archivo ocupa más de {{max_size_mb}} MB sin comprimir. Elige uno más pequeño o de un periodo más corto.",
  },
};
