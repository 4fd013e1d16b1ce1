import "@/global.css";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/app/root";
import type { Services } from "@/lib/services";

import { createPreviewServices } from "./preview-services";

const API_PORT = 8000;

/** The API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  const hostname =
    Platform.OS === "web"
      ? location.hostname
      : Constants.expoConfig?.hostUri?.split(":")[0];
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${API_PORT}`;
}

function createServices(apiUrl: string): Services {
  if (Platform.OS === "web") return createPreviewServices(apiUrl);
  // Loaded lazily: some native modules throw on import in a browser.
  const device: typeof import("@/lib/device") = require("@/lib/device");
  return device.createDeviceServices(apiUrl);
}

registerApp(createServices(getApiUrl()));
