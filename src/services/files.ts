import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadRequest, FileService } from './dependencies';
import type { TemporaryFiles } from './photos';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

async function importFile(sourceUri: string, path: string): Promise<void> {
  await new File(sourceUri).move(prepareDestination(path), { overwrite: true });
}

async function downloadFile({
  url,
  path,
  token,
  signal,
  onProgress,
}: DownloadRequest): Promise<void> {
  // Android streams into the target, so an interrupted download would leave a partial file there.
  const temporaryUri = new File(Paths.cache, randomUUID()).uri;
  try {
    await File.downloadFileAsync(url, new File(temporaryUri), {
      headers: { Authorization: `Bearer ${token}` },
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
    await importFile(temporaryUri, path);
  } finally {
    deleteIfPresent(new File(temporaryUri));
  }
}

function listFiles(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File)
    .map((file) => `${directoryPath}/${file.name}`);
}

export const deviceFiles: FileService = {
  getUri: (path) => getFile(path).uri,
  hasFile: (path) => getFile(path).exists,
  listFiles,
  importFile,
  copyFile: async (sourcePath, path) =>
    getFile(sourcePath).copy(prepareDestination(path), { overwrite: true }),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  downloadFile,
  createUploadPart(path, mimeType) {
    const { uri, name } = getFile(path);
    // React Native's FormData takes this descriptor where the DOM type declares a Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};

export const deviceTemporaryFiles: TemporaryFiles = {
  getByteCount: async (uri) => new File(uri).size,
  deleteFile: (uri) => deleteIfPresent(new File(uri)),
};
