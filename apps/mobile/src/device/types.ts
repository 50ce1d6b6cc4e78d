import type { DownloadedFile, UploadBody } from '@direct-sales/api-client';
import type { Reminder } from '@direct-sales/contract';
import type { CodesInView } from './codes-in-view';

/* What the app asks of the device. Each has a module for the phone and, where a browser differs, a `.web` twin. */

export interface TokenStorage {
  /** The copy outlives the app, so only face unlock may open it. */
  needsUnlock: boolean;
  load(): Promise<string | null>;
  save(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Biometrics {
  /** The phone has a face or fingerprint enrolled. */
  isAvailable(): Promise<boolean>;
  confirm(prompt: string): Promise<boolean>;
}

export interface PickedFile {
  name: string;
  /** For a preview. */
  uri: string;
  /** Known before sending, so that a file over a limit is refused at once. */
  size: number;
  /** For an upload, which streams it from the disk. */
  body: UploadBody;
}

/** A pick gives null when she cancels. */
export interface Files {
  pickDocument(): Promise<PickedFile | null>;
  pickMedia(kind: 'images' | 'videos'): Promise<PickedFile | null>;
  takePhoto(): Promise<PickedFile | null>;
  /** The share sheet on a phone; a download in a browser. */
  share(file: DownloadedFile): Promise<void>;
  print(pdf: DownloadedFile): Promise<void>;
}

/** Offers text or a link to other apps. Where there is no share sheet it is copied, and she should be told so. */
export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'dismissed'>;

export interface ReminderClock {
  /** Schedules these as local notifications, and cancels any others. */
  set(reminders: readonly Reminder[]): void;
}

export interface ScannerProps {
  /** A code that stays in view is reported once. */
  codes: CodesInView;
  onScan: (code: string) => void;
}

export interface HostedPageProps {
  url: string;
  title: string;
  /** What the page posts, by `ReactNativeWebView.postMessage` or to its parent window. JSON text comes parsed. */
  onMessage?: (message: unknown) => void;
}

/** Tells of what another tab of the browser has put in AsyncStorage. Gives the way to stop listening. */
export type OnStoredElsewhere = (listener: (key: string, value: string) => void) => () => void;
