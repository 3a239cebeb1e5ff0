import type { KeyValueStorage } from '../../lib/platform/types';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** While set, every operation rejects with it. */
  error: Error | null = null;

  async getItem(key: string): Promise<string | null> {
    if (this.error) throw this.error;
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.error) throw this.error;
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.error) throw this.error;
    this.items.delete(key);
  }
}
