import "@/global.css";

import { registerApp } from "@/app/root";
import { createDeviceServices } from "@/lib/device";
import { defineAlertTask } from "@/lib/device/alert-task";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL must be set at build time.");
}

const services = createDeviceServices(apiUrl);
defineAlertTask(services);
registerApp(services);
