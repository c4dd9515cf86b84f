import { Asset } from 'expo-asset';

import type { PrintingService, SharingService } from '@/services/dependencies';

import { fetchBlob, type BrowserFiles } from './files';

const HTML_TYPE = 'text/html';

/** Sharing downloads the file. */
export function createBrowserSharing(files: BrowserFiles): SharingService {
  return {
    async shareFile(path) {
      const { name, type } = files.readFile(path);
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = type === HTML_TYPE ? `${name}.html` : name;
      link.click();
    },
  };
}

/** A page cannot write a PDF, so this stores the HTML, which the browser prints to the same pages. */
export function createBrowserPrinting(files: BrowserFiles): PrintingService {
  return {
    printToPdf({ html, width, height, path }) {
      const pageStyle = `<style>@page { size: ${width}pt ${height}pt }</style>`;
      return files.writeFile(path, new Blob([html, pageStyle], { type: HTML_TYPE }));
    },
    async readBundledAsset(moduleId) {
      const blob = await fetchBlob(Asset.fromModule(moduleId).uri);
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
