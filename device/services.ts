// What the app needs from the device. Each entry point builds one `Services` and hands it in.
import type { Task } from '../inventory/task';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
}

export interface SettingsStore {
  get(key: string): string | undefined;
  /** `undefined` removes the key. */
  set(key: string, value: string | undefined): void;
}

/** Paths are relative to the app's private folder. A write to a full disk throws `NoSpaceError`. */
export interface FileStore {
  /** An address that images, the archive and the share sheet can read. Never store it. */
  uri(path: string): string;
  /** Moves a temporary file in, and removes it if that fails. Every write makes its folders. */
  adopt(temporaryUri: string, path: string): Promise<void>;
  move(from: string, to: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Null if there is no such file. The bytes do not pass through JavaScript on a phone. */
  fingerprint(path: string): Promise<{ size: number; md5: string } | null>;
  /** Removes a file or a folder, if it is there. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number | null>;
}

/** The short-lived files that the pickers, the camera and the image scaler make. */
export interface TemporaryFiles {
  size(uri: string): Promise<number>;
  bytes(uri: string): Promise<Uint8Array>;
  /** Fewer than `count` if the file is shorter. */
  lastBytes(uri: string, count: number): Promise<Uint8Array>;
  /** Whether the disk is too full for another photo. */
  isDiskFull(): Promise<boolean>;
  /** Never fails. */
  remove(uri: string): Promise<void>;
}

export interface ImageScaler {
  /**
   * Makes a temporary upright JPEG without metadata, no longer than `maxEdge` and never enlarged.
   * Throws `UnreadableImageError` or `NoSpaceError`.
   */
  scale(uri: string, maxEdge: number): Promise<{ uri: string; width: number; height: number }>;
}

/** `folders`, `folder` and `path` are `FileStore` paths. A cancelled task throws `CancelledError`. */
export interface Archive {
  /** Packs the contents of the folders side by side. Each must exist. */
  zip(folders: readonly string[], path: string, task: Task): Promise<void>;
  /** The files in an archive, with their unpacked sizes. Throws if it is not a zip. */
  entries(sourceUri: string): Promise<{ path: string; size: number }[]>;
  unzip(sourceUri: string, folder: string, task: Task, only?: string[]): Promise<void>;
}

export interface PickedFile {
  name: string;
  size: number;
  uri: string;
  bytes(): Promise<Uint8Array>;
  /** Removes the picker's temporary copy. */
  release(): Promise<void>;
}

export interface Pickers {
  /** Temporary addresses in the order chosen; empty if cancelled. */
  photos(): Promise<string[]>;
  /** What was chosen while Android had the app killed behind the picker. Answers once. */
  interruptedPhotos(): Promise<string[]>;
  /** Removes the temporary original that the picker or the camera made. */
  releasePhoto(uri: string): Promise<void>;
  file(): Promise<PickedFile | null>;
}

export interface Sharing {
  text(message: string): Promise<void>;
  file(path: string, kind: 'csv' | 'zip'): Promise<void>;
}

export interface Services {
  version: string;
  openDatabase(): Promise<SqlDatabase>;
  settings: SettingsStore;
  files: FileStore;
  images: ImageScaler;
  archive: Archive;
  pickers: Pickers;
  sharing: Sharing;
  camera: { requestAccess(): Promise<boolean>; hasAccess(): Promise<boolean> };
  /** Never throws. */
  haptic(kind: 'select' | 'success' | 'warning'): void;
  openLink(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Makes the keyboard, system sheets and window background follow the app's theme. */
  applyTheme(scheme: 'light' | 'dark' | 'system', background: string): void;
  newId(): string;
  now(): Date;
}
