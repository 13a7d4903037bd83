/** Puts a simulated disk's `dump` where the open app keeps its files. It reads them at its next start. */
export const storeFiles = (page, dump) =>
  page.evaluate(async (files) => {
    const opening = indexedDB.open('ladewell');
    await new Promise((opened) => (opening.onsuccess = opened));
    const transaction = opening.result.transaction('files', 'readwrite');
    for (const [path, content] of Object.entries(files)) {
      const bytes = content.base64 && Uint8Array.from(atob(content.base64), (c) => c.charCodeAt(0));
      transaction.objectStore('files').put(bytes ? new Blob([bytes]) : content, path);
    }
    await new Promise((stored) => (transaction.oncomplete = stored));
  }, dump);
