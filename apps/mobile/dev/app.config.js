const config = require("../app.config.js");

module.exports = {
  ...config,
  icon: "../assets/icon.png",
  platforms: [...config.platforms, "web"],
};
