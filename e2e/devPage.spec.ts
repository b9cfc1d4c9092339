import AxeBuilder from '@axe-core/playwright';
import { expect, type FrameLocator, type Page } from '@playwright/test';
import { SEED_ORG_ID, TEST_LOGINS } from '../dev/seed/users';
import { test } from './support/fixtures';
import { addresses, devClient } from './support/stack';

test.use({ viewport: { width: 1360, height: 900 } });

const getPhoneFrame = (page: Page, phoneId = 1) => page.frameLocator(`[title="Phone ${phoneId}"]`);

async function enterPersonalCode(frame: FrameLocator, personalCode: string) {
  for (const digit of personalCode)
    await frame.getByRole('button', { name: digit, exact: true }).click();
}

test('lists the test logins and has no axe violation in either colour scheme', async ({ page }) => {
  await page.goto('/');
  for (const { user } of TEST_LOGINS) {
    const row = page.getByRole('row', { name: user.name });
    await expect(row).toContainText(user.identifier);
    await expect(row).toContainText(user.personalCode);
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect((await new AxeBuilder({ page }).include('.panel').analyze()).violations).toEqual([]);
  }
});

test('mounts the app without a frame or a panel in a narrow window', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/');
  await expect(page.getByLabel('Customer identifier')).toBeVisible();
  await expect(page.getByText('Test logins')).toHaveCount(0);
});

test("enrols with the mailbox's one-time code and keeps the second phone's storage apart", async ({
  page,
  organisation,
}) => {
  const user = await organisation.createUser();
  const frame = getPhoneFrame(page);
  await page.goto('/');
  await frame.getByLabel('Customer identifier').fill(user.identifier);
  await frame.getByRole('button', { name: 'Continue' }).click();
  await enterPersonalCode(frame, user.personalCode);

  const email = page.getByRole('listitem').filter({ hasText: user.email });
  const oneTimeCode = await email.getByRole('button').innerText();
  await frame.getByRole('textbox', { name: 'One-time code' }).fill(oneTimeCode);
  await frame.getByRole('button', { name: 'Register device' }).click();
  await expect(frame.getByText('Sign faster with Face ID')).toBeVisible();

  await page.getByRole('switch', { name: 'Second phone' }).check();
  await expect(getPhoneFrame(page, 2).getByLabel('Customer identifier')).toBeEmpty();
});

test('the switches blur the app and fail its requests', async ({ page, phone, organisation }) => {
  const frame = getPhoneFrame(page);
  const requestHealth = () =>
    frame
      .locator('body')
      .evaluate(
        (_body, url) => fetch(url).then(response => response.status, String),
        `${addresses.functionsUrl}/dev/health`,
      );
  await organisation.createAccount();
  await phone.installEnrolment(await organisation.createUser(), { isSignedIn: true });
  await page.goto('/');
  await expect(frame.getByText('Operating account')).toBeVisible();

  await page.getByRole('switch', { name: 'App in the background' }).check();
  await expect(frame.getByTestId('blur-overlay')).toBeVisible();
  await page.getByRole('switch', { name: 'App in the background' }).uncheck();
  await expect(frame.getByTestId('blur-overlay')).toBeHidden();

  await page.getByRole('switch', { name: 'Offline' }).check();
  await expect(frame.getByText('You are offline')).toBeVisible();
  expect(await requestHealth()).toBe('TypeError: Failed to fetch');
  await page.getByRole('switch', { name: 'Offline' }).uncheck();
  await expect(frame.getByText('You are offline')).toBeHidden();
  expect(await requestHealth()).toBe(200);
});

test('a pushed alert cold-starts a closed app, and the failure switch fails one prompt', async ({
  page,
  phone,
  organisation,
}) => {
  const approver = await organisation.createUser();
  const frame = getPhoneFrame(page);
  await organisation.createCircuit([{ approvers: [approver] }]);
  await organisation.createAccount();
  await phone.launchSignedIn(approver, { hasBiometrics: true, notificationPermission: 'granted' });
  await expect.poll(async () => (await phone.getDeviceState()).pushToken).not.toBeNull();
  await page.goto('/');
  await expect(frame.getByText('Operating account')).toBeVisible();

  const pushConnection = page.waitForResponse(
    response => response.request().resourceType() === 'eventsource',
  );
  await page.getByRole('switch', { name: 'App closed' }).check();
  await pushConnection;
  await page.getByRole('switch', { name: 'Fail the next biometric prompt' }).check();
  const order = await organisation.createOrder();
  await frame.getByTestId('notification-banner').click();

  await frame.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await expect(frame.getByText('You were not recognised')).toBeVisible();
  await frame.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await frame.getByRole('button', { name: 'Recognise me' }).click();
  await expect(frame.getByText(order.reference)).toBeVisible();
});

test('submits a pending order with its invoice to the seeded organisation', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'New order, two signatures' }).click();
  const [invoiceNumber] = /F-\d+/.exec(await page.getByText(/^Submitted/).innerText()) ?? [];

  const backOffice = await devClient.createBackOfficeClient(SEED_ORG_ID);
  const orders = await backOffice.listOrders('pending');
  const [order] = orders.filter(({ reference }) => reference === `Invoice ${invoiceNumber}`);
  expect(await backOffice.getOrder(order.id)).toMatchObject({
    warnings: [],
    signatureProgress: { signedCount: 0, requiredCount: 2 },
    attachments: [{ fileName: `${invoiceNumber}.pdf` }],
  });
});
