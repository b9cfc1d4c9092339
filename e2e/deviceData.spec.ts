import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import type { Phone } from './support/Phone';

const listStorageKeys = async (phone: Phone) => Object.keys(await phone.dumpAsyncStorage());

test('stores nothing in clear, and shows a second user nothing of the first', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await phone.launchApp();
  await app.enrolDevice(approver);
  await app.getButton('Turn on Face ID').click();
  await expect(app.getButton('Turn on notifications')).toBeVisible();
  await app.getButton('Not now').click();
  await app.openOrder();
  await app.getButton('Approve').click();
  await app.getButton('Use my personal code').click();
  await app.enterCode(approver.personalCode);
  await expect(app.getAlert('Your approval is recorded')).toBeVisible();

  const dump = await phone.dumpAsyncStorage();
  expect(Object.keys(dump)).toContain(`cache/order/${order.id}`);
  const storedText = Object.entries(dump)
    .map(([key, value]) => `${key} ${value} ${Buffer.from(value, 'base64')}`)
    .join('\n');
  const cacheKey = await phone.readCredential('cacheKey');
  const secrets = [
    await phone.readCredential('session'),
    JSON.parse(await phone.readCredential('enrolment')).device.token,
    cacheKey,
    ...[approver.personalCode, approver.identifier, approver.name],
    ...[order.beneficiaryName, order.beneficiaryIban, order.amount, '500000.00'],
  ];
  expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);

  // The first user's session ends without a sign-out, so the cache and the screens remain.
  await phone.tapNotification({
    alertId: crypto.randomUUID(),
    orderId: order.id,
    kind: 'approved',
  });
  await app.getButton('Change').click();
  await app.enrolDevice(await organisation.createUser({ name: 'Bruno Keller', role: 'viewer' }));
  await app.getButton('Not now').click();
  await expect(app.getText('This order is not available to you')).toBeVisible();
  expect(await app.page.content()).not.toMatch(/Transports Morvan|Alice Martin/);
  expect((await listStorageKeys(phone)).filter(key => key.includes('order'))).toEqual([]);
  expect(await phone.readCredential('cacheKey')).not.toBe(cacheKey);
  expect((await phone.getDeviceState()).biometricKey).toBeNull();
});

test('unlocks the cache read-only with biometrics on an offline cold start', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await organisation.addTransactions(order.debitAccountId, [{ label: 'Warehouse rent' }]);
  async function visitScreens(checkScreen = async () => {}) {
    await app.getRow('Operating account').click();
    await expect(app.getRow('Warehouse rent')).toBeVisible();
    await checkScreen();
    await app.getButton('Back').click();
    await app.getTab('Alerts').click();
    await expect(app.getRow('Order to sign')).toBeVisible();
    await checkScreen();
    await app.openOrder();
    await checkScreen();
  }
  await phone.launchSignedIn(approver, { hasBiometrics: true });
  await visitScreens();
  await expect.poll(() => listStorageKeys(phone)).toContain(`cache/order/${order.id}`);
  await phone.updateDeviceState({ isOffline: true });
  await phone.launchApp();

  await app.enterCode(approver.personalCode);
  await expect(app.getAlert('The server cannot be reached.')).toBeVisible();
  await app.getButton('Unlock with Face ID').click();
  await app.getButton('Recognise me').click();
  await visitScreens(() =>
    expect(app.getAlert('You are offline')).toContainText(/Updated today at \d\d:\d\d/),
  );
  await expect(app.getButton('Approve')).toBeDisabled();

  await phone.updateDeviceState({ isOffline: false });
  await app.getButton('Sign in').click();
  await app.enterCode(approver.personalCode);
  await expect(app.getButton('Approve')).toBeEnabled();
});

test('erases the cache, the tokens and the key when the back office revokes the device', async ({
  app,
  phone,
  organisation: { backOffice },
  approver,
  order,
}) => {
  const { device } = await phone.launchSignedIn(approver, {
    hasBiometrics: true,
    notificationPermission: 'granted',
  });
  await expect(app.getRow(order.debitAccountLabel)).toBeVisible();
  const getPushToken = async () => (await backOffice.listDevices(approver.id))[0].pushToken;
  await expect.poll(getPushToken).not.toBeNull();
  await backOffice.revokeDevice(approver.id, device.id);
  await app.getButton('Refresh').click();

  await expect(app.getAlert('This device was revoked.')).toBeVisible();
  await expect.poll(() => listStorageKeys(phone)).toEqual(['preferences']);
  for (const key of ['enrolment', 'session', 'cacheKey'] as const) {
    expect(await phone.readCredential(key)).toBeNull();
  }
  expect((await phone.getDeviceState()).biometricKey).toBeNull();
  expect(await getPushToken()).toBeNull();
});

test('ends the server session and erases the cache at sign-out', async ({
  app,
  phone,
  approver,
  order,
}) => {
  const client = await phone.launchSignedIn(approver);
  await expect(app.getRow(order.debitAccountLabel)).toBeVisible();
  await app.getTab('Settings').click();
  await app.getButton('Sign out').click();

  await expect(app.getHeading('Enter your personal code')).toBeVisible();
  await expect.poll(() => listStorageKeys(phone)).toEqual(['preferences']);
  await expect
    .poll(() => client.sendRequest('GET', '/me').catch(error => error.code))
    .toBe('sessionExpired');
});

test('covers an open sheet with the blur in the background', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder(order.beneficiaryName);
  await app.getButton('Approve').click();
  await app.enterCode('1');
  await phone.updateDeviceState({ appState: 'background' });
  const getTopElementId = () =>
    app.page.evaluate(() => document.elementFromPoint(195, 600)?.getAttribute('data-testid'));
  await expect.poll(getTopElementId).toBe('blur-overlay');

  await phone.updateDeviceState({ appState: 'active' });
  await expect(app.page.getByTestId('blur-overlay')).toHaveCount(0);
  await expect(app.sheet).toContainText(order.beneficiaryName);
});
