import type { FileSharer } from "@/lib/service-types/files";

/** Downloads the file, since a desktop browser has no share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile(uri) {
    const link = document.createElement("a");
    link.href = uri;
    link.download = uri.slice(uri.lastIndexOf("/") + 1);
    link.click();
  },
};
