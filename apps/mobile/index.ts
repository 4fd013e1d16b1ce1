import "@/global.css";

import { registerApp } from "@/app/root";
import { createDeviceServices } from "@/lib/device";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set at build time.");
}

registerApp(createDeviceServices(apiUrl));
