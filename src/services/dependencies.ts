import type { LiveSocket } from '@platemark/core/api/live';
import type { AxiosAdapter } from 'axios';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Billing } from './billing';

/** Everything that the app needs from its host. An entry point supplies the implementations. */
export interface AppDependencies {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** Replaces the platform's HTTP and WebSocket transports. */
  network?: NetworkTransports;
  /** Opens the database `name`, creating it if absent. `name` must be a valid file name. */
  openStorage(name: string): KeyValueStorage;
  secureStore: SecureStore;
  files: FileService;
  photos: PhotoService;
  imagePicker: ImagePickerService;
  connectivity: ConnectivityService;
  appState: AppStateService;
  keepAwake: KeepAwakeService;
  random: RandomService;
  haptics: HapticsService;
  sharing: SharingService;
  printing: PrintingService;
  linking: LinkingService;
  /** Without it, Plan and credits shows the operator's contact instead of prices. */
  billing?: Billing;
  crashReporter?: CrashReporter;
  getLocale(): DeviceLocale;
  components: PlatformComponents;
}

export type Unsubscribe = () => void;

export interface NetworkTransports {
  adapter?: AxiosAdapter;
  createSocket?(url: string): LiveSocket;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Stores all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** The keychain or keystore. A key holds only letters, digits, `.`, `-` and `_`. */
export type SecureStore = Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface DownloadRequest {
  url: string;
  path: string;
  /** Sent as the bearer token. */
  token: string;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. Not called when the response has no known length. */
  onProgress?(fraction: number): void;
}

/**
 * Every `path` is relative to the document directory, whose absolute location changes when iOS
 * updates the app. Store paths, never URIs.
 */
export interface FileService {
  /** The current absolute URI, for display. */
  getUri(path: string): string;
  hasFile(path: string): boolean;
  /** The paths of the files directly inside `directory`; empty if it does not exist. */
  listFiles(directory: string): string[];
  /** Moves a temporary file to `path`, creating parent directories. */
  importFile(sourceUri: string, path: string): Promise<void>;
  copyFile(sourcePath: string, path: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Replaces the file only with a complete 2xx response, and rejects otherwise. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** The value for `FormData.append`. */
  createUploadPart(path: string, mimeType: string): Blob;
}

/** Selects the pixel and byte budget. */
export type PhotoPurpose = 'equipment' | 'nameplate' | 'detail' | 'incident';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PhotoService {
  /**
   * Stores a camera or library image at `path` as an upright JPEG without metadata, within its
   * budget, and deletes the temporary file `sourceUri`.
   */
  storePhoto(sourceUri: string, purpose: PhotoPurpose, path: string): Promise<PixelSize>;
}

/** Each method resolves to a temporary URI, or to null when the user cancels. */
export interface ImagePickerService {
  pickFromLibrary(): Promise<string | null>;
  /** Opens the system camera. Rejects without the camera permission. */
  takePhoto(): Promise<string | null>;
  /** The result of the picker that was open when Android killed the app. It is delivered once. */
  recoverPhoto(): Promise<string | null>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current value soon after subscribing, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface KeepAwakeService {
  /** Keeps the screen on until every activated `tag` is deactivated. */
  activate(tag: string): void;
  deactivate(tag: string): void;
}

export interface RandomService {
  generateUuid(): string;
  generateBytes(byteCount: number): Uint8Array;
}

export type HapticEvent = 'shot' | 'scan' | 'save' | 'warning' | 'failure' | 'selection';

export interface HapticsService {
  playFeedback(event: HapticEvent): void;
}

export interface SharingService {
  /** Opens the share sheet. The recipient sees the last segment of `path` as the file name. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface PrintRequest {
  html: string;
  /** Page size in points. */
  width: number;
  height: number;
  path: string;
}

export interface PrintingService {
  /** Renders `html` into a PDF file at `path`. */
  printToPdf(request: PrintRequest): Promise<void>;
  /** A bundled file, such as a font, as base64 for inlining into the HTML. */
  readBundledAsset(moduleId: number): Promise<string>;
}

export interface LinkingService {
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface CrashReporter {
  /** Never throws. A report that cannot be sent is dropped. */
  reportError(error: unknown): void;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `de-DE`. */
  languageTag: string;
  decimalSeparator: string;
  /** An ISO 3166-1 code such as `US`. */
  regionCode: string | null;
}

/** A calendar: inline on iOS, and a dialog that opens on mount on Android. */
export interface DatePickerProps {
  value: Date;
  onSelect(date: Date): void;
  onDismiss(): void;
}

export interface PlatformComponents {
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that moves its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
