const config = require("../app.config.js");

module.exports = {
  ...config,
  icon: "../assets/icon.png",
  locales: { es: "../locales/native/es.json", en: "../locales/native/en.json" },
  platforms: [...config.platforms, "web"],
};
