import { addDays } from '@paraphe/schema';
import { expect } from '@playwright/test';
import { AppPage } from './pages/AppPage';
import { test } from './pages/appTest';
import { createPdfAttachment } from './support/attachments';

test('1. refuses a valid code when mobileOption is false', async ({ app, phone, organisation }) => {
  const user = await organisation.createUser();
  await organisation.putOrganisation({ mobileOption: false });
  await phone.launchApp();
  await app.enterIdentifier(user.identifier);
  await app.enterCode(user.personalCode);
  await expect(app.getAlert('Your contract does not include mobile access.')).toBeVisible();
});

test('2. locks for 30 minutes after 3 wrong codes, and then refuses the correct code', async ({
  app,
  phone,
  organisation,
}) => {
  const user = await organisation.createUser();
  await phone.launchEnrolled(user);
  for (const message of ['2 attempts left', '1 attempt left', 'locked for 30 minutes']) {
    await app.enterCode('000000');
    await expect(app.getAlert(message)).toBeVisible();
  }
  const response = app.page.waitForResponse(/\/signIn$/);
  await app.enterCode(user.personalCode);

  const { code, lockedUntil } = await (await response).json();
  expect(code).toBe('locked');
  expect(Math.ceil((Date.parse(lockedUntil) - Date.now()) / 60_000)).toBe(30);
  await expect(app.getAlert('locked for 30 minutes')).toBeVisible();
});

test('3. groups accounts by bank, with one total per currency', async ({
  app,
  phone,
  organisation,
}) => {
  const { id: bankId } = await organisation.createBank('Banque du Rhône');
  const { id: otherBankId } = await organisation.createBank('Hansa Handelsbank');
  await organisation.createAccount({ bankId, label: 'Operating', bookedBalance: '1000.10' });
  await organisation.createAccount({
    bankId: otherBankId,
    label: 'Branch',
    bookedBalance: '-200.20',
  });
  await organisation.createAccount({
    bankId: otherBankId,
    label: 'Export',
    iban: 'DE89370400440532013000',
    currency: 'USD',
    bookedBalance: '612300',
  });
  await phone.launchSignedIn(await organisation.createUser());

  await expect(app.getGroup('Banque du Rhône').getByRole('button')).toHaveText([
    /^Operating€1,000.10/,
  ]);
  await expect(app.getGroup('Hansa Handelsbank').getByRole('button')).toHaveText([
    /^Branch−€200.20/,
    /^Export\$612,300.00DE89\s••••\s3000 · USD/,
  ]);
  await expect(app.getGroup('Booked balance · 2 banks')).toContainText('€799.90USD$612,300.00');
});

test('4. shows the 50 latest of 60 transactions, newest first, then the older ones', async ({
  app,
  phone,
  organisation,
}) => {
  const account = await organisation.createAccount();
  const labels = Array.from({ length: 60 }, (_, index) => `Entry ${index + 1}.`);
  await organisation.addTransactions(
    account.id,
    labels.map((label, index) => ({ label, bookingDate: addDays(organisation.today, -index) })),
  );
  // The list is virtualised: a tall window renders every row.
  await app.page.setViewportSize({ width: 390, height: 4000 });
  await phone.launchSignedIn(await organisation.createUser());
  await app.getRow(account.label).click();

  await expect(app.getText(/^Entry/)).toHaveText(labels.slice(0, 50));
  await app.getButton('Show older transactions').click();
  await expect(app.getText('Entry 60.')).toBeAttached();
  await expect(app.getButton('Show older transactions')).toBeHidden();
});

test('5. stays pending at 1/2 after one approval, and is approved after the second', async ({
  app,
  phone,
  secondPhone,
  organisation,
}) => {
  const first = await organisation.createUser();
  const second = await organisation.createUser({ name: 'Bruno Keller' });
  await organisation.createCircuit([{ approvers: [first, second], required: 2 }]);
  const order = await organisation.createOrder();
  await phone.launchSignedIn(first);
  await app.openOrder();
  await app.approveWithCode(first);
  await expect(app.getGroup('Payment order')).toContainText('Pending1/2');
  await expect(app.getText('Awaiting: Bruno Keller')).toBeVisible();

  const secondApp = new AppPage(secondPhone.page);
  await secondPhone.launchSignedIn(second);
  await secondApp.openOrder();
  await secondApp.approveWithCode(second);
  await expect(secondApp.getGroup('Payment order')).toContainText('Approved2/2');

  expect(await organisation.backOffice.listOrders('approved')).toMatchObject([{ id: order.id }]);
  await organisation.backOffice.markOrderSent(order.id);
  await app.getButton('Refresh').click();
  await expect(app.getText('Sent to the bank')).toBeVisible();
});

test('6. blocks a rejection with a blank reason, and alerts the preparer with one', async ({
  app,
  phone,
  organisation: { backOffice },
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder();
  await app.getButton('Reject').click();
  await app.getField('Reason').fill('  \n ');
  await app.getButton('Reject order').click();
  await expect(app.getAlert('Give a reason to reject this order.')).toBeVisible();
  expect((await backOffice.getOrder(order.id)).status).toBe('pending');

  await app.getField('Reason').fill('The amount differs from the quote');
  await app.getButton('Reject order').click();
  await expect(app.getGroup('Payment order')).toContainText('Rejected');
  await expect(app.getText('Reason: The amount differs from the quote')).toBeVisible();
  expect(await backOffice.listAlerts(order.preparerId)).toMatchObject([
    { kind: 'rejected', orderId: order.id },
  ]);
});

test('7. shows the preparer no Approve button, and refuses a direct call', async ({
  app,
  phone,
  organisation,
}) => {
  const preparer = await organisation.createUser();
  const colleague = await organisation.createUser({ name: 'Bruno Keller' });
  await organisation.createCircuit([{ approvers: [preparer, colleague] }]);
  const order = await organisation.createOrder({ preparerId: preparer.id });
  const client = await phone.installEnrolment(preparer);
  await expect(
    client.sendRequest('POST', `/orders/${order.id}/approve`, {
      requestId: crypto.randomUUID(),
      order,
      authenticationProof: { personalCode: preparer.personalCode },
    }),
  ).rejects.toMatchObject({ status: 403, code: 'selfApproval' });

  await phone.tapNotification({
    alertId: crypto.randomUUID(),
    orderId: order.id,
    kind: 'expiring',
  });
  await app.enterCode(preparer.personalCode);
  await expect(app.getText('You prepared this order, so you cannot sign it.')).toBeVisible();
  await expect(app.getButton('Approve')).toBeHidden();
});

test('8. shows a comment and a PDF, and adds a comment as plain text', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await organisation.addComment(order.id, 'Checked against the delivery note.');
  await organisation.backOffice.addAttachment(order.id, await createPdfAttachment(3));
  await phone.launchSignedIn(approver);
  await app.openOrder();
  await expect(app.getText('Checked against the delivery note.')).toBeVisible();
  await expect(app.getText(/^Léa Perrin · Today \d\d:\d\d$/)).toBeVisible();

  await app.getRow('invoice.pdf').click();
  await expect(app.getText('Page 1 of 3')).toBeVisible();
  await expect(app.page.frameLocator('iframe').locator('canvas').first()).toBeVisible();
  await app.getButton('Back').click();

  await app.getButton('Add comment').click();
  await app.getField('Comment').fill('<b>Fine</b> & agreed');
  await expect(app.getText('20 / 1000')).toBeVisible();
  await app.getButton('Send comment').click();
  await expect(app.getGroup('Attachments and comments')).toContainText(
    /Alice Martin · Today \d\d:\d\d<b>Fine<\/b> & agreed/,
  );
});

test('9. opens the order from its notification after re-authentication', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  const tokenRegistration = app.page.waitForResponse(/\/devices\//);
  await phone.launchSignedIn(approver, { notificationPermission: 'granted' });
  await tokenRegistration;
  await organisation.createOrder();
  await expect(phone.notificationBanner).toContainText('A payment order awaits your signature.');
  await phone.notificationBanner.click();

  await expect(app.getHeading('Enter your personal code')).toBeVisible();
  await expect(app.getText('Transports Morvan')).toBeHidden();
  await app.enterCode(approver.personalCode);
  await expect(app.getGroup('Payment order')).toContainText('Transports Morvan');
});

test('10. offline, shows balances with their timestamp and disables every write', async ({
  app,
  phone,
  context,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await expect(app.getRow('Operating account')).toBeVisible();
  await app.openOrder(order.beneficiaryName);
  await context.setOffline(true);

  for (const name of ['Approve', 'Reject', 'Add comment']) {
    await expect(app.getButton(name)).toBeDisabled();
  }
  await expect(app.getText('Approving and rejecting need a connection.')).toBeVisible();
  await app.getButton('Back').click();
  await app.getTab('Accounts').click();
  await expect(app.getAlert('You are offline')).toContainText(/Updated today at \d\d:\d\d/);
  await expect(app.getRow('Operating account')).toContainText('€500,000.00');

  await context.setOffline(false);
  await app.openOrder();
  await expect(app.getButton('Approve')).toBeEnabled();
});

test('11. tells the second of two approvers that the order was updated', async ({
  app,
  phone,
  secondPhone,
  organisation,
}) => {
  const first = await organisation.createUser();
  const second = await organisation.createUser({ name: 'Bruno Keller' });
  await organisation.createCircuit([{ approvers: [first, second] }]);
  const order = await organisation.createOrder();
  const secondApp = new AppPage(secondPhone.page);
  await phone.launchSignedIn(first);
  await secondPhone.launchSignedIn(second);
  await app.openOrder();
  await secondApp.openOrder();
  await secondApp.getButton('Approve').click();

  await app.approveWithCode(first);
  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  await secondApp.enterCode(second.personalCode);

  await expect(secondApp.getAlert('This order was updated')).toBeVisible();
  await expect(secondApp.getText(/^Alice Martin approved/)).toBeVisible();
  await expect(secondApp.getText('Your approval is recorded')).toBeHidden();
  expect((await organisation.backOffice.getOrder(order.id)).signatures).toHaveLength(1);
});
