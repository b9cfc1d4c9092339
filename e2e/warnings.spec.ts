import { expect } from '@playwright/test';
import { test as appTest } from './pages/appTest';

/** Transports Morvan was paid to a French IBAN. This order pays it to a Lithuanian one. */
const test = appTest.extend<{ suspectOrderId: string }>({
  async suspectOrderId({ phone, organisation, approver, order }, use) {
    const client = await phone.installEnrolment(approver, { isSignedIn: true });
    await client.approveOrders(order.id);
    const { id } = await organisation.createOrder({ beneficiaryIban: 'LT121000011101001000' });
    await phone.launchApp();
    await use(id);
  },
});

test('goes from a changed IBAN to a rejection, with no acknowledgement', async ({
  app,
  organisation,
  suspectOrderId,
}) => {
  await app.getTab('Approvals').click();
  await expect(app.getRow('Transports Morvan')).toContainText('IBAN changed');
  await app.getButton('Select all').click();
  await expect(app.getAlert('1 order with a critical warning was left out.')).toBeVisible();
  await expect(app.page.getByRole('checkbox')).not.toBeChecked();

  await app.getRow('Transports Morvan').click();
  await expect(
    app.getText(/^Last paid on .+ to FR76\s••••\s0189 \(France\)\..+Lithuania\.$/),
  ).toBeVisible();
  await expect(app.getButton('Approve')).toBeDisabled();
  await expect(app.getText('To approve, confirm the warning above.')).toBeVisible();
  await app.getButton('Reject').click();
  await app.getField('Reason').fill('The supplier has not changed banks');
  await app.getButton('Reject order').click();

  await expect(app.getAlert('Your rejection is recorded')).toBeVisible();
  expect((await organisation.backOffice.getOrder(suspectOrderId)).status).toBe('rejected');
  await app.getButton('Back').click();
  await app.getTab('Rejected').click();
  await expect(app.getRow('Transports Morvan')).toContainText('Rejected');
});

test('stores the acknowledgement of a critical warning on the signature', async ({
  app,
  organisation,
  approver,
  suspectOrderId,
}) => {
  await app.openOrder();
  await app.page.getByRole('checkbox', { name: 'I confirmed the new IBAN' }).click();
  await app.approveWithCode(approver);
  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  expect((await organisation.backOffice.getOrder(suspectOrderId)).signatures).toMatchObject([
    { acknowledgedWarnings: ['ibanChanged'] },
  ]);
});
