import { FakeFileStore } from "@/dev/fakes/file-store";

/** Routes that every renderApp call answers. */
export const billsRoutes = {};

/** Services that every renderApp call gets. */
export function createBillsServices() {
  return {
    fileStore: new FakeFileStore(),
    fileSharer: { shareFile: jest.fn() },
  };
}
