import { nativeModules } from './testing/nativeModules';
import { EventType } from '@notifee/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createPushGateway } from './pushGateway';
import { createPushMessage } from './testing/pushMessages';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';

function emitEvent(eventName, data, type = EventType.PRESS) {
  DeviceEventEmitter.emit(eventName, { type, detail: { notification: { data } } });
}

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

test.each([FOREGROUND_EVENT, BACKGROUND_EVENT])('reports each tap received as %s', eventName => {
  const listener = jest.fn();
  const messages = [createPushMessage(), createPushMessage()];
  createPushGateway().onOpen(listener);

  messages.forEach(message => emitEvent(eventName, message));

  expect(listener.mock.calls.flat()).toEqual(messages);
});

test('reports a cold-start tap once when it is both the initial notification and an event', async () => {
  const listener = jest.fn();
  const message = createPushMessage();
  nativeModules.NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({
    notification: { data: message },
  });
  const gateway = createPushGateway();
  await flushPromises();

  gateway.onOpen(listener);
  expect(listener.mock.calls).toEqual([[message]]);

  emitEvent(FOREGROUND_EVENT, message);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('holds a tap received without a listener for the next subscription only', () => {
  const [removedListener, nextListener, laterListener] = [jest.fn(), jest.fn(), jest.fn()];
  const message = createPushMessage();
  const gateway = createPushGateway();
  const unsubscribe = gateway.onOpen(removedListener);
  unsubscribe();

  emitEvent(BACKGROUND_EVENT, message);
  gateway.onOpen(nextListener);
  gateway.onOpen(laterListener);

  expect(removedListener).not.toHaveBeenCalled();
  expect(nextListener.mock.calls).toEqual([[message]]);
  expect(laterListener).not.toHaveBeenCalled();
});

test.each([
  ['a dismissal', createPushMessage(), EventType.DISMISSED],
  ['a delivery', createPushMessage(), EventType.DELIVERED],
  ['a tap without data', undefined, EventType.PRESS],
  [
    'a tap whose orderId is not a UUID',
    { ...createPushMessage(), orderId: '../me' },
    EventType.PRESS,
  ],
])('ignores %s', (_description, data, type) => {
  const listener = jest.fn();
  createPushGateway().onOpen(listener);

  emitEvent(FOREGROUND_EVENT, data, type);

  expect(listener).not.toHaveBeenCalled();
});
