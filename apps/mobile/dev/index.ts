import "@/global.css";

import Constants from "expo-constants";
import { Platform } from "react-native";

import { registerApp } from "@/app/root";
import type { Services } from "@/lib/services";

import { createFakeSocialSignIn } from "./fakes/social-sign-in";
import { createOnDemandPushGateway } from "./on-demand-push";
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

/** The fakes that also replace a phone's real services. */
function createOverrides(apiUrl: string): Partial<Services> {
  return {
    // The development API trusts only the fake ID provider.
    socialSignIn: createFakeSocialSignIn(apiUrl),
    ...(process.env.EXPO_PUBLIC_PUSH_GATEWAY === "fake" && {
      createPushGateway: createOnDemandPushGateway,
    }),
  };
}

function createServices(apiUrl: string): Services {
  const overrides = createOverrides(apiUrl);
  if (Platform.OS === "web")
    return { ...createPreviewServices(apiUrl), ...overrides };
  // Loaded lazily: some native modules throw on import in a browser.
  const device: typeof import("@/lib/device") = require("@/lib/device");
  const alertTask: typeof import("@/lib/device/alert-task") = require("@/lib/device/alert-task");
  const services = { ...device.createDeviceServices(apiUrl), ...overrides };
  alertTask.defineAlertTask(services);
  return services;
}

registerApp(createServices(getApiUrl()));
