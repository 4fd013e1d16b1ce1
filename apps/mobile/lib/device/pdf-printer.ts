import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "@/lib/service-types/pdf-printer";

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, pageSize) {
    // Without textZoom, Android's WebView applies the system font scale.
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      textZoom: 100,
    });
    return new File(uri);
  },
};
