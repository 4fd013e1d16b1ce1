const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The app imports react-hook-form and @hookform/resolvers requires it, which would bundle it twice.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === "react-hook-form"
      ? { ...context, isESMImport: true }
      : context,
    moduleName,
    platform,
  );

module.exports = withNativeWind(config, {
  input: "./global.css",
  inlineRem: 16,
});
