// Draws the map of Spain into assets/map-tiles.zip. See docs/map.md.
import { writeFileSync } from "node:fs";

import { zipSync } from "fflate";

import { TILE_PIXEL_SIZE } from "../../lib/map/tiles.ts";
import { darkColors, lightColors } from "../../lib/theme/colors.ts";
import { listTiles } from "./coverage.mjs";
import { drawTile } from "./drawing.mjs";
import { layOutLabels } from "./labels.mjs";
import { LEVELS } from "./levels.mjs";
import { buildPalette, quantizePixels } from "./palette.mjs";
import { encodePaletteChunk, encodePng } from "./png.mjs";

const OUTPUT_PATH = "assets/map-tiles.zip";

const lightPalette = encodePaletteChunk(buildPalette(lightColors));
const entries = {
  "palettes/light": lightPalette,
  "palettes/dark": encodePaletteChunk(buildPalette(darkColors)),
};

for (const level of LEVELS) {
  const labels = layOutLabels(level);
  const tiles = listTiles(level);
  let byteCount = 0;
  for (const tile of tiles) {
    const indexes = quantizePixels(await drawTile(tile, labels));
    const png = encodePng(indexes, TILE_PIXEL_SIZE, lightPalette);
    entries[`${tile.zoom}/${tile.x}/${tile.y}`] = png;
    byteCount += png.length;
  }
  console.log(`Zoom ${level.zoom}: ${tiles.length} tiles, ${byteCount} bytes`);
}

// Level 0 spares the phone a decompression, and a fixed mtime makes the output reproducible.
const archive = zipSync(entries, { level: 0, mtime: new Date(2000, 0) });
writeFileSync(OUTPUT_PATH, archive);
console.log(`${OUTPUT_PATH}: ${archive.length} bytes`);
