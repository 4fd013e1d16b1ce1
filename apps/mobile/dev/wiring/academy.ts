import { browserPdfPrinter } from "@/dev/fakes/pdf-printer";
import type { AcademyServices } from "@/lib/wiring/academy";

export function createAcademyServices(_apiUrl: string): AcademyServices {
  return { pdfPrinter: browserPdfPrinter };
}
