import { readFileSync } from "node:fs";

import { clusterCells } from "@/app/map/_/clustering";
import {
  getBounds,
  getCamera,
  getDistanceKm,
  projectPosition,
  TILE_SIZE,
} from "@/lib/map/geometry";
import { readTiles } from "@/lib/map/tiles";
import { darkColors, lightColors } from "@/lib/theme/colors";
import { buildCell } from "@/tests/support/station-factories";

const ARCHIVE = readFileSync(`${__dirname}/../../assets/map-tiles.zip`);
const SPAIN = { south: 27, west: -19, north: 44, east: 5 };
const MADRID = { lat: 40.4168, lon: -3.7038 };

test("Madrid is 505 km from Barcelona", () => {
  expect(getDistanceKm(MADRID, { lat: 41.3874, lon: 2.1686 })).toBeCloseTo(
    505,
    0,
  );
});

test("getCamera inverts getBounds", () => {
  const size = { width: 358, height: 280 };

  expect(getCamera(getBounds({ center: MADRID, zoom: 5 }, size), size)).toEqual(
    {
      center: {
        lat: expect.closeTo(40.4168, 6),
        lon: expect.closeTo(-3.7038, 6),
      },
      zoom: expect.closeTo(5, 6),
    },
  );
});

test.each([
  ["fuel", 2],
  ["ev", 50],
])(
  "a cluster of %s cells has their total count and best value",
  (kind, expected) => {
    const cells = [
      buildCell({ station_count: 3, best_value: 2 }),
      buildCell({ lat: 40.5, best_value: 50 }),
    ];

    expect(clusterCells(cells, kind, SPAIN, 5)).toMatchObject([
      { station_count: 4, best_value: expected, south: 40.4, north: 40.5 },
    ]);
  },
);

test.each([4, 6, 7.5, 9, 13])(
  "the largest response has at most 150 markers at zoom %d, and loses no station",
  zoom => {
    const cells = Array.from({ length: 625 }, (_, index) =>
      buildCell({
        lat: 36 + (index % 25) * 0.3,
        lon: -9 + Math.floor(index / 25) * 0.5,
      }),
    );

    const clusters = clusterCells(cells, "fuel", SPAIN, zoom);

    expect(clusters.length).toBeLessThanOrEqual(150);
    expect(
      clusters.reduce((sum, cluster) => sum + cluster.station_count, 0),
    ).toBe(625);
  },
);

test("the tile archive is under 8 MB", () => {
  expect(ARCHIVE.length).toBeLessThan(8_000_000);
});

test.each([
  ["Madrid", MADRID],
  ["El Hierro", { lat: 27.75, lon: -18 }],
  ["Menorca", { lat: 39.89, lon: 4.26 }],
  ["Ceuta", { lat: 35.89, lon: -5.31 }],
  ["Melilla", { lat: 35.29, lon: -2.94 }],
])("%s has a tile at every zoom from 4 to 10", (_name, position) => {
  const tiles = readTiles(ARCHIVE, "light");

  const paths = [4, 5, 6, 7, 8, 9, 10].map(zoom => {
    const { x, y } = projectPosition(position, zoom);
    return `${zoom}/${Math.floor(x / TILE_SIZE)}/${Math.floor(y / TILE_SIZE)}`;
  });

  expect(paths.filter(path => !tiles.has(path))).toEqual([]);
});

test.each([
  ["light", lightColors],
  ["dark", darkColors],
])(
  "a %s tile's palette starts with the theme's land and water colours",
  (theme, colors) => {
    const png = Buffer.from(readTiles(ARCHIVE, theme).get("4/7/6"));
    const start = png.indexOf("PLTE") + 4;

    const hex = png.toString("hex", start, start + 6).toUpperCase();

    expect([`#${hex.slice(0, 6)}`, `#${hex.slice(6)}`]).toEqual([
      colors["map-land"],
      colors["map-water"],
    ]);
  },
);
