import { unzipSync } from "fflate";

export type MapTheme = "light" | "dark";

export const TILE_PIXEL_SIZE = 512;
export const MIN_ZOOM = 4;
export const MAX_TILE_ZOOM = 12;
// Android scales a missing tile from at most 3 levels above, and level 10 is the last complete one.
export const MAX_ZOOM = 13;
// The PLTE chunk follows the PNG signature and the IHDR chunk.
const PALETTE_OFFSET = 33;

/**
 * Returns each tile's PNG by its z/x/y path. The archive stores a tile once, as an indexed
 * image, and a PLTE chunk for each theme.
 */
export function readTiles(
  archive: Uint8Array,
  theme: MapTheme,
): Map<string, Uint8Array> {
  const entries = unzipSync(archive);
  const palette = entries[`palettes/${theme}`];
  if (!palette) throw new Error(`The tile archive has no ${theme} palette.`);
  const tiles = new Map(
    Object.entries(entries).filter(([path]) => !path.startsWith("palettes/")),
  );
  for (const png of tiles.values()) png.set(palette, PALETTE_OFFSET);
  return tiles;
}
