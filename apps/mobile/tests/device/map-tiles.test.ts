import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { zipSync } from "fflate";

import { installTiles } from "@/lib/device/map-tiles";

/** Bundles an archive of one 34-byte tile, whose last byte is the palette. */
function mockArchive(hash) {
  const file = new File(Paths.cache, `${hash}.zip`);
  file.create({ intermediates: true, overwrite: true });
  file.write(
    zipSync({
      "palettes/light": Uint8Array.of(1),
      "palettes/dark": Uint8Array.of(2),
      "4/7/6": new Uint8Array(34),
    }),
  );
  const downloadAsync = jest.fn(async () => ({ localUri: file.uri }));
  jest.spyOn(Asset, "fromModule").mockReturnValue({ hash, downloadAsync });
  return downloadAsync;
}

// The extraction yields on a timer.
jest.useRealTimers();

test("a tile is extracted to z/x/y with the theme's palette", async () => {
  mockArchive("palette");

  const directoryUri = await installTiles("dark");

  expect((await new File(directoryUri, "4/7/6").bytes())[33]).toBe(2);
});

test("an archive is extracted once", async () => {
  const downloadAsync = mockArchive("once");

  await installTiles("light");
  await installTiles("light");

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test("an interrupted extraction is repeated", async () => {
  mockArchive("interrupted");
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device.");
  });
  await expect(installTiles("light")).rejects.toThrow("No space");

  const directoryUri = await installTiles("light");

  expect(await new File(directoryUri, "4/7/6").bytes()).toHaveLength(34);
});

test("a new archive deletes the tiles of the previous one", async () => {
  mockArchive("previous");
  const previousUri = await installTiles("light");
  mockArchive("next");

  await installTiles("light");

  expect(new Directory(previousUri).exists).toBe(false);
});
