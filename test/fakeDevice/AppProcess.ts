import type { KeyValueStorage } from '../../src/platform/storage';

/** One run of the app. After a kill, its writes never reach storage and never settle. */
export class AppProcess {
  isAlive = true;
  private remainingWriteCount = Infinity;

  kill(): void {
    this.isAlive = false;
  }

  /** Lets `writeCount` more writes or removals complete, and kills the process at the next one. */
  killAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  wrapStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getAllKeys: () => storage.getAllKeys(),
      getMany: keys => storage.getMany(keys),
      setMany: entries => this.runWrite(() => storage.setMany(entries)),
      removeMany: keys => this.runWrite(() => storage.removeMany(keys)),
    };
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    if (this.remainingWriteCount === 0) {
      this.kill();
    }
    this.remainingWriteCount -= 1;
    return this.isAlive ? write() : new Promise(() => {});
  }
}
