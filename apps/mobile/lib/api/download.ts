import type { Services } from "@/lib/services";

/** An API file and its path in the file store. */
export type Download = {
  path: string;
  mimeType: string;
  /** Calls the API client with `parseAs: "arrayBuffer"`. */
  sendRequest(): Promise<{ data?: ArrayBuffer; error?: unknown }>;
};

/** Saves the file in the file store, and resolves to its URI. */
async function downloadFile(
  { fileStore }: Services,
  download: Download,
): Promise<string> {
  const { data, error } = await download.sendRequest();
  if (!data) throw error || new Error(`${download.path} has no content.`);
  return fileStore.saveFile(download.path, new Uint8Array(data));
}

/** For a file that never changes: a stored copy is used, so it also opens offline. */
export async function findOrDownloadFile(
  services: Services,
  download: Download,
): Promise<string> {
  const storedUri = await services.fileStore.findFile(download.path);
  return storedUri ?? downloadFile(services, download);
}

export async function downloadAndShareFile(
  services: Services,
  download: Download,
): Promise<void> {
  const uri = await downloadFile(services, download);
  await services.fileSharer.shareFile(uri, download.mimeType);
}
