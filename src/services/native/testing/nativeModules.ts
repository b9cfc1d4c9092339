// Import this module before an adapter: the libraries' own JavaScript then runs over these mocks.
import { NativeModules } from 'react-native';

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const nativeModules = {
  NotifeeApiModule: {
    ...createEmitterMethods(),
    ANDROID_API_LEVEL: 36,
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: -1 }),
    requestPermission: jest.fn().mockResolvedValue({}),
    isChannelBlocked: jest.fn().mockResolvedValue(false),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    cancelDisplayedNotifications: jest.fn().mockResolvedValue(undefined),
  },
  ReactNativeBiometrics: {
    isSensorAvailable: jest.fn().mockResolvedValue({ available: true, biometryType: 'FaceID' }),
    biometricKeysExist: jest.fn().mockResolvedValue({ keysExist: true }),
    createKeys: jest.fn(),
    deleteKeys: jest.fn().mockResolvedValue({ keysDeleted: false }),
    createSignature: jest.fn(),
  },
  ReactNativeFs: {
    getConstants: () => ({ TemporaryDirectoryPath: '/app/tmp' }),
    onDownloadProgress: jest.fn().mockReturnValue({ remove: jest.fn() }),
    onDownloadResumable: jest.fn().mockReturnValue({ remove: jest.fn() }),
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    exists: jest.fn(),
    readDir: jest.fn().mockResolvedValue([]),
    readFile: jest.fn(),
    unlink: jest.fn(),
  },
  RNAsyncStorage: {
    getKeys: jest.fn().mockResolvedValue([]),
    getValues: jest.fn().mockResolvedValue([]),
    setValues: jest.fn().mockResolvedValue([]),
    removeValues: jest.fn().mockResolvedValue(undefined),
    clearStorage: jest.fn().mockResolvedValue(undefined),
  },
  RNCNetInfo: {
    ...createEmitterMethods(),
    configure: jest.fn(),
    getCurrentState: jest.fn().mockResolvedValue({ type: 'wifi', isConnected: true }),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDeviceInfo: {
    ...createEmitterMethods(),
    appVersion: '1.0.0',
    model: 'iPhone 17',
    getDeviceName: jest.fn().mockResolvedValue('iPhone'),
  },
  RNGetRandomValues: {
    getRandomBase64: jest.fn((byteCount: number) =>
      jest.requireActual('node:crypto').randomBytes(byteCount).toString('base64'),
    ),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn().mockResolvedValue(false),
    setGenericPasswordForOptions: jest.fn().mockResolvedValue({}),
    resetGenericPasswordForOptions: jest.fn().mockResolvedValue(true),
  },
};

Object.assign(NativeModules, nativeModules);
