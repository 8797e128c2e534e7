import type { Page } from '@playwright/test';

/** A transaction completes only after the earlier ones on the same stores. */
export async function waitForStorageWrites(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const [{ name }] = await indexedDB.databases();
    const request = indexedDB.open(name!);
    await new Promise(resolve => request.addEventListener('success', resolve));
    // The app can have one write in progress and one queued behind it.
    for (let writeIndex = 0; writeIndex < 2; writeIndex++) {
      const transaction = request.result.transaction([...request.result.objectStoreNames]);
      transaction.objectStore(transaction.objectStoreNames[0]).count();
      await new Promise(resolve => transaction.addEventListener('complete', resolve));
    }
  });
}

/** Makes every later write fail, as on a phone whose storage is full. */
export async function failStorageWrites(page: Page): Promise<void> {
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
}

/** Makes every read fail, from the next launch. */
export async function failStorageReads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Storage is unreadable', 'NotReadableError');
    };
  });
}
