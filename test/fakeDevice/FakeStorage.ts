import type { KeyValueStorage } from '../../src/platform/storage';

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** The entries of each successful `setMany`, in order. */
  writeLog: Record<string, string>[] = [];
  isFull = false;
  isUnreadable = false;

  clearWriteLog(): void {
    this.writeLog = [];
  }

  listKeys(substring: string): string[] {
    return [...this.entries.keys()].filter(key => key.includes(substring));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    if (this.isUnreadable) {
      throw new Error('Storage read failed: isUnreadable=true');
    }
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error('Storage write failed: isFull=true');
    }
    this.writeLog.push(entries);
    Object.entries(entries).forEach(([key, value]) => this.entries.set(key, value));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.entries.delete(key));
  }
}
