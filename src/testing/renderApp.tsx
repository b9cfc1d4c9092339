import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import App from '../../App';
import * as httpClient from '../services/httpClient';
import { TEST_PROFILE } from './factories';
import { FakeServer } from './FakeServer';
import { InMemoryStorage } from './InMemoryStorage';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { id: userId, orgId, identifier, role } = TEST_PROFILE;
const device = { id: randomUUID(), token: 'device-token' };
export const TEST_CLAIMS = {
  sub: userId,
  orgId,
  role,
  deviceId: device.id,
  sessionId: randomUUID(),
};

function createServices() {
  const subscribe = () => jest.fn(() => () => {});
  return {
    backend: { functionsUrl: 'https://functions.invalid', auth: {} },
    storage: new InMemoryStorage({ preferences: '{"locale":"en"}' }),
    credentialStore: new InMemoryStorage({
      enrolment: JSON.stringify({ userId, identifier, device, isBiometricEnabled: true }),
      session: `header.${Buffer.from(JSON.stringify(TEST_CLAIMS)).toString('base64url')}.`,
    }),
    biometricSigner: {
      getBiometryType: async () => 'faceId',
      deleteKey: jest.fn(),
      signPayload: jest.fn().mockResolvedValue({ status: 'signed', signature: 'c2lnbmVk' }),
    },
    pushGateway: { register: async () => null, onMessage: subscribe(), onOpen: subscribe() },
    notificationPresenter: {
      getPermission: async () => 'granted',
      presentNotification: jest.fn(),
      dismissNotifications: jest.fn(),
    },
    attachmentDownloader: { removeTemporaryFiles: jest.fn() },
    networkMonitor: { subscribe: subscribe() },
    Skeleton: () => null,
    BlurOverlay: () => null,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export async function advanceTime(durationMs: number) {
  // React applies updates only when an act scope ends.
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 5000) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, 5000)));
  }
}

/** Lets a chain of render, request and render run to its end. */
export async function flushUpdates() {
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await advanceTime(20);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

/** Starts the app on an enrolled device with a live session. `configure` runs first. */
export async function renderApp(configure = (_context: TestContext): unknown => undefined) {
  const context = { server: new FakeServer(), services: createServices() };
  await configure(context);
  jest
    .spyOn(httpClient, 'sendRequest')
    .mockImplementation((_url, _idToken, request) => context.server.handleRequest(request));
  render(<App services={context.services} />);
  await flushUpdates();
  return context;
}

interface TestContext {
  server: FakeServer;
  services: ReturnType<typeof createServices>;
}
