import type { SecureStorage } from "@/lib/services";

const INDEX_KEY = "secure-storage-index";

/** Records the keys that it writes, because a keychain can be neither listed nor emptied. */
export class IndexedSecureStorage implements SecureStorage {
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: SecureStorage) {}

  getItem = (key: string): Promise<string | null> => this.storage.getItem(key);

  setItem = (key: string, value: string): Promise<void> =>
    this.enqueueWrite(async keys => {
      if (!keys.includes(key)) await this.saveIndex([...keys, key]);
      await this.storage.setItem(key, value);
    });

  removeItem = (key: string): Promise<void> =>
    this.enqueueWrite(async keys => {
      await this.storage.removeItem(key);
      await this.saveIndex(keys.filter(indexedKey => indexedKey !== key));
    });

  removeAllItems = (): Promise<void> =>
    this.enqueueWrite(async keys => {
      await Promise.all(keys.map(key => this.storage.removeItem(key)));
      await this.storage.removeItem(INDEX_KEY);
    });

  /** Serializes the writes, so that none overwrites another's change to the index. */
  private enqueueWrite(
    write: (keys: string[]) => Promise<void>,
  ): Promise<void> {
    const result = this.lastWrite.then(async () =>
      write(JSON.parse((await this.storage.getItem(INDEX_KEY)) ?? "[]")),
    );
    this.lastWrite = Promise.allSettled([result]);
    return result;
  }

  private saveIndex(keys: string[]): Promise<void> {
    return this.storage.setItem(INDEX_KEY, JSON.stringify(keys));
  }
}
