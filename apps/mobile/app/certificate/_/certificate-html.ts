import { lightColors as colors } from "@/lib/theme/colors";

import type { CertificateTexts } from "./use-certificate-texts";

/** A4 landscape. */
export const PAGE_SIZE = { width: 842, height: 595 };

const TEXT_WIDTH = 700;
// The mean width of a bold capital letter.
const CHARACTER_WIDTH_EM = 0.7;

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;");
}

type LineOptions = {
  x?: number;
  y: number;
  size: number;
  style: "muted" | "strong" | "brand" | "banner";
};

/** Draws one centred line, reducing `size` until `text` fits. */
function drawLine(
  text: string,
  { x = 421, y, size, style }: LineOptions,
): string {
  const fontSize = Math.min(
    size,
    TEXT_WIDTH / (text.length * CHARACTER_WIDTH_EM),
  );
  return `<text class="${style}" x="${x}" y="${y}" font-size="${fontSize}">${escapeHtml(text)}</text>`;
}

/**
 * The page is one SVG, because iOS and Android print CSS lengths at different scales.
 * Its viewBox is shorter than the page, so that rounding cannot add a blank second page.
 */
export function buildCertificateHtml(texts: CertificateTexts): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeHtml(texts.heading)}</title>
<style>
  @page { margin: 0; }
  body { margin: 0; }
  svg { display: block; width: 100%; }
  text { font-family: Inter, -apple-system, Roboto, sans-serif; text-anchor: middle; white-space: pre; }
  .muted { fill: ${colors["muted-foreground"]}; }
  .strong { fill: ${colors.foreground}; font-weight: 700; }
  .brand { fill: ${colors.brand}; font-weight: 700; }
  .banner { fill: ${colors["brand-foreground"]}; font-weight: 700; letter-spacing: 4px; text-transform: uppercase; }
</style>
</head>
<body>
<svg viewBox="0 0 842 585">
  <rect x="28" y="28" width="786" height="539" rx="20" fill="${colors.card}" stroke="${colors.brand}" stroke-width="1.5"/>
  <path d="M28 186V48a20 20 0 0 1 20-20h746a20 20 0 0 1 20 20v138z" fill="${colors.brand}"/>
  <path d="M27.25 186h787.5v5H27.25z" fill="${colors.accent}"/>
  <g transform="translate(370 36) scale(.85)">
    <path d="M0 16 50 31v8L0 54zM120 16 70 31v8l50 15z" fill="${colors.accent}" opacity=".55"/>
    <rect x="52" y="27" width="16" height="16" rx="3" fill="${colors.accent}"/>
    <path d="m60 14 12 11H48zM51 47h18l7 59H44zM63 60 53 79h6l-2 15 11-21h-7z" fill="${colors["brand-foreground"]}" fill-rule="evenodd"/>
  </g>
  ${drawLine(texts.heading, { y: 162, size: 17, style: "banner" })}
  ${drawLine(texts.introduction, { y: 244, size: 15, style: "muted" })}
  ${drawLine(texts.holderName, { y: 298, size: 42, style: "brand" })}
  <rect x="391" y="320" width="60" height="3" rx="1.5" fill="${colors.accent}"/>
  ${drawLine(texts.achievement, { y: 356, size: 15, style: "muted" })}
  ${drawLine(texts.courseTitle, { y: 392, size: 26, style: "strong" })}
  <rect x="245" y="428" width="170" height="68" rx="14" fill="${colors.background}"/>
  ${drawLine(texts.scoreLabel, { x: 330, y: 453, size: 12, style: "muted" })}
  ${drawLine(texts.score, { x: 330, y: 479, size: 20, style: "strong" })}
  <rect x="427" y="428" width="170" height="68" rx="14" fill="${colors.background}"/>
  ${drawLine(texts.dateLabel, { x: 512, y: 453, size: 12, style: "muted" })}
  ${drawLine(texts.date, { x: 512, y: 479, size: 20, style: "strong" })}
  ${drawLine(texts.disclaimer, { y: 542, size: 10, style: "muted" })}
</svg>
</body>
</html>`;
}
