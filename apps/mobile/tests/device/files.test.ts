import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { fileSharer } from "@/lib/device/file-sharer";
import { fileStore } from "@/lib/device/file-store";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => fileStore.deleteAllFiles());

test("a saved file is found with its latest content", async () => {
  await fileStore.saveFile("bills/1/bill.pdf", new Uint8Array([9]));
  await fileStore.saveFile("bills/1/bill.pdf", BYTES);

  const uri = await fileStore.findFile("bills/1/bill.pdf");

  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
});

test("deleting a directory keeps the files outside it", async () => {
  await fileStore.saveFile("bills/1/bill.pdf", BYTES);
  await fileStore.saveFile("bills/2/bill.pdf", BYTES);

  await fileStore.deleteDirectory("bills/1");

  expect(await fileStore.findFile("bills/1/bill.pdf")).toBeNull();
  expect(await fileStore.findFile("bills/2/bill.pdf")).not.toBeNull();
});

test("deleting all files leaves none", async () => {
  await fileStore.saveFile("export.zip", BYTES);

  await fileStore.deleteAllFiles();

  expect(await fileStore.findFile("export.zip")).toBeNull();
});

test.each(["DocumentPicker", "ImagePicker", "Print"])(
  "deleting all files removes the copy in the %s cache",
  async directoryName => {
    const copy = new File(Paths.cache, directoryName, "bill.pdf");
    copy.create({ intermediates: true });

    await fileStore.deleteAllFiles();

    expect(copy.exists).toBe(false);
  },
);

test("sharing passes the MIME type to the share sheet", async () => {
  await fileSharer.shareFile("file:///bill.pdf", "application/pdf");

  expect(shareAsync).toHaveBeenCalledWith("file:///bill.pdf", {
    mimeType: "application/pdf",
  });
});
