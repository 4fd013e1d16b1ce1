import type { Schemas } from "@/lib/api/types";
import type { SecureStorage } from "@/lib/service-types/secure-storage";

type Tokens = Schemas["TokenPair"];

export const TOKENS_KEY = "session-tokens";

/** Holds the tokens of the signed-in user and mirrors them to secure storage. */
export class Session {
  private tokens: Tokens | null = null;
  private isInitialized = false;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly storage: SecureStorage) {}

  getTokens = (): Tokens | null => this.tokens;

  isSignedIn = (): boolean => this.tokens !== null;

  addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreTokens(): Promise<void> {
    const storedTokens = await this.storage.getItem(TOKENS_KEY);
    // The app and the background task both call this, and memory is never older than storage.
    if (this.isInitialized) return;
    this.publishTokens(storedTokens ? JSON.parse(storedTokens) : null);
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    this.publishTokens(tokens);
    await this.storage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  async clearTokens(): Promise<void> {
    this.publishTokens(null);
    await this.storage.removeItem(TOKENS_KEY);
  }

  private publishTokens(tokens: Tokens | null): void {
    this.isInitialized = true;
    this.tokens = tokens;
    for (const listener of this.listeners) listener();
  }
}
