/**
 * Tiles are drawn in these colours, which are far enough apart to tell the palette entry of an
 * antialiased pixel. A theme's palette then gives each entry its real colour.
 */
export const KEY_COLORS = {
  "map-land": "#000000",
  "map-water": "#0000FF",
  "map-foreign-land": "#FF00FF",
  "map-municipality": "#FF0000",
  input: "#00FF00",
  "muted-foreground": "#FFFFFF",
};

// Background token, foreground token and the foreground's opacity.
const ENTRIES = [
  ["map-land", "map-land", 1],
  ["map-water", "map-water", 1],
  ["map-water", "map-foreign-land", 0.5],
  ["map-water", "map-foreign-land", 1],
  ["map-water", "input", 0.5],
  ["map-foreign-land", "input", 0.5],
  ["map-land", "map-municipality", 1],
  ["map-land", "input", 0.5],
  ["map-land", "input", 1],
  ["map-land", "muted-foreground", 1 / 3],
  ["map-land", "muted-foreground", 2 / 3],
  ["map-land", "muted-foreground", 1],
];

function parseColor(hex) {
  return [...Buffer.from(hex.slice(1), "hex")];
}

/** Returns the RGB channels of each entry for a theme's `colors`. */
export function buildPalette(colors) {
  return ENTRIES.map(([backgroundToken, foregroundToken, opacity]) => {
    const foreground = parseColor(colors[foregroundToken]);
    return parseColor(colors[backgroundToken]).map((channel, index) =>
      Math.round(channel + (foreground[index] - channel) * opacity),
    );
  });
}

const keyPalette = buildPalette(KEY_COLORS);
const indexesByColor = new Map();

/** Maps RGBA `pixels` in the key colours to palette indexes. */
export function quantizePixels(pixels) {
  return new Uint8Array(pixels.length / 4).map((_, pixelIndex) => {
    const offset = pixelIndex * 4;
    const color = pixels.readUIntBE(offset, 3);
    if (!indexesByColor.has(color))
      indexesByColor.set(color, findNearestEntry(pixels.subarray(offset)));
    return indexesByColor.get(color);
  });
}

function findNearestEntry(pixel) {
  const distances = keyPalette.map(entry =>
    Math.hypot(...entry.map((channel, index) => channel - pixel[index])),
  );
  return distances.indexOf(Math.min(...distances));
}
