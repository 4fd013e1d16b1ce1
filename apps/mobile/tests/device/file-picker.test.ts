import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { filePicker } from "@/lib/device/file-picker";

jest.mock("expo-document-picker");

test("a picked document is returned as an uploadable File", async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "consumo.csv", uri: "file:///cache/consumo.csv" }],
  });

  expect(await filePicker.pickFile(["*/*"])).toEqual({
    name: "consumo.csv",
    content: expect.any(File),
  });
});

test("cancelling returns null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile(["*/*"])).toBeNull();
});
