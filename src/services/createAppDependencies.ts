import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';

import { parseApiUrl } from './apiUrl';
import { deviceAppState } from './appState';
import { createConnectivityService } from './connectivity';
import { startCrashReporter } from './crashReporter';
import type { AppDependencies, PlatformComponents } from './dependencies';
import { DeviceDatePicker } from './DeviceDatePicker';
import { deviceFiles, deviceTemporaryFiles } from './files';
import { deviceHaptics } from './haptics';
import { deviceImagePicker } from './imagePicker';
import { deviceKeepAwake } from './keepAwake';
import { getDeviceLocale } from './locale';
import { createPhotoService } from './photos';
import { devicePrinting } from './printing';
import { deviceRandom } from './random';

/** The services of a phone. `apiUrl` defaults to the address that the app was built with. */
export function createAppDependencies(
  apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl),
): AppDependencies {
  const appVersion = Constants.expoConfig?.version ?? '';
  const sentryDsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn;
  return {
    apiUrl,
    appVersion,
    crashReporter: sentryDsn ? startCrashReporter(sentryDsn, appVersion) : undefined,
    openStorage: createAsyncStorage,
    secureStore: {
      getItem: SecureStore.getItemAsync,
      // iOS may launch the app while the phone is locked, and it must still find its session.
      setItem: (key, value) =>
        SecureStore.setItemAsync(key, value, {
          keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        }),
      removeItem: SecureStore.deleteItemAsync,
    },
    files: deviceFiles,
    photos: createPhotoService(deviceFiles, deviceTemporaryFiles),
    imagePicker: deviceImagePicker,
    connectivity: createConnectivityService(apiUrl, deviceAppState),
    appState: deviceAppState,
    keepAwake: deviceKeepAwake,
    random: deviceRandom,
    haptics: deviceHaptics,
    sharing: { shareFile: (path, mimeType) => shareAsync(deviceFiles.getUri(path), { mimeType }) },
    printing: devicePrinting,
    linking: { openSettings: () => Linking.openSettings(), openUrl: (url) => Linking.openURL(url) },
    getLocale: getDeviceLocale,
    components: {
      DatePicker: DeviceDatePicker,
      // The library types its ref as Gesture Handler's wrapper; at run time it is the TextInput.
      SheetTextInput: BottomSheetTextInput as PlatformComponents['SheetTextInput'],
    },
  };
}
