import * as v from 'valibot';

import type { KeyValueStorage } from '../../platform/storage';

/** Starts every key. A release that changes a stored shape raises it and migrates the records. */
const FORMAT_VERSION = 'v1';

export type StoredTexts = Record<string, string | null | undefined>;

/** Returns null for a record that is missing or unreadable. */
export function parseRecord<T>(schema: v.GenericSchema<T>, text: StoredTexts[string]): T | null {
  try {
    const value: unknown = JSON.parse(text ?? 'null');
    return v.is(schema, value) ? value : null;
  } catch {
    return null;
  }
}

/** JSON records under one key prefix. Operations run in the order of their calls. */
export class RecordStorage {
  private readonly prefix: string;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    scope: string,
  ) {
    this.prefix = `${FORMAT_VERSION}/${scope}/`;
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const allKeys = await this.enqueueOperation(() => this.storage.getAllKeys());
    return allKeys
      .filter(key => key.startsWith(this.prefix + keyPrefix))
      .map(key => key.slice(this.prefix.length));
  }

  async readTexts(keys: string[]): Promise<StoredTexts> {
    const storageKeys = keys.map(key => this.prefix + key);
    const texts = await this.enqueueOperation(() => this.storage.getMany(storageKeys));
    return Object.fromEntries(keys.map(key => [key, texts[this.prefix + key]]));
  }

  /** Writes all of `records` or none of them. */
  async writeRecords(records: Record<string, unknown>): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const entries = Object.entries(records).map(([key, value]) => [
      this.prefix + key,
      JSON.stringify(value),
    ]);
    await this.enqueueOperation(() => this.storage.setMany(Object.fromEntries(entries)));
  }

  async removeRecords(keys: string[]): Promise<void> {
    if (!this.isClosed) {
      await this.removeKeys(keys);
    }
  }

  /** Also works after `close`. */
  async removeAllRecords(): Promise<void> {
    await this.removeKeys(await this.listKeys(''));
  }

  /** Ignores later writes and removals, so that a response after the session changes nothing. */
  close(): void {
    this.isClosed = true;
  }

  private async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      const storageKeys = keys.map(key => this.prefix + key);
      await this.enqueueOperation(() => this.storage.removeMany(storageKeys));
    }
  }

  private enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
