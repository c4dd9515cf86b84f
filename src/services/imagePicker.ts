import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePickerService } from './dependencies';

// The photo service compresses the result, so the picker must not.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function getPickedUri(result: ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const deviceImagePicker: ImagePickerService = {
  pickFromLibrary: async () => getPickedUri(await launchImageLibraryAsync(PICKER_OPTIONS)),
  async takePhoto() {
    await requestCameraPermissionsAsync();
    return getPickedUri(await launchCameraAsync(PICKER_OPTIONS));
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPickedUri(result) : null;
  },
};
