import { createRequire } from "node:module";

import { renderAsync } from "@resvg/resvg-js";

import { TILE_SIZE } from "../../lib/map/geometry.ts";
import { TILE_PIXEL_SIZE } from "../../lib/map/tiles.ts";
import {
  foreignLand,
  intersectsBox,
  land,
  municipalityBorders,
  nationalBorders,
  provinceBorders,
} from "./geography.mjs";
import { KEY_COLORS } from "./palette.mjs";

const require = createRequire(import.meta.url);
const FONT_FILES = [
  require.resolve("@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf"),
  require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
];
const MIN_PROVINCE_ZOOM = 5;
const MIN_MUNICIPALITY_ZOOM = 10;

/** Returns a tile's RGBA pixels in the key colours. */
export async function drawTile(tile, labels) {
  const image = await renderAsync(buildSvg(tile, labels), {
    background: KEY_COLORS["map-water"],
    fitTo: { mode: "width", value: TILE_PIXEL_SIZE },
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
  });
  return image.pixels;
}

function buildSvg(tile, labels) {
  const box = getTileBox(tile, 1);
  const municipalities =
    tile.zoom >= MIN_MUNICIPALITY_ZOOM ? municipalityBorders : [];
  const provinces = tile.zoom >= MIN_PROVINCE_ZOOM ? provinceBorders : [];
  const borders = nationalBorders.map(
    ({ shapes, width }) =>
      `<path d="${buildPath(shapes, tile)}" stroke="${KEY_COLORS["map-foreign-land"]}" stroke-width="${width * 2 ** tile.zoom}"/>`,
  );
  const texts = labels
    .filter(label => intersectsBox(label.box, box))
    .map(label => buildText(label, box));
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}" fill="none" fill-rule="evenodd" stroke-linejoin="round">
    <path d="${buildPath(foreignLand, tile)}" fill="${KEY_COLORS["map-foreign-land"]}"/>
    ${borders.join("")}
    <path d="${buildPath(land, tile)}" fill="${KEY_COLORS["map-land"]}" stroke="${KEY_COLORS.input}" stroke-width="0.8"/>
    <path d="${buildPath(municipalities, tile)}" stroke="${KEY_COLORS["map-municipality"]}" stroke-width="1"/>
    <path d="${buildPath(provinces, tile)}" stroke="${KEY_COLORS.input}" stroke-width="${tile.zoom / 12}"/>
    <g font-family="Inter" text-anchor="middle" fill="${KEY_COLORS["muted-foreground"]}" stroke="${KEY_COLORS["map-land"]}" stroke-width="3" paint-order="stroke">${texts.join("")}</g>
  </svg>`;
}

function getTileBox({ x, y }, scale) {
  const size = TILE_SIZE * scale;
  return {
    left: x * size,
    top: y * size,
    right: (x + 1) * size,
    bottom: (y + 1) * size,
  };
}

function buildPath(shapes, tile) {
  const scale = 2 ** tile.zoom;
  const box = getTileBox(tile, 1 / scale);
  const formatPoint = ({ x, y }) =>
    `${((x - box.left) * scale).toFixed(1)},${((y - box.top) * scale).toFixed(1)}`;
  return shapes
    .filter(shape => intersectsBox(shape.box, box))
    .map(shape => `M${shape.points.map(formatPoint).join(" ")}`)
    .join("");
}

function buildText({ text, x, y, fontSize, fontWeight }, tileBox) {
  const baseline = y - tileBox.top + Math.round(fontSize / 3);
  return `<text x="${x - tileBox.left}" y="${baseline}" font-size="${fontSize}" font-weight="${fontWeight}"><![CDATA[${text}]]></text>`;
}
