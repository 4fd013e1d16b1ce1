import { randomUUID } from "expo-crypto";
import { DevSettings, Platform } from "react-native";

import type { CreatePushGateway } from "@/lib/service-types/push";

import { FakePushGateway } from "./fakes/push-gateway";

/** The developer menu, or `emitAlert()` in the console, emits a copy of the newest alert. */
export const createOnDemandPushGateway: CreatePushGateway = ({ client }) => {
  const gateway = new FakePushGateway();

  async function emitAlert(): Promise<void> {
    const alert = (await client.GET("/alerts")).data?.[0];
    if (!alert) throw new Error("The account has no alert to copy.");
    gateway.emitAlert({ ...alert, id: randomUUID(), read: false });
  }

  Object.assign(globalThis, { emitAlert });
  if (Platform.OS !== "web")
    DevSettings.addMenuItem("Emit an alert", emitAlert);
  return gateway;
};
