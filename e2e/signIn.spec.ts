import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { readOneTimeCode } from './support/readOneTimeCode';

test('enrols a new phone, registers biometrics, asks for notifications and opens Home', async ({
  app,
  phone,
  organisation,
}) => {
  const user = await organisation.createUser();
  await phone.launchApp();
  await app.enterIdentifier('1234567');
  await expect(app.getAlert('The identifier has 8 to 12 digits.')).toBeVisible();
  await app.enterIdentifier(` ${user.identifier.replace(/\d{4}/g, '$& ')}`);
  await app.enterCode(user.personalCode);

  const oneTimeCode = await readOneTimeCode(user);
  await app.getField('Device name').fill('Work phone');
  await app.getField('One-time code').fill(oneTimeCode === '000000' ? '111111' : '000000');
  await app.getButton('Register device').click();
  await expect(app.getAlert('Incorrect code. 2 attempts left.')).toBeVisible();
  await app.getField('One-time code').fill(oneTimeCode.replace(/\d{3}/, '$& '));
  await app.getButton('Register device').click();
  await app.getButton('Turn on Face ID').click();
  await app.getButton('Turn on notifications').click();
  await app.getButton('Allow').click();

  await expect(app.getText('No accounts are linked to your platform contract.')).toBeVisible();
  expect(await organisation.backOffice.listDevices(user.id)).toMatchObject([
    { label: 'Work phone', biometricEnabled: true },
  ]);

  await app.getTab('Settings').click();
  await app.getButton('Sign out').click();
  await app.getButton('Unlock with Face ID').click();
  await app.getButton('Recognise me').click();
  await expect(app.getHeading('Accounts')).toBeVisible();
});

test('reshuffles the keypad for each attempt, deletes a digit and says whom to ask', async ({
  app,
  phone,
  organisation,
}) => {
  const user = await organisation.createUser();
  await phone.launchEnrolled(user);
  const firstLayout = await app.getGroup('Keypad').innerText();
  await app.enterCode('000000');
  await expect(app.getAlert('Incorrect code.')).toBeVisible();
  expect(await app.getGroup('Keypad').innerText()).not.toBe(firstLayout);

  await app.getButton('Forgot your code?').click();
  await expect(app.getAlert('platform administrator')).toBeVisible();
  await app.enterCode('0');
  await app.getButton('Delete the last digit').click();
  await app.enterCode(user.personalCode);
  await expect(app.getHeading('Accounts')).toBeVisible();
});

test('gives a viewer only the Accounts and Settings tabs', async ({ app, phone, organisation }) => {
  await phone.launchSignedIn(await organisation.createUser({ role: 'viewer' }));
  await expect(app.page.getByRole('tab')).toHaveText(['Accounts', 'Settings']);
});

test('enrols again when the server no longer accepts the stored device', async ({
  app,
  phone,
  organisation,
}) => {
  const user = await organisation.createUser();
  const { device } = await phone.launchEnrolled(user, { hasBiometrics: true });
  await organisation.backOffice.revokeDevice(user.id, device.id);
  await app.enterCode(user.personalCode);
  await expect(app.getHeading('Register this device')).toBeVisible();
  expect(await phone.readCredential('enrolment')).toBeNull();
  expect((await phone.getDeviceState()).biometricKey).toBeNull();
});
