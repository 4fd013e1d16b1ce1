import type { FileStore } from "@/lib/service-types/files";

type CreateUri = (path: string, bytes: Uint8Array) => string;

export class FakeFileStore implements FileStore {
  readonly urisByPath = new Map<string, string>();

  constructor(
    private readonly createUri: CreateUri = path => `file:///${path}`,
  ) {}

  async saveFile(path: string, bytes: Uint8Array): Promise<string> {
    const uri = this.createUri(path, bytes);
    this.urisByPath.set(path, uri);
    return uri;
  }

  async findFile(path: string): Promise<string | null> {
    return this.urisByPath.get(path) ?? null;
  }

  async deleteDirectory(directory: string): Promise<void> {
    for (const path of this.urisByPath.keys()) {
      if (path.startsWith(`${directory}/`)) this.urisByPath.delete(path);
    }
  }

  async deleteAllFiles(): Promise<void> {
    this.urisByPath.clear();
  }
}

/** The fragment keeps the file's name for the browser's file sharer. */
export function createBlobUri(path: string, bytes: Uint8Array): string {
  return `${URL.createObjectURL(new Blob([bytes.slice()]))}#/${path}`;
}
