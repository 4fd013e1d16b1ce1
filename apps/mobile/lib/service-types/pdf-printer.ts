/** In points, at 72 per inch. */
export type PageSize = { width: number; height: number };

export type PdfPrinter = {
  /** Renders an HTML document to an uploadable PDF without page margins. */
  printHtml(html: string, pageSize: PageSize): Promise<Blob>;
};
