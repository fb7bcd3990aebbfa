import type { Language } from '@cuadre/core';
import type { Page } from '@playwright/test';

/** Writes one key of the app's storage. The app must have started once in `page`. */
export async function writeStorageValue(page: Page, key: string, value: string) {
  await page.evaluate(
    (entry) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open('cuadre');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction('values', 'readwrite');
          transaction.objectStore('values').put(entry.value, entry.key);
          transaction.oncomplete = () => resolve(request.result.close());
        };
      }),
    { key, value },
  );
}

/** Reloads the app in `language`. Unlike Settings, this also works before sign-in. */
export async function setLanguage(page: Page, language: Language) {
  await writeStorageValue(page, 'preferences', JSON.stringify({ language }));
  await page.reload();
  await page.getByRole('button').first().waitFor();
}

/** Runs in the page. Single keys, such as the language, stay readable. */
export function failRangeReads() {
  IDBObjectStore.prototype.getAllKeys = () => {
    throw new DOMException('Injected fault', 'UnknownError');
  };
}
