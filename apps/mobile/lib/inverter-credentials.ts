import type { Schemas } from "@/lib/api/types";
import type { SecureStorage } from "@/lib/service-types/secure-storage";

export type InverterCredentials = Omit<
  Schemas["SolarLinkRequest"],
  "supply_id"
>;

// The phone's copy only prefills the form for relinking, so a storage failure stops nothing.

export async function loadInverterCredentials(
  storage: SecureStorage,
  supplyId: string,
): Promise<InverterCredentials | null> {
  const json = await storage.getItem(buildKey(supplyId)).catch(logFailure);
  return json ? JSON.parse(json) : null;
}

export function saveInverterCredentials(
  storage: SecureStorage,
  supplyId: string,
  credentials: InverterCredentials,
): Promise<void> {
  return storage
    .setItem(buildKey(supplyId), JSON.stringify(credentials))
    .catch(logFailure);
}

export function removeInverterCredentials(
  storage: SecureStorage,
  supplyId: string,
): Promise<void> {
  return storage.removeItem(buildKey(supplyId)).catch(logFailure);
}

function buildKey(supplyId: string): string {
  return `inverter-credentials.${supplyId}`;
}

function logFailure(error: unknown): void {
  console.error("Accessing the stored inverter credentials failed.", error);
}
