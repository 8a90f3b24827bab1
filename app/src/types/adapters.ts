import type { Clock, Coordinates, DevicePlatform, NotificationTarget } from '@orada/domain';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';

import type { AgencyContact } from './configuration';

export type Unsubscribe = () => void;

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface DeviceClock extends Clock {
  /** Milliseconds from an arbitrary origin. Ignores clock changes, but stops during sleep. */
  getMonotonicTime(): number;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface NetworkStatus {
  isOnline(): boolean;
  /** Also calls `listener` with true when an existing connection becomes reachable. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface CryptoProvider {
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the lower-case hexadecimal digest. */
  calculateSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';

export interface PositionFix extends Coordinates {
  /** As the platform reports it: null, zero and negative values mean unknown. */
  accuracyM: number | null;
  /** Integer epoch milliseconds on the provider's clock. */
  fixTime: number;
  isMocked: boolean;
}

export interface LocationProvider {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  /** Has no timeout: neither callback may ever be called. The first fix may be a cached one. */
  watchPosition(onFix: (fix: PositionFix) => void, onError: (error: Error) => void): Unsubscribe;
}

export interface PickedPhoto {
  /** A temporary file in any image format. */
  uri: string;
  /** The EXIF capture time of a library photo, if it has one. */
  takenAt: number | null;
}

export interface PhotoPicker {
  /** Resolves to whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves to null if the user cancels. */
  takePhoto(): Promise<PickedPhoto | null>;
  /** Resolves to at most `maxCount` photos, and to none if the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Resolves, once, to the result that arrived after Android destroyed the activity. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}

export interface ImageCompressor {
  /**
   * Resolves to the URI of a temporary upright JPEG without EXIF. Its long edge is at most
   * `maxEdgePx`, and it is never upscaled. Rejects if the image is unreadable.
   */
  compressImage(uri: string, options: { maxEdgePx: number; quality: number }): Promise<string>;
}

/**
 * Files in the document directory. Every `path` is relative to it, because its absolute location
 * can change in an app update.
 */
export interface DocumentFiles {
  /** Moves a temporary file to `path`. Rejects if the disk is full or the file is empty. */
  importFile(temporaryUri: string, path: string): Promise<void>;
  /** Resolves to a URI for display, or to null if the file is missing. Never persist the URI. */
  getUri(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Resolves to the paths of all files under `directoryPath`, at any depth. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Deletes a file or a directory. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
}

/** Files in the cache directory, addressed by URI. */
export interface TemporaryFiles {
  /** Downloads `url` and resolves to the URI of the file. */
  downloadFile(url: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** A missing file is not an error. */
  deleteFile(uri: string): Promise<void>;
}

export interface PickedDocument {
  /** A temporary file. */
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentPicker {
  /** Lets the user pick a .csv or .xlsx file. Resolves to null if the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

/** Each method writes a temporary file, opens the share sheet and then deletes the file. */
export interface FileSharer {
  shareCsv(fileName: string, content: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget | null;
}

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export interface NotificationCenter {
  platform: DevicePlatform;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  displayNotification(notification: LocalNotification): Promise<void>;
  /** `triggerAt` must be in the future. */
  scheduleNotification(notification: LocalNotification, triggerAt: number): Promise<void>;
  cancelScheduledNotifications(): Promise<void>;
  /** Delivers each press once, including a press that launched the app before the subscription. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
}

/** A map that fills its parent. The caller draws the pin over its centre. */
export interface MapViewProps {
  center: Coordinates;
  /** The radius of a circle drawn around `center`. */
  radiusM: number;
  /** The zoom level fits a circle of this radius. Defaults to `radiusM`. */
  viewRadiusM?: number;
  /** Enables pan and zoom. Called with the new centre when a gesture ends. */
  onCenterChange?: (center: Coordinates) => void;
}

/** A modal picker that is open while it is mounted. Values are in Türkiye time. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minDate?: string;
  maxDate?: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that differs between the phone, the browser preview and tests. */
export interface Adapters {
  agencyContact: AgencyContact;
  firebase: FirebaseClients;
  clock: DeviceClock;
  storage: KeyValueStorage;
  network: NetworkStatus;
  lifecycle: AppLifecycle;
  crypto: CryptoProvider;
  location: LocationProvider;
  photoPicker: PhotoPicker;
  imageCompressor: ImageCompressor;
  documentFiles: DocumentFiles;
  temporaryFiles: TemporaryFiles;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  notificationCenter: NotificationCenter;
  crashReporter: CrashReporter;
  systemSettings: SystemSettings;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
