import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import { deviceAppState } from '@/services/appState';
import type {
  AppDependencies,
  ConnectivityService,
  LinkingService,
  SecureStore,
} from '@/services/dependencies';
import { deviceImagePicker } from '@/services/imagePicker';
import { getDeviceLocale } from '@/services/locale';
import { createPhotoService } from '@/services/photos';
import { deviceRandom } from '@/services/random';

import { prepareBarcodeDecoder } from './barcodeDecoder';
import { BrowserDatePicker } from './BrowserDatePicker';
import { ScaledTextInput } from './BrowserFontScaling';
import { browserTemporaryFiles, loadBrowserFiles } from './files';
import { createBrowserPrinting, createBrowserSharing } from './sharing';

/** Lets one static build of the preview talk to any test server. */
const API_URL_OVERRIDE_KEY = 'platemark.dev.apiUrl';

const secureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

const linking: LinkingService = {
  openSettings: async () =>
    window.alert('Change the permission in the site settings of the browser.'),
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
};

/** The device services that work in a browser, and stand-ins for the others. */
export async function createBrowserDependencies(defaultApiUrl: string): Promise<AppDependencies> {
  const [files] = await Promise.all([loadBrowserFiles(), prepareBarcodeDecoder()]);
  return {
    apiUrl: localStorage.getItem(API_URL_OVERRIDE_KEY) ?? defaultApiUrl,
    appVersion: Constants.expoConfig?.version ?? '',
    openStorage: createAsyncStorage,
    secureStore,
    files,
    photos: createPhotoService(files, browserTemporaryFiles),
    imagePicker: deviceImagePicker,
    connectivity,
    appState: deviceAppState,
    keepAwake: { activate: () => undefined, deactivate: () => undefined },
    random: deviceRandom,
    haptics: { playFeedback: () => undefined },
    sharing: createBrowserSharing(files),
    printing: createBrowserPrinting(files),
    linking,
    getLocale: getDeviceLocale,
    components: { DatePicker: BrowserDatePicker, SheetTextInput: ScaledTextInput },
  };
}
