export const solar = {
  tab: "Solar",
  modeLabel: "Vista",
  modes: { live: "En directo", designer: "Simulador" },
  supplyLabel: "Suministro",
  production: "Producción",
  consumption: "Consumo",
  battery: "Batería",
  grid: { import: "De la red", export: "A la red", idle: "Red" },
  unknown: "sin dato",
  age: {
    now: "Ahora mismo",
    minutes: "Hace {{minutes}}\u00a0min",
    hours: "Hace {{hours}}\u00a0h",
    days: "Hace {{days}}\u00a0días",
  },
  today: {
    title: "Hoy",
    summary:
      "Solo cuenta el tiempo con lecturas. Toca el gráfico para ver la potencia de cada momento.",
    gap: "No hay lecturas de ese momento.",
    empty: "Aún no hay lecturas de este día.",
  },
  pollingHint:
    "Leemos tu inversor cada 5 minutos mientras tienes abierta esta pantalla.",
  authFailed:
    "{{maker}} ya no acepta tus datos de acceso, así que hemos dejado de leer tu inversor.",
  unreachable:
    "{{maker}} no nos envía lecturas ahora mismo. Lo intentamos de nuevo cada 5 minutos.",
  relink: "Volver a conectar",
  editLink: "Cambiar datos de acceso",
  noSupply: {
    title: "Empieza por tu suministro de luz",
    message:
      "Con él podrás ver tus placas en directo o calcular cuánto ahorrarías si las pones.",
    action: "Añadir un suministro",
  },
  noLink: {
    title: "Mira tus placas en directo",
    message:
      "Conecta tu inversor, el aparato que gestiona las placas, y verás lo que produces, gastas y viertes a la red. Funciona con Huawei, SolaX y FoxESS.",
    action: "Conectar mi inversor",
  },
  designerTeaser: {
    title: "¿Aún no tienes placas?",
    description: "Calcula cuánto ahorrarías con tu consumo real",
  },
  link: {
    title: "Conecta tu inversor",
    maker: "Marca del inversor",
    credentials: "Acceso a {{maker}}",
    fields: {
      token: "Clave de API",
      serial_number: "Número de serie",
      username: "Usuario de API",
      password: "Contraseña de API",
      server: "Servidor",
      plant_name: "Nombre de la planta (opcional)",
    },
    serverHint:
      "Lo que va antes de «.fusionsolar» en la dirección del portal, como eu5 o region01eu5.",
    plantNameHint: "Solo si la cuenta tiene más de una instalación.",
    privacy:
      "Solo leemos datos, nunca cambiamos nada en tu inversor. Guardamos el acceso cifrado y lo borramos si lo desconectas.",
    submit: "Probar y conectar",
    done: "Inversor conectado.",
  },
  makers: {
    huawei: {
      cloud: "Huawei FusionSolar",
      steps: [
        "Pide a tu instalador una cuenta de API («Northbound») de FusionSolar. No es la que usas en la app de Huawei.",
        "Debe tener acceso a tu planta y a los datos en tiempo real de sus equipos.",
      ],
    },
    solax: {
      cloud: "SolaX Cloud",
      steps: [
        "Entra en solaxcloud.com, abre el apartado API y copia tu «Token ID»: es tu clave de API.",
        "Busca el número de serie en la etiqueta del módulo wifi. No es el del inversor.",
      ],
    },
    foxess: {
      cloud: "FoxESS Cloud",
      steps: [
        "Entra en foxesscloud.com, abre tu perfil y genera una clave en «API Management».",
        "Busca el número de serie en la etiqueta del inversor o en la lista de equipos del portal.",
      ],
    },
  },
  unlink: {
    action: "Desconectar inversor",
    title: "¿Desconectar el inversor?",
    message:
      "Borraremos tus datos de acceso de Tarifaro y de este móvil, y las lecturas de esta pantalla.",
    confirm: "Desconectar",
    done: "Inversor desconectado.",
  },
  errors: {
    inverter_credentials_refused:
      "El fabricante no acepta estos datos de acceso. Revísalos antes de reintentar: varios fallos seguidos pueden bloquear la cuenta.",
    inverter_permission_denied:
      "Esta cuenta no tiene acceso a ningún inversor. Pide a tu instalador que revise sus permisos.",
    inverter_serial_unknown:
      "Ese número de serie no está en tu cuenta del fabricante. Revísalo.",
    inverter_plant_unknown:
      "No sabemos cuál es tu planta. Escribe su nombre tal como aparece en FusionSolar.",
    inverter_rate_limited:
      "El fabricante limita las consultas. Espera 5 minutos e inténtalo de nuevo.",
    inverter_unreachable:
      "El servicio del fabricante no responde. Inténtalo de nuevo en unos minutos.",
  },
};
