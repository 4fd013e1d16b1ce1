import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "@/lib/service-types/files";

export const filePicker: FilePicker = {
  async pickFile(mimeTypes) {
    const result = await getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    const asset = result.assets?.[0];
    return asset ? { name: asset.name, content: new File(asset.uri) } : null;
  },
};
