import { pdfPrinter } from "@/lib/device/pdf-printer";
import type { AcademyServices } from "@/lib/wiring/academy";

export function createAcademyServices(_apiUrl: string): AcademyServices {
  return { pdfPrinter };
}
