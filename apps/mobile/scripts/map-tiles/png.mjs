// Writes the chunks directly, because the app replaces the PLTE chunk at a fixed offset.
import { crc32, deflateSync } from "node:zlib";

const SIGNATURE = Buffer.from("89504e470d0a1a0a", "hex");
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

function encodeChunk(type, data) {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function encodePaletteChunk(palette) {
  return encodeChunk("PLTE", Buffer.from(palette.flat()));
}

/** Encodes a square image of `size` pixels a side from its palette `indexes`. */
export function encodePng(indexes, size, paletteChunk) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(size, 0);
  header.writeUInt32BE(size, 4);
  header.set([BIT_DEPTH, INDEXED_COLOR_TYPE], 8);

  // A row is a filter byte of 0 and then two pixels a byte.
  const rowLength = 1 + size / 2;
  const rows = Buffer.alloc(size * rowLength);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x += 2) {
      rows[y * rowLength + 1 + x / 2] =
        (indexes[y * size + x] << BIT_DEPTH) | indexes[y * size + x + 1];
    }
  }
  return Buffer.concat([
    SIGNATURE,
    encodeChunk("IHDR", header),
    paletteChunk,
    encodeChunk("IDAT", deflateSync(rows, { level: 9 })),
    encodeChunk("IEND", Buffer.alloc(0)),
  ]);
}
