import {
  createStore,
  del as deleteStoredValue,
  entries as readStoredEntries,
  set as writeStoredValue,
} from 'idb-keyval';

import { createMemoryFiles, type MemoryFiles } from '@dev/fakes/memoryFiles';

export function toBlob(bytes: Uint8Array, type?: string): Blob {
  return new Blob([new Uint8Array(bytes)], { type });
}

/** Returns in-memory files whose covers are saved to IndexedDB and displayed through object URLs. */
export async function createBrowserFiles(): Promise<MemoryFiles> {
  const coverStore = createStore('covers', 'covers');
  const objectUrls = new WeakMap<Uint8Array, string>();

  const files = createMemoryFiles(async (uri, bytes) => {
    if (!uri.startsWith(files.coversDirectoryUri)) return;
    await (bytes ? writeStoredValue(uri, bytes, coverStore) : deleteStoredValue(uri, coverStore));
  });
  for (const [uri, bytes] of await readStoredEntries<string, Uint8Array>(coverStore))
    files.contents.set(uri, bytes);

  return {
    ...files,
    getDisplayUri(uri) {
      const bytes = files.contents.get(uri);
      if (bytes === undefined) return 'data:,';
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(toBlob(bytes));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}
