import type { Locale, PushMessage } from '@paraphe/schema';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Auth } from 'firebase/auth';
import type { ComponentType } from 'react';
import type { DimensionValue } from 'react-native';

export type Unsubscribe = () => void;

export type CredentialKey = 'enrolment' | 'session' | 'cacheKey';

/** Secrets that never leave this device. */
export interface CredentialStore {
  getItem(key: CredentialKey): Promise<string | null>;
  setItem(key: CredentialKey, value: string): Promise<void>;
  removeItem(key: CredentialKey): Promise<void>;
}

export type BiometryType = 'faceId' | 'touchId' | 'generic';

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export type BiometricResult =
  | { status: 'signed'; signature: string }
  | { status: 'cancelled' }
  /** The key is gone or the enrolled biometrics changed: a new key must be registered. */
  | { status: 'keyInvalidated' }
  /** Not recognised, locked out or unavailable. The key remains usable. */
  | { status: 'failed' };

export interface BiometricSigner {
  /** Returns null when the device has no usable sensor. */
  getBiometryType(): Promise<BiometryType | null>;
  /** Replaces any existing key and returns the RSA public key as base64 SPKI DER. */
  createKey(): Promise<string>;
  /** Resolves also when there is no key. */
  deleteKey(): Promise<void>;
  /** Prompts once and signs with RSA-SHA256, in base64. Never rejects. */
  signPayload(payload: string, prompt: BiometricPrompt): Promise<BiometricResult>;
}

export interface PushGateway {
  /** Returns the push token, or null when no transport is wired. */
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports notification taps, including one that happened before the first subscription. */
  onOpen(listener: (message: PushMessage) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  message: PushMessage;
  title: string;
  body: string;
  /** The Android channel's name in the user's language. */
  channelName: string;
}

export interface NotificationPresenter {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  presentNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
}

export interface DownloadRequest {
  url: string;
  idToken: string;
  /** The longest time without receiving a byte. */
  timeoutMs: number;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** `base64` is the response body. For an error status it is the error document, or empty. */
interface DownloadResult {
  httpStatus: number;
  base64: string;
}

export interface AttachmentDownloader {
  /** Rejects on a network failure, timeout or abort. No file remains once it settles. */
  downloadAttachment(request: DownloadRequest): Promise<DownloadResult>;
  /** Removes the files of downloads that the end of the process interrupted. */
  removeTemporaryFiles(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type PreviewMimeType = 'application/pdf' | 'image/png' | 'image/jpeg';

export type RendererEvent =
  /** Sent once the file is open, then whenever the most visible page changes. */
  | { type: 'pageChanged'; pageNumber: number; pageCount: number }
  /** The user scrolled or pinched. */
  | { type: 'interacted' }
  /** The file is corrupt or password-protected, or its bytes are not of `mimeType`. */
  | { type: 'failed' };

export interface AttachmentRendererProps {
  base64: string;
  mimeType: PreviewMimeType;
  /** 1 fits the page to the width. Changing it does not reload the file. */
  zoomFactor: number;
  backgroundColor: string;
  accessibilityLabel: string;
  onEvent(event: RendererEvent): void;
}

/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  value: string;
  maximumDate: string;
  locale: Locale;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** A column of placeholder blocks. */
export interface SkeletonProps {
  blocks: readonly { width: DimensionValue; height: number; borderRadius: number }[];
  gap: number;
  color: string;
  highlightColor: string;
}

/** Fills its parent and hides what is underneath. */
export interface BlurOverlayProps {
  color: string;
  isDark: boolean;
}

/** Everything that differs between a phone and a browser. */
export interface DeviceServices {
  storage: AsyncStorage;
  credentialStore: CredentialStore;
  biometricSigner: BiometricSigner;
  pushGateway: PushGateway;
  notificationPresenter: NotificationPresenter;
  attachmentDownloader: AttachmentDownloader;
  networkMonitor: NetworkMonitor;
  appVersion: string;
  getDeviceLabel(): Promise<string>;
  openSystemSettings(): Promise<void>;
  AttachmentRenderer: ComponentType<AttachmentRendererProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Skeleton: ComponentType<SkeletonProps>;
  BlurOverlay: ComponentType<BlurOverlayProps>;
}

export interface Backend {
  /** The address that a function's name is appended to, without a trailing slash. */
  functionsUrl: string;
  auth: Auth;
}

/** What an entry point hands to `App`. */
export interface PlatformServices extends DeviceServices {
  backend: Backend;
}
