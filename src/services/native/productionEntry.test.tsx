import './testing/hermesGlobals';
import { nativeModules } from './testing/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('../../../backend.config.json', () => ({
  functionsUrl: 'https://functions.invalid',
  projectId: 'demo-paraphe',
  apiKey: 'api-key',
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const globalsBeforeEntry = [globalThis.crypto, globalThis.TextDecoder, Intl.PluralRules];
const consoleError = jest.spyOn(console, 'error');
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../index');

test('index.js reaches Sign-in with the native adapters and the globals of Hermes', async () => {
  expect(globalsBeforeEntry).toEqual([undefined, undefined, undefined]);
  jest.useFakeTimers();
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  fireEvent.changeText(await screen.findByLabelText('Customer identifier'), '0412 8837 65');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findAllByRole('button', { name: /^\d$/ })).toHaveLength(10);
  expect(appName).toBe('Paraphe');
  expect(nativeModules.RNGetRandomValues.getRandomBase64).toHaveBeenCalled();
  // A first launch erases the Keychain entries of an earlier installation, and leftover files.
  expect(nativeModules.RNKeychainManager.resetGenericPasswordForOptions).toHaveBeenCalledWith({
    service: 'com.paraphe.app.enrolment',
  });
  expect(nativeModules.ReactNativeFs.readDir).toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByProps({ role: 'alert' })).toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
