import { Asset } from 'expo-asset';

import type { PrintingService, SharingService } from '@/services/dependencies';

import { fetchBlob, type BrowserFiles } from './files';

const HTML_TYPE = 'text/html';
const PRINT_FRAME_ID = 'print-frame';

/** Shows the browser's print dialog, which can also save a PDF. The frame stays until the next. */
function openPrintDialog(url: string): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.src = url;
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.addEventListener('load', async () => {
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

/** Sharing prints a label sheet, and downloads any other file. */
export function createBrowserSharing(files: BrowserFiles): SharingService {
  return {
    async shareFile(path) {
      const { name, type } = files.readFile(path);
      if (type === HTML_TYPE) return openPrintDialog(files.getUri(path));
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = name;
      link.click();
    },
  };
}

/** A page cannot write a PDF, so this stores the HTML, which the browser prints to the same pages. */
export function createBrowserPrinting(files: BrowserFiles): PrintingService {
  return {
    printToPdf: ({ html, path }) => files.writeFile(path, new Blob([html], { type: HTML_TYPE })),
    async readBundledAsset(moduleId) {
      const blob = await fetchBlob(Asset.fromModule(moduleId).uri);
      const bytes = new Uint8Array(await blob.arrayBuffer());
      return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
    },
  };
}
