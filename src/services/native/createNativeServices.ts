import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';
import type { DeviceServices } from '../platformServices';
import { attachmentDownloader } from './attachmentDownloader';
import { AttachmentRenderer } from './AttachmentRenderer';
import { biometricSigner } from './biometricSigner';
import { BlurOverlay } from './BlurOverlay';
import { credentialStore } from './credentialStore';
import { DatePicker } from './DatePicker';
import { getDeviceLabel } from './deviceLabel';
import { createNetworkMonitor } from './networkMonitor';
import { notificationPresenter } from './notificationPresenter';
import { createPushGateway } from './pushGateway';
import { Skeleton } from './Skeleton';

/** Call it once, while the entry module loads. */
export function createNativeServices(): DeviceServices {
  return {
    storage: createAsyncStorage('paraphe'),
    credentialStore,
    biometricSigner,
    pushGateway: createPushGateway(),
    notificationPresenter,
    attachmentDownloader,
    networkMonitor: createNetworkMonitor(),
    appVersion: getVersion(),
    getDeviceLabel,
    openSystemSettings: () => Linking.openSettings(),
    AttachmentRenderer,
    DatePicker,
    Skeleton,
    BlurOverlay,
  };
}
