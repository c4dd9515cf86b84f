import { randomBytes, randomUUID } from 'node:crypto';
import { dirname } from 'node:path';
import { createStore } from 'zustand/vanilla';

import type {
  AppDependencies,
  FileService,
  HapticEvent,
  KeyValueStorage,
  PrintRequest,
} from '@/services/dependencies';

export type FakeDependencies = ReturnType<typeof createFakeDependencies>;

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}

/** A file's content is the URI that it was imported or downloaded from. */
export function createMemoryFiles(): FileService {
  const contents = new Map<string, string>();

  function readFile(path: string) {
    const content = contents.get(path);
    if (content === undefined) throw new Error(`no file exists at path ${path}`);
    return content;
  }

  return {
    getUri: (path) => `file:///documents/${path}`,
    hasFile: (path) => contents.has(path),
    listFiles: (directory) => [...contents.keys()].filter((path) => dirname(path) === directory),
    importFile: async (sourceUri, path) => void contents.set(path, sourceUri),
    copyFile: async (sourcePath, path) => void contents.set(path, readFile(sourcePath)),
    deleteFile: async (path) => void contents.delete(path),
    downloadFile: async ({ url, path }) => void contents.set(path, url),
    createUploadPart: (path, type) => new Blob([readFile(path)], { type }),
  };
}

/** In-memory device services. `device` records their effects and simulates system events. */
export function createFakeDependencies(overrides: Partial<AppDependencies> = {}) {
  const storages = new Map<string, KeyValueStorage>();
  const files = overrides.files ?? createMemoryFiles();
  const connectivity = createStore(() => true);
  const foreground = createStore(() => true);
  const device = {
    setIsOnline: (isOnline: boolean) => connectivity.setState(isOnline),
    setIsForeground: (isForeground: boolean) => foreground.setState(isForeground),
    keepAwakeTags: new Set<string>(),
    hapticEvents: [] as HapticEvent[],
    sharedFiles: [] as { path: string; mimeType: string }[],
    printRequests: [] as PrintRequest[],
    openedUrls: [] as string[],
  };

  const dependencies: AppDependencies = {
    apiUrl: 'https://api.example.test',
    appVersion: '1.2.3',
    openStorage(name) {
      if (!storages.has(name)) storages.set(name, createMemoryStorage());
      return storages.get(name)!;
    },
    secureStore: createMemoryStorage(),
    files,
    photos: {
      async storePhoto(sourceUri, _purpose, path) {
        await files.importFile(sourceUri, path);
        return { width: 1600, height: 1200 };
      },
    },
    imagePicker: {
      pickFromLibrary: async () => 'file:///cache/library.heic',
      takePhoto: async () => 'file:///cache/camera.jpg',
      recoverPhoto: async () => null,
    },
    connectivity: {
      subscribe(listener) {
        listener(connectivity.getState());
        return connectivity.subscribe(listener);
      },
    },
    appState: { subscribe: foreground.subscribe },
    keepAwake: {
      activate: (tag) => device.keepAwakeTags.add(tag),
      deactivate: (tag) => device.keepAwakeTags.delete(tag),
    },
    random: {
      generateUuid: randomUUID,
      generateBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    },
    haptics: { playFeedback: (event) => device.hapticEvents.push(event) },
    sharing: {
      shareFile: async (path, mimeType) => void device.sharedFiles.push({ path, mimeType }),
    },
    printing: {
      async printToPdf(request) {
        device.printRequests.push(request);
        await files.importFile('file:///cache/print.pdf', request.path);
      },
      readBundledAsset: async () => 'Zm9udA==',
    },
    linking: {
      openSettings: async () => void device.openedUrls.push('app-settings:'),
      openUrl: async (url) => void device.openedUrls.push(url),
    },
    getLocale: () => ({ languageTag: 'en-GB', decimalSeparator: '.', regionCode: 'GB' }),
    // renderApp supplies these, so that logic tests do not load React Native.
    components: { DatePicker: () => null, SheetTextInput: () => null },
    ...overrides,
  };
  return { ...dependencies, device };
}
