import type { PageSize, PdfPrinter } from "@/lib/service-types/pdf-printer";

const PIXELS_PER_POINT = 2;

/** Wraps a picture of the document in a PDF, since a browser cannot print to a file. */
export const browserPdfPrinter: PdfPrinter = {
  async printHtml(html, pageSize) {
    return buildPdf(await renderJpeg(html, pageSize), pageSize);
  },
};

async function renderJpeg(
  html: string,
  { width, height }: PageSize,
): Promise<Blob> {
  const root = new DOMParser().parseFromString(
    html,
    "text/html",
  ).documentElement;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(root)}</foreignObject>
  </svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();

  const canvas = new OffscreenCanvas(
    width * PIXELS_PER_POINT,
    height * PIXELS_PER_POINT,
  );
  const context = canvas.getContext("2d");
  if (!context) throw new Error("The 2d canvas context is unavailable.");
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: "image/jpeg" });
}

function buildPdf(jpeg: Blob, { width, height }: PageSize): Blob {
  const content = `${width} 0 0 ${height} 0 0 cm /Page Do`;
  const objects: BlobPart[][] = [
    ["<< /Type /Catalog /Pages 2 0 R >>"],
    ["<< /Type /Pages /Kids [3 0 R] /Count 1 >>"],
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${width} ${height}]`,
      " /Contents 4 0 R /Resources << /XObject << /Page 5 0 R >> >> >>",
    ],
    [`<< /Length ${content.length} >>\nstream\n${content}\nendstream`],
    [
      `<< /Subtype /Image /Width ${width * PIXELS_PER_POINT} /Height ${height * PIXELS_PER_POINT}`,
      ` /ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpeg.size} >>\nstream\n`,
      jpeg,
      "\nendstream",
    ],
  ];
  const entryCount = objects.length + 1;
  let body = new Blob(["%PDF-1.4\n"]);
  let xref = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, parts] of objects.entries()) {
    xref += `${String(body.size).padStart(10, "0")} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, "\nendobj\n"]);
  }
  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, xref, trailer], { type: "application/pdf" });
}
