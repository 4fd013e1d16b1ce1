import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "@/lib/service-types/pdf-printer";

import { fileStore } from "./file-store";

const OUTPUT_PATH = "print/latest.pdf";

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, pageSize) {
    // Without textZoom, Android's WebView applies the system font scale.
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      textZoom: 100,
    });
    // expo-print writes to the cache directory, which sign-out does not clear.
    const cachedFile = new File(uri);
    const storedUri = await fileStore.saveFile(
      OUTPUT_PATH,
      await cachedFile.bytes(),
    );
    cachedFile.delete();
    return new File(storedUri);
  },
};
