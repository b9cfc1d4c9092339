import { createPushMessage } from './testing/pushMessages';

/** notifee reads Platform.OS when it loads. */
function loadPresenter(platform) {
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = platform;
  return {
    notifee: jest.requireActual('./testing/nativeModules').nativeModules.NotifeeApiModule,
    presenter: jest.requireActual('./notificationPresenter').notificationPresenter,
  };
}

const message = createPushMessage();
const notification = {
  message,
  title: 'Paraphe',
  body: 'Un ordre à signer',
  channelName: 'Alertes',
};

test.each([
  ['ios', -1, 'undetermined'],
  ['ios', 0, 'denied'],
  ['ios', 1, 'granted'],
  ['ios', 2, 'granted'],
  ['android', 0, 'denied'],
  ['android', 1, 'granted'],
])(
  'on %s maps authorizationStatus %d to %s',
  async (platform, authorizationStatus, expectedPermission) => {
    const { notifee, presenter } = loadPresenter(platform);
    notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

    expect(await presenter.getPermission()).toBe(expectedPermission);
    expect(notifee.requestPermission).not.toHaveBeenCalled();
    expect(await presenter.requestPermission()).toBe(expectedPermission);
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  },
);

test('returns denied when the Android channel is blocked', async () => {
  const { notifee, presenter } = loadPresenter('android');
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await presenter.getPermission()).toBe('denied');
});

test.each(['ios', 'android'])('on %s displays the message under its alertId', async platform => {
  const { notifee, presenter } = loadPresenter(platform);

  await presenter.presentNotification(notification);

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: message.alertId, title: 'Paraphe', body: 'Un ordre à signer', data: message }],
  ]);
});

test('on android uses a named channel, the app icon and an action that opens the app', async () => {
  const { notifee, presenter } = loadPresenter('android');

  await presenter.presentNotification(notification);

  expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'alerts', name: 'Alertes' });
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    channelId: 'alerts',
    smallIcon: 'ic_notification',
    pressAction: { launchActivity: 'default' },
  });
});
