import { addDays } from '@paraphe/schema';
import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { holdRequests, recordApiRequests } from './pages/requests';

for (const timezoneId of ['Pacific/Honolulu', 'Pacific/Kiritimati']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('totals 16-digit amounts exactly and shifts no calendar date', async ({
      app,
      phone,
      organisation,
    }) => {
      const account = await organisation.createAccount({
        bookedBalance: '9999999999999999.98',
        balanceDate: '2024-12-31',
      });
      await organisation.createAccount({ label: 'Petty cash', bookedBalance: '0.01' });
      await organisation.addTransactions(account.id, [
        { bookingDate: '2024-12-31', valueDate: '2025-01-01', counterparty: 'Maison Aubrac' },
      ]);
      await phone.launchSignedIn(await organisation.createUser());
      await expect(app.getGroup('Booked balance')).toContainText('€9,999,999,999,999,999.99');

      await app.getRow(account.label).click();
      await expect(app.getText('Booked balance on 31 December 2024')).toBeVisible();
      await app.getRow('Transaction 1').click();
      await expect(app.sheet).toContainText(
        'CounterpartyMaison AubracBooking date31 December 2024Value date1 January 2025',
      );
    });
  });
}

test('filters transactions by direction and by a date range of at most 90 days', async ({
  app,
  phone,
  organisation,
}) => {
  const account = await organisation.createAccount();
  const getPastDate = (dayCount: number) => addDays(organisation.today, -dayCount);
  await organisation.addTransactions(account.id, [
    { label: 'Old credit', amount: '10.00', bookingDate: getPastDate(91) },
    { label: 'Boundary credit', amount: '20.00', bookingDate: getPastDate(90) },
    { label: 'Recent debit', amount: '-30.00' },
  ]);
  await phone.launchSignedIn(await organisation.createUser());
  await app.getRow(account.label).click();
  const rows = app.getRow(/credit|debit/);
  await app.getTab('Debit').click();
  await expect(rows).toHaveText(['Recent debit−€30.00']);
  await app.getTab('Credit').click();
  await expect(rows).toHaveText(['Boundary credit+€20.00', 'Old credit+€10.00']);

  async function setFromDate(date: string) {
    await app.getRow('From').click();
    await phone.systemDialog.getByRole('textbox').fill(date);
    await app.getButton('Confirm').click();
  }
  await app.getButton('Dates').click();
  await setFromDate(getPastDate(91));
  await expect(app.getAlert('Choose a range of up to 90 days.')).toBeVisible();
  await expect(app.getButton('Apply')).toBeDisabled();
  await setFromDate(getPastDate(90));
  await app.getButton('Apply').click();
  await expect(rows).toHaveText(['Boundary credit+€20.00']);
});

test('requests everything on Home in one round trip after the token exchange', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchEnrolled(approver);
  const requests = recordApiRequests(app.page);
  const releaseRequests = await holdRequests(app.page, /europe-west1\/api\//);
  await app.enterCode(approver.personalCode);
  await expect.poll(() => [...requests].sort()).toEqual(['GET /accounts', 'GET /me']);
  await expect(app.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

  releaseRequests();
  await expect(app.getRow(order.debitAccountLabel)).toBeVisible();
  await expect(app.getRow('1 order awaits your signature')).toBeVisible();
  expect(requests).toHaveLength(2);
});
