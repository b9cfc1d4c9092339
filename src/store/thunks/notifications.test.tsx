import { act } from '@testing-library/react-native';
import { advanceTime, flushUpdates, renderApp } from '../../testing/renderApp';

const ALERT = {
  id: 'alert-1',
  orderId: 'order-1',
  kind: 'to_sign',
  read: false,
  createdAt: '2030-03-12T09:00:00.000Z',
  parameters: { beneficiaryName: 'Transports Morvan', amount: '1250.00', currency: 'EUR' },
};
const MESSAGE = { alertId: ALERT.id, orderId: ALERT.orderId, kind: ALERT.kind };

function addAlert(server) {
  server.profile = { ...server.profile, latestAlertAt: ALERT.createdAt };
  server.handlers['/api/alerts'] = () => ({ data: { items: [ALERT], nextCursor: null } });
}

test.each([
  ['polled', 0],
  ['pushed twice and polled', 2],
])('presents an alert that is %s once, without amount or beneficiary', async (_name, pushCount) => {
  const { server, services } = await renderApp();
  addAlert(server);
  const [emitMessage] = services.pushGateway.onMessage.mock.lastCall;
  for (let pushIndex = 0; pushIndex < pushCount; pushIndex += 1) act(() => emitMessage(MESSAGE));
  await advanceTime(65_000);

  expect(services.notificationPresenter.presentNotification.mock.calls).toEqual([
    [
      {
        message: MESSAGE,
        title: 'Order to sign',
        body: 'A payment order awaits your signature.',
        channelName: 'Payment orders',
      },
    ],
  ]);
});

test('presents nothing when notifications are turned off on this device', async () => {
  const { server, services } = await renderApp(async ({ services: { credentialStore } }) => {
    const enrolment = JSON.parse(await credentialStore.getItem('enrolment'));
    await credentialStore.setItem(
      'enrolment',
      JSON.stringify({ ...enrolment, areNotificationsEnabled: false }),
    );
  });
  addAlert(server);
  await advanceTime(35_000);
  await flushUpdates();
  expect(server.listRequests('/api/alerts')).toHaveLength(1);
  expect(services.notificationPresenter.presentNotification).not.toHaveBeenCalled();
});
