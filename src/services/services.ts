import type { Biometrics } from './lock/biometrics';
import type { PaperSize } from '@/domain/records/profile';
import type { SqlDriver } from '@/storage/driver';
import type { ComponentType } from 'react';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getNow(): number;
}

export interface Cryptography {
  createId(): string;
  /** Returns the SHA-256 hash in lower-case hexadecimal. */
  hashBytes(bytes: Uint8Array): Promise<string>;
}

export interface DatabaseFile {
  /** Rejects with a DatabaseKeyError when an existing database cannot be decrypted. */
  openConnection(): Promise<SqlDriver>;
  /** Copies the open database, replacing any earlier copy. */
  createBackup(): Promise<void>;
  /** Closes the connection, and deletes the database, its backup and the encryption keys. */
  deleteDatabase(): Promise<void>;
}

/** File contents by file id, encrypted at rest. */
export interface FileStore {
  writeFile(fileId: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when the file is not on this phone. */
  readFile(fileId: string): Promise<Uint8Array | null>;
  deleteFile(fileId: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface PrintJob {
  html: string;
  paperSize: PaperSize;
  /** The same margins as the HTML's `@page` rule, which iOS ignores. */
  marginsPt: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  renderPdf(job: PrintJob): Promise<Uint8Array>;
}

export type FontSubset =
  'latin' | 'latin-ext' | 'vietnamese' | 'greek' | 'cyrillic' | 'cyrillic-ext';
export type FontWeight = 400 | 600;

/** The subsets of Inter that printed pages inline. */
export interface PrintFonts {
  /** Returns the WOFF2 file in base64. */
  loadFont(subset: FontSubset, weight: FontWeight): Promise<string>;
}

export interface FileContent {
  bytes: Uint8Array;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes. The platforms do not report whether the user cancelled. */
  shareFile(file: FileContent & { fileName: string }): Promise<void>;
}

export interface ImageOptions {
  /** A larger image is scaled down until its longer side has this length. */
  maxDimensionPx: number;
}

/**
 * Photos and large images are encoded as JPEG; others as PNG, which keeps their transparency. A file
 * that is not an image or exceeds MAX_FILE_BYTES is refused with a RuleError.
 */
export interface ImageService {
  /** Opens the photo library. Resolves to null when the user cancels. */
  pickImage(options: ImageOptions): Promise<FileContent | null>;
  /** Encodes the temporary file that the camera wrote, then deletes it. */
  importPhoto(uri: string, options: ImageOptions): Promise<FileContent>;
}

/** The system's list of recent apps, which shows a snapshot of each app's last screen. */
export interface AppSwitcher {
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}

export interface HtmlViewProps {
  html: string;
  /** The width in the viewport tag of `html`, in CSS pixels. It is scaled to fit the view. */
  contentWidth: number;
  /** Whether the content scrolls and zooms. */
  isInteractive: boolean;
  accessibilityLabel: string;
}

export interface IdentityProvider {
  /** Lets the user choose an account. Resolves to its ID token, or null when they cancel. */
  requestIdToken(): Promise<string | null>;
}

export interface NetworkMonitor {
  /** Calls `listener` whenever the phone regains a connection. Returns a function that stops it. */
  subscribeToReconnect(listener: () => void): () => void;
}

export interface Backend {
  serverUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
  identityProvider: IdentityProvider;
  networkMonitor: NetworkMonitor;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  /** Absent in a build without a server URL or a Google client id. */
  backend?: Backend;
  clock: Clock;
  cryptography: Cryptography;
  databaseFile: DatabaseFile;
  fileStore: FileStore;
  /** A backup must not carry its entries to another phone. */
  secretStore: SecretStore;
  printer: Printer;
  printFonts: PrintFonts;
  shareSheet: ShareSheet;
  images: ImageService;
  biometrics: Biometrics;
  appSwitcher: AppSwitcher;
  /** Shows static HTML, filling its parent. */
  HtmlView: ComponentType<HtmlViewProps>;
}
