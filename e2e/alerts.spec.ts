import type { PushMessage } from '@paraphe/schema';
import { expect } from '@playwright/test';
import { test as appTest } from './pages/appTest';
import { excludeSessionRequests, holdRequests, recordApiRequests } from './pages/requests';

const test = appTest.extend<{ message: PushMessage }>({
  async message({ organisation, approver, order }, use) {
    const [{ id: alertId, kind }] = await organisation.backOffice.listAlerts(approver.id);
    await use({ alertId, kind, orderId: order.id });
  },
});

for (const appState of ['closed', 'open']) {
  test(`goes from a notification to the signature in 2 requests with the app ${appState}`, async ({
    app,
    phone,
    approver,
    message,
  }) => {
    await phone.installEnrolment(approver, { isSignedIn: true, hasBiometrics: true });
    if (appState === 'open') {
      await phone.launchApp();
      await expect(app.getRow('Operating account')).toBeVisible();
    }
    const requests = recordApiRequests(app.page);
    const releaseApproval = await holdRequests(app.page, /\/approve$/);
    await phone.tapNotification(message);
    await app.getButton('Unlock with Face ID').click();
    await app.getButton('Recognise me').click();
    await app.getButton('Approve').click();
    await app.getButton('Approve with Face ID').click();
    await app.getButton('Recognise me').click();

    await expect
      .poll(() => excludeSessionRequests(requests))
      .toEqual(['GET /orders/:id', 'POST /orders/:id/approve']);
    releaseApproval();
    await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  });
}

test('opens the order once for a notification tapped repeatedly while signed out', async ({
  app,
  phone,
  organisation,
  approver,
  message,
}) => {
  await phone.launchEnrolled(approver);
  await phone.tapNotification(message);
  await phone.tapNotification(message);
  await app.enterCode(approver.personalCode);
  await expect(app.getButton('Approve')).toBeVisible();
  await phone.tapNotification(message);

  await app.getButton('Back').click();
  await expect(app.getHeading('Accounts')).toBeVisible();
  await expect
    .poll(() => organisation.backOffice.listAlerts(approver.id))
    .toMatchObject([{ read: true }]);
});

for (const role of ['approver', 'viewer'] as const) {
  test(`tells another ${role} that the notification's order is not available`, async ({
    app,
    phone,
    organisation,
    message,
  }) => {
    const user = await organisation.createUser({ name: 'Bruno Keller', role });
    await phone.installEnrolment(user);
    await phone.tapNotification(message);
    await app.enterCode(user.personalCode);
    await expect(app.getText('This order is not available to you')).toBeVisible();
    await app.getButton('Back').click();
    await expect(app.getRow('Operating account')).toBeVisible();
  });
}

test('marks an alert read when it opens its order, and marks all read', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await organisation.createOrder({ beneficiaryName: 'Cartonnerie du Jura' });
  await phone.launchSignedIn(approver, { notificationPermission: 'denied' });
  await app.getTab('Alerts, 2 unread').click();
  const rows = app.getRow('Order to sign');
  await expect(rows).toHaveText([/NewCartonnerie du Jura/, /NewTransports Morvan/]);

  await app.getRow(order.beneficiaryName).click();
  await expect(app.getGroup('Payment order')).toContainText(order.reference);
  await app.getButton('Back').click();
  await expect(app.getTab('Alerts, 1 unread')).toBeVisible();
  await expect(rows.filter({ hasText: 'New' })).toHaveText([/Cartonnerie du Jura/]);

  await app.getButton('Mark all as read').click();
  await expect(rows.filter({ hasText: 'New' })).toHaveCount(0);
  await expect(app.getTab(/^Alerts$/)).toBeVisible();
});
