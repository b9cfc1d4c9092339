import { connectAuthEmulator } from 'firebase/auth';
import type { ReactElement } from 'react';
import App from '../../App';
import { createBackend } from '../../src/services/backend';
import type { PlatformServices } from '../../src/services/platformServices';
import { device } from './device/device';
import { pageSettings } from './pageSettings';
import { connectAppState } from './standIns/appState';
import { attachmentDownloader } from './standIns/attachmentDownloader';
import { disableBackHandler } from './standIns/backHandler';
import { biometricSigner } from './standIns/biometricSigner';
import { BlockSkeleton } from './standIns/BlockSkeleton';
import { CssBlurOverlay } from './standIns/CssBlurOverlay';
import { DateInputPicker } from './standIns/DateInputPicker';
import { IframeRenderer } from './standIns/IframeRenderer';
import { blockRequestsWhileOffline, networkMonitor } from './standIns/network';
import { notificationPresenter, openSystemSettings } from './standIns/notificationPresenter';
import { pushGateway } from './standIns/pushGateway';
import { NotificationBanner } from './system/NotificationBanner';

const backend = createBackend({ ...pageSettings, apiKey: 'emulator' });
connectAuthEmulator(backend.auth, pageSettings.authUrl, { disableWarnings: true });
connectAppState();
disableBackHandler();
blockRequestsWhileOffline();

const services: PlatformServices = {
  backend,
  storage: device.storage,
  credentialStore: device.credentialStore,
  biometricSigner,
  pushGateway,
  notificationPresenter,
  attachmentDownloader,
  networkMonitor,
  appVersion: pageSettings.appVersion,
  getDeviceLabel: async () => `Browser phone ${device.phoneId}`,
  openSystemSettings,
  AttachmentRenderer: IframeRenderer,
  DatePicker: DateInputPicker,
  Skeleton: BlockSkeleton,
  BlurOverlay: CssBlurOverlay,
};

/** The browser's counterpart of index.js: the app with stand-ins for the native adapters. */
export function BrowserApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <NotificationBanner />
    </>
  );
}
