/** The signed-in user's files in the app's documents. A `path` is relative and may contain `/`. */
export type FileStore = {
  /** Replaces any file at `path`, and resolves to its URI. */
  saveFile(path: string, bytes: Uint8Array): Promise<string>;
  /** Resolves to the file's URI, or to null if there is no such file. */
  findFile(path: string): Promise<string | null>;
  deleteDirectory(path: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
};

export type FileSharer = {
  /** Opens the share sheet for a local file. */
  shareFile(uri: string, mimeType: string): Promise<void>;
};

export type PickedFile = { name: string; content: Blob };

export type FilePicker = {
  /** Resolves to null if the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
};
