import type { Assistant } from '../assistant/assistant';
import type { DatabaseConnection } from '../db/openDatabase';

export interface ExportFile {
  fileName: string;
  mimeType: 'text/csv' | 'text/plain';
  /** The file's text in order. Chunks are written as they arrive, so it is never held whole. */
  chunks: AsyncIterable<string>;
}

export interface FileSharing {
  /** Replaces the previous export with this file, as UTF-8, and opens the share sheet. */
  shareFile(file: ExportFile): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export type HapticFeedback = 'selection' | 'lightImpact' | 'mediumImpact' | 'warning';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

export interface Locale {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  decimalSeparator: string;
  groupSeparator: string;
  uses24HourClock: boolean;
}

export interface Clock {
  getCurrentDate(): Date;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  database: DatabaseConnection;
  assistant: Assistant;
  fileSharing: FileSharing;
  clipboard: Clipboard;
  haptics: Haptics;
  locale: Locale;
  clock: Clock;
  /** Returns a random UUID. */
  createId(): string;
}
