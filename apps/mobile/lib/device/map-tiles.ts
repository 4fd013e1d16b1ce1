import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";

import { type MapTheme, readTiles } from "@/lib/map/tiles";

const WRITE_BATCH_SIZE = 50;

/** Extracts a theme's tiles once for each version of the archive. Returns their directory's URI. */
export async function installTiles(theme: MapTheme): Promise<string> {
  const asset = Asset.fromModule(require("@/assets/map-tiles.zip"));
  const rootDirectory = new Directory(Paths.document, "map-tiles");
  const versionDirectory = new Directory(rootDirectory, String(asset.hash));
  const themeDirectory = new Directory(versionDirectory, theme);
  const completionFile = new File(themeDirectory, "complete");
  if (completionFile.exists) return themeDirectory.uri;

  if (rootDirectory.exists && !versionDirectory.exists) rootDirectory.delete();
  const { localUri, uri } = await asset.downloadAsync();
  const archive = await new File(localUri ?? uri).bytes();
  await writeTiles(readTiles(archive, theme), themeDirectory);
  completionFile.create({ overwrite: true });
  return themeDirectory.uri;
}

async function writeTiles(
  tiles: Map<string, Uint8Array>,
  directory: Directory,
): Promise<void> {
  for (const [index, [path, png]] of [...tiles].entries()) {
    // Writes are synchronous, so each batch yields to touch handling.
    if (index % WRITE_BATCH_SIZE === 0)
      await new Promise(resolve => setTimeout(resolve));
    const file = new File(directory, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(png);
  }
}
