import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { pdfPrinter } from "@/lib/device/pdf-printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));

const PAGE_SIZE = { width: 842, height: 595 };
const cachedFile = new File(Paths.cache, "print.pdf");

beforeEach(() => {
  cachedFile.create({ intermediates: true, overwrite: true });
  cachedFile.write("%PDF-");
  printToFileAsync.mockResolvedValue({ uri: cachedFile.uri, numberOfPages: 1 });
});

test("the page is printed at its size, whatever the system font scale", async () => {
  await pdfPrinter.printHtml("<p>Ana</p>", PAGE_SIZE);

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: "<p>Ana</p>",
    width: 842,
    height: 595,
    textZoom: 100,
  });
});

test("the result has the printed content", async () => {
  const file = await pdfPrinter.printHtml("<p>Ana</p>", PAGE_SIZE);

  expect(await file.text()).toBe("%PDF-");
});
