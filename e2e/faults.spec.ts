import { expect, type Locator, type Route } from '@playwright/test';
import type { AppPage } from './pages/AppPage';
import { test } from './pages/appTest';
import { holdRequests } from './pages/requests';
import { createPdfAttachment } from './support/attachments';
import type { TestUser } from './support/TestOrganisation';

interface Fault {
  name: string;
  message: string | RegExp;
  respond(route: Route): Promise<void>;
}

const HTML_PAGE = { contentType: 'text/html', body: '<h1>Gateway</h1>' };
const EXPIRED_SESSION: Fault = {
  name: 'an expired session',
  message: 'Your session has ended.',
  respond: route => route.fulfill({ status: 401, json: { code: 'sessionExpired', message: '' } }),
};
const FAULTS: Fault[] = [
  {
    name: 'a timeout',
    message: /took too long|cannot be reached/,
    respond: route => route.abort('timedout'),
  },
  {
    name: 'a dropped connection',
    message: 'The server cannot be reached.',
    respond: route => route.abort('connectionreset'),
  },
  {
    name: 'a 500',
    message: 'Something went wrong.',
    respond: route => route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  },
  {
    name: 'an HTML page',
    message: 'Something went wrong.',
    // A write is the more dangerous to mistake for a success, so it gets status 200.
    respond: route =>
      route.fulfill({ ...HTML_PAGE, status: route.request().method() === 'GET' ? 502 : 200 }),
  },
  EXPIRED_SESSION,
];

/** Makes `url` fail during `action`, expects the message, and signs in again if the app locked. */
async function runWithFault(
  { app, approver, fault }: { app: AppPage; approver: TestUser; fault: Fault },
  url: RegExp,
  action: () => Promise<unknown>,
  message = fault.message,
) {
  await app.page.route(url, fault.respond);
  await action();
  await expect(app.getAlert(fault === EXPIRED_SESSION ? fault.message : message)).toBeVisible();
  await app.page.unroute(url);
  if (fault === EXPIRED_SESSION) await app.enterCode(approver.personalCode);
}

for (const fault of FAULTS) {
  test(`every screen reports ${fault.name} and recovers`, async ({
    app,
    phone,
    organisation,
    approver,
    order,
  }) => {
    await organisation.addTransactions(order.debitAccountId, [{ label: 'Warehouse rent' }]);
    await organisation.backOffice.addAttachment(order.id, await createPdfAttachment());
    async function checkScreen(url: RegExp, entry: Locator | null, expectedText: string) {
      await runWithFault({ app, approver, fault }, url, () =>
        entry ? entry.click() : phone.launchSignedIn(approver),
      );
      if (fault !== EXPIRED_SESSION) await app.getButton('Retry').click();
      await expect(app.getText(expectedText)).toBeVisible();
    }

    await checkScreen(/\/api\/accounts$/, null, 'Test Bank');
    await checkScreen(/\/transactions$/, app.getRow('Operating account'), 'Warehouse rent');
    await app.getButton('Back').click();
    await checkScreen(/\/api\/alerts$/, app.getTab('Alerts'), 'Order to sign');
    await checkScreen(/\/api\/devices\?/, app.getTab('Settings'), 'Test phone');
    await checkScreen(/\/api\/orders\?/, app.getTab('Approvals'), 'Select all');
    await checkScreen(/\/orders\/[\da-f-]+$/, app.getRow('Transports Morvan'), 'Approval circuit');
    await checkScreen(/\/attachments\//, app.getRow('invoice.pdf'), 'Page 1 of 1');
  });

  test(`every write reports ${fault.name}, keeps the typed text and can be repeated`, async ({
    app,
    phone,
    approver,
    order,
  }) => {
    const context = { app, approver, fault };
    await phone.launchSignedIn(approver);
    await app.getTab('Settings').click();
    const notifications = app.page.getByRole('switch', { name: 'Notifications' });
    await runWithFault(context, /\/devices\/[\da-f-]+$/, () => notifications.click());
    await expect(notifications).toBeChecked();

    await app.openOrder(order.beneficiaryName);
    await app.getButton('Add comment').click();
    await app.getField('Comment').fill('Typed comment');
    await runWithFault(context, /\/comments$/, () => app.getButton('Send comment').click());
    await expect(app.getField('Comment')).toHaveValue('Typed comment');
    await app.getButton('Send comment').click();
    await expect(app.getAlert('Comment added')).toBeVisible();

    const notRecorded = 'Your decision is not recorded';
    await runWithFault(context, /\/approve$/, () => app.approveWithCode(approver), notRecorded);
    if (fault === EXPIRED_SESSION) await app.getButton('Close').click();
    await expect(app.getGroup('Payment order')).toContainText('Pending0/1');

    await app.getButton('Reject').click();
    await app.getField('Reason').fill('Typed reason');
    const submitRejection = async () => {
      await app.getButton('Reject order').click();
      await expect(app.sheet).toBeHidden();
    };
    await runWithFault(context, /\/reject$/, submitRejection, notRecorded);
    if (fault !== EXPIRED_SESSION) await app.getButton('Reject').click();
    await submitRejection();
    await expect(app.getText('Reason: Typed reason')).toBeVisible();
  });
}

test('Sign-in and Device enrolment report each fault and keep the typed text', async ({
  app,
  phone,
  approver,
}) => {
  const faults = FAULTS.filter(fault => fault !== EXPIRED_SESSION);
  await phone.launchApp();
  await app.enterIdentifier(approver.identifier);
  for (const fault of faults) {
    await runWithFault({ app, approver, fault }, /\/signIn$/, () =>
      app.enterCode(approver.personalCode),
    );
  }
  await app.enterCode(approver.personalCode);
  await app.getField('One-time code').fill('123456');
  for (const fault of FAULTS) {
    await expect(app.getField('One-time code')).toHaveValue('123456');
    await runWithFault({ app, approver, fault }, /\/confirm$/, () =>
      app.getButton('Register device').click(),
    );
  }
  await expect(app.getHeading('Register this device')).toBeVisible();
});

test('keeps the selection when the session expires', async ({ app, phone, approver, order }) => {
  const client = await phone.launchSignedIn(approver);
  await app.getTab('Approvals').click();
  await app.page.getByRole('checkbox', { name: order.beneficiaryName }).click();
  await client.sendRequest('POST', '/session/end', {});
  await app.getButton('Review').click();
  await expect(app.getAlert('Your session has ended.')).toBeVisible();
  await expect(app.getText(order.beneficiaryName)).toBeHidden();

  await app.enterCode(approver.personalCode);
  await app.getButton('Close').click();
  await expect(app.page.getByRole('checkbox', { name: order.beneficiaryName })).toBeChecked();
});

test('goes offline after 15 s without a response, and recovers on its own', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder(order.beneficiaryName);
  const releaseRequests = await holdRequests(app.page, /europe-west1\/api\//);
  await app.getButton('Refresh').click();
  await expect(app.getAlert('The server cannot be reached')).toContainText('Retry', {
    timeout: 25_000,
  });
  await expect(app.getButton('Approve')).toBeDisabled();

  releaseRequests();
  await expect(app.getButton('Approve')).toBeEnabled();
});

test.describe('render error', () => {
  test.use({ expectedConsolePattern: /TypeError/ });

  test('shows the recovery screen, from which the app reloads', async ({
    app,
    phone,
    approver,
    order,
  }) => {
    await app.page.route(
      /\/api\/accounts$/,
      route => route.fulfill({ json: { banks: [{ id: 'malformed' }], totals: [] } }),
      { times: 1 },
    );
    await phone.launchSignedIn(approver);
    await expect(app.getHeading('This screen could not be shown')).toBeVisible();
    await app.getButton('Reload').click();
    await expect(app.getRow(order.debitAccountLabel)).toBeVisible();
  });
});
