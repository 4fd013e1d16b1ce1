import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/lib/service-types/files";

const ROOT_NAME = "user-files";

function deleteIfExists(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const fileStore: FileStore = {
  async saveFile(path, bytes) {
    // An interrupted write must not leave a truncated file at `path`.
    const partialFile = new File(Paths.document, ROOT_NAME, `${path}.partial`);
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(bytes);
    const file = new File(Paths.document, ROOT_NAME, path);
    partialFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  async findFile(path) {
    const file = new File(Paths.document, ROOT_NAME, path);
    return file.exists ? file.uri : null;
  },

  async deleteDirectory(path) {
    deleteIfExists(new Directory(Paths.document, ROOT_NAME, path));
  },

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, ROOT_NAME));
  },
};
