import { AppRegistry } from 'react-native';
import App from '../../../App';
import { name as appName } from '../../../app.json';
import type { Backend, PlatformServices } from '../platformServices';
import { createNativeServices } from './createNativeServices';

/** Registers the root component that the Android and iOS projects start. */
export function registerApp(backend: Backend): void {
  const services: PlatformServices = { ...createNativeServices(), backend };
  AppRegistry.registerComponent(appName, () => () => <App services={services} />);
}
