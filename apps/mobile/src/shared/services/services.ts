import type { AxiosAdapter } from 'axios';

import type { BackgroundWork } from './backgroundWork';
import type { Billing } from './billing';
import type { FileStore } from './fileStore';
import type { PhotoLibrary, PhotoPicker, Sharing } from './photos';

export type SecureStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

export type Network = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
};

type SocketListeners = { onMessage(data: string): void; onClose(): void };

/** How the app reaches its server. */
export type ServerConnection = {
  baseUrl: string;
  /** Replaces axios's transport when set. */
  httpAdapter?: AxiosAdapter;
  /** Opens a WebSocket and returns the function that closes it. Closing it calls no listener. */
  openSocket(url: string, listeners: SocketListeners): () => void;
};

/** Everything that differs between a phone and a test. An entry point passes it to `createApp`. */
export type Services = {
  backgroundWork: BackgroundWork;
  billing: Billing;
  fileStore: FileStore;
  network: Network;
  photoLibrary: PhotoLibrary;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  server: ServerConnection;
  sharing: Sharing;
  openSystemSettings(): Promise<void>;
};
