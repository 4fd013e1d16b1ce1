import { useQuery } from "@tanstack/react-query";
import { Asset } from "expo-asset";
import { useColorScheme } from "react-native";

import { type Point, type Size, TILE_SIZE } from "@/lib/map/geometry";
import { type MapTheme, readTiles } from "@/lib/map/tiles";

const PARENT_LEVEL_COUNT = 3;
const CACHE_TIME_MS = 3_600_000;

async function loadTileUrls(theme: MapTheme): Promise<Map<string, string>> {
  const asset = Asset.fromModule(require("@/assets/map-tiles.zip"));
  const archive = await (await fetch(asset.uri)).arrayBuffer();
  const urls = new Map<string, string>();
  for (const [path, png] of readTiles(new Uint8Array(archive), theme)) {
    const blob = new Blob([new Uint8Array(png)], { type: "image/png" });
    urls.set(path, URL.createObjectURL(blob));
  }
  return urls;
}

/** `origin` is the map's top left corner, projected at `zoom`. */
type MapTileLayerProps = { origin: Point; zoom: number; size: Size };

export function MapTileLayer({ origin, zoom, size }: MapTileLayerProps) {
  const theme = useColorScheme() === "dark" ? "dark" : "light";
  const { data: urls } = useQuery({
    queryKey: ["map-tile-urls", theme],
    queryFn: () => loadTileUrls(theme),
    staleTime: "static",
    gcTime: CACHE_TIME_MS,
  });

  // Parent levels lie underneath, so a missing tile shows its scaled parent, as on a phone.
  const images = [];
  const topLevel = Math.round(zoom);
  for (let level = topLevel - PARENT_LEVEL_COUNT; level <= topLevel; level++) {
    const side = TILE_SIZE * 2 ** (zoom - level);
    for (const x of listTileIndexes(origin.x, size.width, side)) {
      for (const y of listTileIndexes(origin.y, size.height, side)) {
        const url = urls?.get(`${level}/${x}/${y}`);
        if (!url) continue;
        const style = {
          position: "absolute",
          left: Math.floor(x * side - origin.x),
          top: Math.floor(y * side - origin.y),
          width: Math.ceil(side),
          maxWidth: "none",
          pointerEvents: "none",
        } as const;
        images.push(<img key={url} src={url} alt="" style={style} />);
      }
    }
  }
  return images;
}

function listTileIndexes(
  start: number,
  length: number,
  side: number,
): number[] {
  const firstIndex = Math.floor(start / side);
  const count = Math.ceil((start + length) / side) - firstIndex;
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}
