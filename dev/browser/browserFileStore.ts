import { createStore, entries } from 'idb-keyval';

import type { FileStore } from '@/shared/services';

import { createMemoryFileStore } from '../standIns/memoryFileStore';

/** A browser has no synchronous file API, so files live in memory and each change is copied to IndexedDB. */
export async function loadBrowserFileStore(): Promise<FileStore> {
  const database = createStore('scribloop', 'files');
  const files = new Map(await entries<string, Uint8Array>(database));
  const objectUrls = new Map<string, string>();

  const fileStore = createMemoryFileStore(files, path => {
    const content = files.get(path);
    void database('readwrite', store => {
      if (content === undefined) store.delete(path);
      else store.put(content, path);
      // A reload aborts a transaction that is still waiting to commit by itself.
      store.transaction.commit();
    });
    objectUrls.delete(path);
  });

  function getUri(path: string): string {
    const content = files.get(path) ?? new Uint8Array();
    const uri = objectUrls.get(path) ?? URL.createObjectURL(new Blob([content.slice()], { type: 'image/png' }));
    objectUrls.set(path, uri);
    return uri;
  }

  return { ...fileStore, getUri };
}
