import type { PdfPrinter } from "@/lib/service-types/pdf-printer";

export type AcademyServices = { pdfPrinter: PdfPrinter };
