import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { enrolSignatory } from './support/Phone';

test('toggles biometrics with the code, and notifications, on the server', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  const getDevice = async () => (await organisation.backOffice.listDevices(approver.id))[0];
  await phone.launchSignedIn(approver, { notificationPermission: 'granted' });
  await app.getTab('Settings').click();
  const biometrics = app.page.getByRole('switch', { name: 'Use Face ID' });
  const notifications = app.page.getByRole('switch', { name: 'Notifications' });

  await biometrics.click();
  await app.enterCode(approver.personalCode);
  await expect(biometrics).toBeChecked();
  expect(await getDevice()).toMatchObject({ biometricEnabled: true, notificationsEnabled: true });

  for (const toggle of [biometrics, notifications]) {
    await toggle.click();
    await expect(toggle).not.toBeChecked();
  }
  expect(await getDevice()).toMatchObject({ biometricEnabled: false, notificationsEnabled: false });
});

test('links to system settings when the notification permission is denied', async ({
  app,
  phone,
  approver,
}) => {
  await phone.launchSignedIn(approver, { notificationPermission: 'denied' });
  await app.getTab('Settings').click();
  await expect(app.getText('cannot be deleted from the app')).toBeVisible();
  await app.getButton('Open system settings').click();
  await expect(phone.systemDialog).toBeVisible();
});

test('keeps the chosen language after a restart and stores it on the profile', async ({
  app,
  phone,
  approver,
  order,
}) => {
  const client = await phone.launchSignedIn(approver);
  await app.getTab('Settings').click();
  await app.getTab('Français').click();
  await expect(app.getHeading('Réglages')).toBeVisible();
  await expect.poll(() => client.sendRequest('GET', '/me')).toMatchObject({ locale: 'fr' });

  await phone.launchApp();
  await expect(app.getRow(order.debitAccountLabel)).toContainText('500 000,00 €');
});

test('marks the current device, revokes another one, then the current one', async ({
  app,
  phone,
  approver,
}) => {
  const otherDevice = await enrolSignatory(approver, 'Lost phone');
  await phone.launchSignedIn(approver);
  await app.getTab('Settings').click();
  await expect(app.getGroup('Test phone')).toContainText('This device');

  await app.getButton('Revoke Lost phone').click();
  await app.getButton('Revoke device').click();
  await expect(app.getGroup('Lost phone')).toContainText('Revoked');
  await expect(otherDevice.sendRequest('GET', '/me')).rejects.toMatchObject({
    code: 'deviceRevoked',
  });

  await app.getButton('Revoke Test phone').click();
  await app.getButton('Revoke device').click();
  await expect(app.getAlert('This device was revoked.')).toBeVisible();
});
