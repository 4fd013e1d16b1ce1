import { createSerialQueue } from "@/lib/serial-queue";
import type { SecureStorage } from "@/lib/service-types/secure-storage";

const INDEX_KEY = "secure-storage-index";

/** Records the keys that it writes, because a keychain can be neither listed nor emptied. */
export class IndexedSecureStorage implements SecureStorage {
  private readonly enqueueTask = createSerialQueue();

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

  private enqueueWrite(
    write: (keys: string[]) => Promise<void>,
  ): Promise<void> {
    return this.enqueueTask(async () =>
      write(JSON.parse((await this.storage.getItem(INDEX_KEY)) ?? "[]")),
    );
  }

  private saveIndex(keys: string[]): Promise<void> {
    return this.storage.setItem(INDEX_KEY, JSON.stringify(keys));
  }
}
