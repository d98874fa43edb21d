import type { SignInRequest } from '@keelson/core/api/auth';
import { createContext, use, type ComponentType } from 'react';

/** Holds the serialized session, which includes the bearer token. */
export type SessionStorage = {
  readSession: () => Promise<string | null>;
  writeSession: (serializedSession: string) => Promise<void>;
  eraseSession: () => Promise<void>;
};

export type IdentityCredential = Omit<SignInRequest, 'nonce'>;

/** Opens the provider's prompt. Resolves to null when the user cancels. */
export type CredentialRequest = (nonce: string) => Promise<IdentityCredential | null>;

export type SignInButtonProps = { onSignIn: (requestCredential: CredentialRequest) => void };

/** `denied` means that only the system settings can grant it. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';
export type PushDevice = { platform: 'ios' | 'android'; token: string };
export type PushListener = (data: Record<string, unknown>) => void;

export type PushService = {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to the APNs or FCM token. Rejects when the device cannot register. */
  getDevice: () => Promise<PushDevice>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscriber. */
  addTapListener: (listener: PushListener) => () => void;
  /** Reports notifications that arrive in the foreground. Returns the unsubscriber. */
  addReceiveListener: (listener: PushListener) => () => void;
};

export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<ArrayBuffer> };
export type SharedFile = { name: string; mimeType: string; content: string };

export type FileService = {
  /** Resolves to null when the user cancels. */
  pickCsvFile: () => Promise<PickedFile | null>;
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  /** Deletes the app's copies of picked and shared files. */
  eraseCachedFiles: () => Promise<void>;
};

/** Everything that an entry point supplies to the app. */
export type AppServices = {
  apiUrl: string;
  sessionStorage: SessionStorage;
  SignInButton: ComponentType<SignInButtonProps>;
  push: PushService;
  files: FileService;
};

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices() was called outside ServicesContext.');
  return services;
}
