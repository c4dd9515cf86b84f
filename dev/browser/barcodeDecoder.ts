import { Asset } from 'expo-asset';
import decoderModule from 'zxing-wasm/reader/zxing_reader.wasm';

/** Has the camera's barcode decoder load from the bundler instead of its default CDN. */
export async function prepareBarcodeDecoder(): Promise<void> {
  const { BarcodeDetector, prepareZXingModule } = await import('barcode-detector/ponyfill');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderModule).uri } });
  Object.assign(globalThis, { BarcodeDetector });
}
