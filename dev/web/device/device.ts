import { pageSettings } from '../pageSettings';
import { buildPhoneUrl, parsePhoneUrl } from './phoneUrl';
import { SimulatedDevice } from './SimulatedDevice';

const { phoneId, isAppClosed } = parsePhoneUrl();

/** The phone that this document shows. */
export const device = new SimulatedDevice(phoneId);
window.simulatedDevice = device;

// Closing or starting the app loads another document, so no module state survives.
device.store.updateState({ appState: isAppClosed ? 'closed' : 'active' });
device.watchState(
  state => state.appState === 'closed',
  isClosed => {
    if (isClosed !== isAppClosed)
      location.replace(buildPhoneUrl(phoneId, { isAppClosed: isClosed }));
  },
);

let pushConnection: EventSource | undefined;
device.watchState(
  ({ isOffline, pushToken }) => (isOffline ? null : pushToken),
  pushToken => {
    pushConnection?.close();
    if (!pushToken) return;
    pushConnection = new EventSource(`${pageSettings.pushUrl}/${pushToken}`);
    pushConnection.onmessage = event => device.pushMessages.emit(JSON.parse(event.data));
  },
);
