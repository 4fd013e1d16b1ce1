export const solar = {
  tab: "Solar",
  modeLabel: "View",
  modes: { live: "Live", designer: "Designer" },
  supplyLabel: "Supply",
  production: "Production",
  consumption: "Usage",
  battery: "Battery",
  grid: { import: "From grid", export: "To grid", idle: "Grid" },
  unknown: "no data",
  age: {
    now: "Just now",
    minutes: "{{minutes}}\u00a0min ago",
    hours: "{{hours}}\u00a0h ago",
    days: "{{days}}\u00a0days ago",
  },
  today: {
    title: "Today",
    summary:
      "Only the time with readings counts. Tap the chart to see the power at each moment.",
    gap: "There are no readings for that time.",
    empty: "There are no readings for this day yet.",
  },
  pollingHint:
    "We read your inverter every 5 minutes while this screen is open.",
  authFailed:
    "{{maker}} no longer accepts your access details, so we have stopped reading your inverter.",
  unreachable:
    "{{maker}} is not sending readings right now. We try again every 5 minutes.",
  relink: "Reconnect",
  editLink: "Change access details",
  noSupply: {
    title: "Start with your electricity supply",
    message:
      "With it you can watch your panels live, or work out what installing some would save.",
    action: "Add a supply",
  },
  noLink: {
    title: "Watch your panels live",
    message:
      "Connect your inverter, the box that runs your panels, to see what you produce, use and send to the grid. It works with Huawei, SolaX and FoxESS.",
    action: "Connect my inverter",
  },
  designerTeaser: {
    title: "No panels yet?",
    description: "See what they would save with your real consumption",
  },
  link: {
    title: "Connect your inverter",
    maker: "Inverter maker",
    credentials: "Access to {{maker}}",
    fields: {
      token: "API key",
      serial_number: "Serial number",
      username: "API username",
      password: "API password",
      server: "Server",
      plant_name: "Plant name (optional)",
    },
    serverHint:
      "What comes before “.fusionsolar” in the portal's address, such as eu5 or region01eu5.",
    plantNameHint: "Only if the account has more than one installation.",
    privacy:
      "We only read data and never change anything in your inverter. We keep the access details encrypted, and erase them if you disconnect.",
    submit: "Test and connect",
    done: "Inverter connected.",
  },
  makers: {
    huawei: {
      cloud: "Huawei FusionSolar",
      steps: [
        "Ask your installer for a FusionSolar API (“Northbound”) account. It is not the one you use in Huawei's app.",
        "It needs access to your plant and to the real-time data of its devices.",
      ],
    },
    solax: {
      cloud: "SolaX Cloud",
      steps: [
        "Sign in at solaxcloud.com, open the API section and copy your “Token ID”: that is your API key.",
        "Find the serial number on the label of the Wi-Fi dongle. It is not the inverter's.",
      ],
    },
    foxess: {
      cloud: "FoxESS Cloud",
      steps: [
        "Sign in at foxesscloud.com, open your profile and generate a key under “API Management”.",
        "Find the serial number on the inverter's label or in the portal's device list.",
      ],
    },
  },
  unlink: {
    action: "Disconnect inverter",
    title: "Disconnect the inverter?",
    message:
      "We will erase your access details from Tarifaro and from this phone, and the readings on this screen.",
    confirm: "Disconnect",
    done: "Inverter disconnected.",
  },
  errors: {
    inverter_credentials_refused:
      "The maker does not accept these access details. Check them before you retry: several failures in a row can lock the account.",
    inverter_permission_denied:
      "This account has no access to any inverter. Ask your installer to check its permissions.",
    inverter_serial_unknown:
      "That serial number is not in your account with the maker. Please check it.",
    inverter_plant_unknown:
      "We can't tell which plant is yours. Enter its name as it appears in FusionSolar.",
    inverter_rate_limited:
      "The maker limits requests. Wait 5 minutes and try again.",
    inverter_unreachable:
      "The maker's service is not responding. Try again in a few minutes.",
  },
};
