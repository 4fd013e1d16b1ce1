import { shareAsync } from "expo-sharing";

import type { FileSharer } from "@/lib/service-types/files";

export const fileSharer: FileSharer = {
  // Android needs `mimeType`; iOS takes the type from the file's extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
