import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { LocationGateway } from './location';
import type { MapSurfaceProps } from './map';
import type { PushBackend, PushGateway, SystemNotifier } from './push';

export type Unsubscribe = () => void;

/** Encrypted storage for one value, readable by background tasks while the device is locked. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Each listener is called with the current state, and then on every change. */
export interface DeviceMonitor {
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

export interface DateTimeInputProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  timeZone: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}

/** A JPEG file on this device. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** A photo on the server, which requires the bearer token in `headers`. */
export interface RemotePhoto {
  uri: string;
  headers: Record<string, string>;
}

export type PhotoOrigin = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; photos: LocalPhoto[] }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

export interface PhotoGateway {
  /** Picks up to `maxCount` photos and converts them to JPEG of at most 2,048 px. */
  pick(origin: PhotoOrigin, maxCount: number): Promise<PhotoPickResult>;
  /** Returns, once, the photos of a pick during which Android ended the app. */
  recoverPhotos(maxCount: number): Promise<LocalPhoto[]>;
  /** Stores a copy of the file at `uri` that survives a restart, and returns the copy's URI. */
  saveCopy(name: string, uri: string): Promise<string>;
  /** Maps each copy's name to its URI, which can differ between launches. */
  listCopies(): Promise<Map<string, string>>;
  deleteCopy(name: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
  share(photo: RemotePhoto): Promise<void>;
}

export interface PdfDocument {
  fileName: string;
  /** Its `@page` rule must agree with `page`. */
  html: string;
  page: { widthPt: number; heightPt: number; marginPt: number };
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface AppDependencies {
  apiUrl: string;
  appVersion: string;
  httpAdapter: AxiosAdapter;
  openSocket: (url: string, handlers: SocketHandlers) => Socket;
  device: DeviceMonitor;
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  photos: PhotoGateway;
  location: LocationGateway;
  createPushGateway: (backend: PushBackend) => PushGateway;
  notifier: SystemNotifier;
  /** Prints the document to a file, and opens the share sheet. */
  sharePdf: (document: PdfDocument) => Promise<void>;
  /** Deletes the files that were picked, downloaded or exported. */
  clearFileCache: () => Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  MapSurface: ComponentType<MapSurfaceProps>;
}
