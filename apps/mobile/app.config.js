// Spanish is the default of each permission text, and `locales` translates it.
const { ios: permissionTexts } = require("./locales/native/es.json");

const APPLICATION_ID = "es.tarifaro.app";
const BRAND_COLOR = "#0B4F5C";

module.exports = {
  name: "Tarifaro",
  slug: "tarifaro",
  // Google redirects a native client to `<application id>:/oauthredirect`.
  scheme: ["tarifaro", APPLICATION_ID],
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { es: "./locales/native/es.json", en: "./locales/native/en.json" },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    // The app encrypts only through HTTPS and the keychain.
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleDevelopmentRegion: "es",
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Expo's template requests it, and the app draws over no other app.
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    "expo-apple-authentication",
    "expo-background-task",
    [
      "expo-camera",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    "expo-font",
    "expo-image",
    [
      "expo-image-picker",
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["es", "en"] }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: BRAND_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
      },
    ],
    "expo-status-bar",
    "expo-web-browser",
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY },
    ],
  ],
  experiments: { reactCompiler: true },
};
