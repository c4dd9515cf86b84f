import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintingService } from './dependencies';
import { deviceFiles } from './files';

export const devicePrinting: PrintingService = {
  async printToPdf({ html, width, height, path }) {
    const margins = { top: 0, right: 0, bottom: 0, left: 0 };
    // Without `textZoom`, Android's web view applies the system font size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    await deviceFiles.importFile(uri, path);
  },
  async readBundledAsset(moduleId) {
    const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
    if (!localUri) {
      throw new Error(`bundled asset ${name} has no localUri after downloadAsync`);
    }
    return new File(localUri).base64();
  },
};
