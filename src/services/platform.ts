import type {
  Alert,
  Direction,
  Language,
  PlannedReminder,
} from '@halqa/contract';
import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type Unsubscribe = () => void;
type OperatingSystem = 'ios' | 'android';

export type SecretStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type KeyValueStorage = SecretStorage & {
  getAllKeys(): Promise<readonly string[]>;
};

export type Connectivity = {
  /** A hint that the network changed. Only a response confirms reachability. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type Layout = {
  /** The direction that this run of the app is laid out in. */
  direction: Direction;
  /** Stores the direction and restarts the app, which is what applies it. */
  restartInDirection(direction: Direction): void;
};

export type Device = {
  operatingSystem: OperatingSystem;
  /** "ar" when the phone is set to Arabic, otherwise "en". */
  language: Language;
  /** An IANA name, such as Asia/Amman. */
  timeZone: string;
  appVersion: string;
  /** Makes the system's own dialogs and bars follow the app's theme. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
  hideSplash(): void;
};

export type SharedFile = {
  fileName: string;
  mimeType: string;
  content: Uint8Array;
};

/** Both resolve when the user dismisses the share sheet. */
export type Sharing = {
  shareText(text: {title: string; message: string}): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

/** Plain data, so that it can be stored. Pickers may omit the type and size. */
export type PickedFile = {
  uri: string;
  name: string;
  mimeType?: string;
  byteSize?: number;
};

export type MediaPicker = {
  /** Resolves to an empty array when the user cancels. */
  pickFiles(selection: 'onePhoto' | 'photosAndVideos'): Promise<PickedFile[]>;
  /** A multipart body with the file in its "file" field. */
  createUploadBody(file: PickedFile): Promise<FormData>;
  /** Deletes the copies that picking made, except those of keptFiles. */
  deleteCopies(keptFiles: PickedFile[]): Promise<void>;
};

/** The image fills its parent. */
export type CachedImageProps = {
  url: string;
  resizeMode: 'cover' | 'contain';
  onLoad?: () => void;
  onError?: () => void;
};

export type ImageCache = {
  /** Downloads into a cache that the system may evict. */
  prefetch(urls: string[]): void;
  /**
   * Keeps exactly these images outside that cache. A failed download is
   * skipped, and tried again by the next call.
   */
  setPinnedUrls(urls: string[]): Promise<void>;
};

/** Plays with controls from mount to unmount. */
export type VideoViewProps = {
  url: string;
  style: StyleProp<ViewStyle>;
  onError: () => void;
};

/** A modal picker, open while mounted. Values are wall-clock YYYY-MM-DDTHH:mm. */
export type DateTimePickerProps = {
  mode: 'date' | 'time';
  value: string;
  language: Language;
  isDark: boolean;
  labels: {title: string; confirm: string; cancel: string};
  onConfirm: (value: string) => void;
  onCancel: () => void;
};

export type Links = {
  /** Calls handler for each halqa:// link, and once for one that started the app. */
  onOpen(handler: (url: string) => void): Unsubscribe;
};

export type PushPayload = {type: string; id: string};

export type PushService = {
  /** Prepares the phone to show alerts and starts its background checks. */
  register(
    userId: string,
    token: string,
    platform: OperatingSystem,
    locale: Language,
  ): Promise<void>;
  /** Stops background checks and removes every shown and scheduled alert. */
  unregister(): Promise<void>;
  /** Calls handler when an alert appears while the app is open. */
  onReceive(handler: (payload: PushPayload) => void): Unsubscribe;
  /** Calls handler once for each tap, including one that started the app. */
  onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
  showAlert(alert: Alert): Promise<void>;
  /** Replaces a scheduled reminder that has the same key. */
  scheduleReminder(reminder: PlannedReminder): Promise<void>;
  cancelReminder(key: string): Promise<void>;
  /** The keys of the reminders that have not fired yet. */
  listScheduledKeys(): Promise<string[]>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
};

/** Everything that the app needs from the device. An entry point supplies it. */
export type Platform = {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  connectivity: Connectivity;
  layout: Layout;
  device: Device;
  sharing: Sharing;
  mediaPicker: MediaPicker;
  imageCache: ImageCache;
  links: Links;
  push: PushService;
  CachedImage: ComponentType<CachedImageProps>;
  VideoView: ComponentType<VideoViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
