import type { KeyValueStorage } from '../../src/services';

export class FakeStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** The key of each successful write, in order. */
  readonly writtenKeys: string[] = [];
  isReadFailing = false;
  isWriteFailing = false;

  async getItem(key: string) {
    if (this.isReadFailing) throw new Error(`Simulated read failure for key=${key}`);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isWriteFailing) throw new Error(`Simulated write failure for key=${key}`);
    this.items.set(key, value);
    this.writtenKeys.push(key);
  }

  async removeItem(key: string) {
    if (this.isWriteFailing) throw new Error(`Simulated removal failure for key=${key}`);
    this.items.delete(key);
  }

  async getAllKeys() {
    return [...this.items.keys()];
  }
}
