import { Directory, File, Paths } from "expo-file-system";

import type { FileStore } from "@/lib/service-types/files";

const ROOT_NAME = "user-files";
// Where expo-document-picker, expo-image-picker and expo-print leave copies of the user's files.
const CACHE_DIRECTORY_NAMES = ["DocumentPicker", "ImagePicker", "Print"];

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
    for (const name of CACHE_DIRECTORY_NAMES) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
