import { createStore, del, entries, set } from 'idb-keyval';

import type { FileService } from '@/services/dependencies';
import type { TemporaryFiles } from '@/services/photos';

export interface BrowserFiles extends FileService {
  readFile(path: string): File;
  writeFile(path: string, blob: Blob): Promise<void>;
}

export async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

export const browserTemporaryFiles: TemporaryFiles = {
  getByteCount: async (uri) => (await fetchBlob(uri)).size,
  deleteFile: (uri) => URL.revokeObjectURL(uri),
};

/** Files in IndexedDB. Their handles load at start, because `getUri` is synchronous. */
export async function loadBrowserFiles(): Promise<BrowserFiles> {
  const store = createStore('platemark.dev.files', 'files');
  const filesByPath = new Map<string, { file: File; uri: string }>();

  function registerFile(path: string, blob: Blob): void {
    const file = new File([blob], path.slice(path.lastIndexOf('/') + 1), { type: blob.type });
    filesByPath.set(path, { file, uri: URL.createObjectURL(file) });
  }

  function readFile(path: string): File {
    const entry = filesByPath.get(path);
    if (!entry) {
      throw new Error(`no file exists at path ${path}`);
    }
    return entry.file;
  }

  async function writeFile(path: string, blob: Blob): Promise<void> {
    await set(path, blob, store);
    registerFile(path, blob);
  }

  for (const [path, blob] of await entries<string, Blob>(store)) registerFile(path, blob);

  return {
    readFile,
    writeFile,
    getUri: (path) => filesByPath.get(path)?.uri ?? 'data:,',
    hasFile: (path) => filesByPath.has(path),
    listFiles: (directory) =>
      [...filesByPath.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),
    importFile: async (sourceUri, path) => writeFile(path, await fetchBlob(sourceUri)),
    copyFile: async (sourcePath, path) => writeFile(path, readFile(sourcePath)),
    async deleteFile(path) {
      await del(path, store);
      filesByPath.delete(path);
    },
    async downloadFile({ url, path, token, signal }) {
      const headers = { Authorization: `Bearer ${token}` };
      await writeFile(path, await fetchBlob(url, { headers, signal }));
    },
    createUploadPart: readFile,
  };
}
