import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { dropNextResponse, excludeSessionRequests, recordApiRequests } from './pages/requests';
import type { TestOrganisation } from './support/TestOrganisation';

async function createOrders(organisation: TestOrganisation, orderCount: number) {
  const orders = [];
  for (let number = 1; number <= orderCount; number += 1) {
    orders.push(await organisation.createOrder({ beneficiaryName: `Supplier ${number}` }));
  }
  return orders;
}

test('approves the first 100 of 101 orders in 4 taps plus the proof, with one write', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  await createOrders(organisation, 101);
  await phone.launchSignedIn(approver, { hasBiometrics: true, nextBiometricResult: 'signed' });
  const requests = recordApiRequests(app.page);

  await app.getRow('101 orders await your signature').click();
  await app.getButton('Select all').click();
  await expect(app.getTab('To sign · 101')).toBeVisible();
  await expect(app.getAlert('The first 100 orders are selected')).toBeVisible();
  await app.getButton('Review').click();
  await expect(app.sheet).toContainText('Total EUR€125,000.00');
  await app.getButton('Approve with Face ID').click();

  await expect(app.getAlert('100 orders approved')).toBeVisible();
  expect(excludeSessionRequests(requests).filter(request => !request.startsWith('GET'))).toEqual([
    'POST /orders/approve',
  ]);
  expect(await organisation.backOffice.listOrders('pending')).toHaveLength(1);
  await app.getButton('Done').click();
  await expect(app.getTab('Approvals, 1 to sign')).toBeVisible();
});

test('lists every order of a 100-order review, with its amount and IBAN, as it scrolls', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  await createOrders(organisation, 100);
  await phone.launchSignedIn(approver);
  await app.getTab('Approvals').click();
  await app.getButton('Select all').click();
  await app.getButton('Review').click();
  await expect(app.sheet.getByText(/^Supplier/).nth(3)).toBeInViewport();

  const reviewedNames = new Set();
  const paymentLine = /(Supplier \d+)€1,250\.00FR76 3000 6000 0112 3456 7890 189/g;
  await app.sheet.getByText('Total EUR').hover();
  await expect(async () => {
    const text = (await app.sheet.textContent())?.replace(/\s/g, ' ') ?? '';
    for (const [, name] of text.matchAll(paymentLine)) reviewedNames.add(name);
    await app.page.mouse.wheel(0, 400);
    expect(reviewedNames.size).toBe(100);
  }).toPass({ intervals: [100] });
});

test('signs the rest of a batch and lists each failure by beneficiary with its reason', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  await organisation.createAccount({ bookedBalance: '3000.00' });
  const [edited, withdrawn] = await createOrders(organisation, 3);
  await organisation.createOrder({ currency: 'USD', amount: '900.00' });
  await phone.launchSignedIn(approver);
  await app.getTab('Approvals').click();
  await app.getButton('Select all').click();
  await app.getButton('Review').click();
  await expect(app.sheet).toContainText('Total EUR€3,750.00');
  await expect(app.sheet).toContainText('Total USD$900.00');
  await expect(app.sheet).toContainText('These 3 orders (€3,750.00) exceed the booked balance.');

  await organisation.editOrder(edited.id, { amount: '1.00' });
  await organisation.editOrder(withdrawn.id, { status: 'draft' });
  await app.getButton('Approve with my personal code').click();
  await app.enterCode(approver.personalCode);

  await expect(app.getAlert('2 orders approved')).toBeVisible();
  await expect(app.getAlert('2 orders not approved')).toBeVisible();
  await expect(app.getGroup('Supplier 1')).toContainText('This order was updated');
  await expect(app.getGroup('Supplier 2')).toContainText('no longer available');
});

test('deselects an order when a refetch changes its revision', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  const [edited] = await createOrders(organisation, 2);
  await phone.launchSignedIn(approver);
  await app.getTab('Approvals').click();
  await app.getButton('Select all').click();
  await expect(app.getText('2 selected')).toBeVisible();
  await organisation.editOrder(edited.id, { amount: '9999.00' });
  await app.getRow('Supplier 2').click();
  await app.getButton('Back').click();

  await expect(app.getAlert('This order was updated')).toContainText('Supplier 1');
  await expect(app.page.getByRole('checkbox', { name: 'Supplier 1' })).not.toBeChecked();
  await expect(app.getText('1 selected')).toBeVisible();
});

test('reloads the queue and claims no success after a lost batch response', async ({
  app,
  phone,
  organisation,
  approver,
}) => {
  await createOrders(organisation, 2);
  await phone.launchSignedIn(approver, { hasBiometrics: true, nextBiometricResult: 'signed' });
  await dropNextResponse(app.page, /\/approve$/);
  await app.getTab('Approvals').click();
  await app.getButton('Select all').click();
  await app.getButton('Review').click();
  await app.getButton('Approve with Face ID').click();

  await expect(app.getAlert('The server did not confirm the approval')).toContainText(
    'none of these orders still awaits your signature',
  );
  await expect(app.getText('Nothing to sign')).toBeVisible();
});

test('searches the queue locally, and Select all takes only the matches', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await organisation.createOrder({ beneficiaryName: 'Énergie Alpine', amount: '19482.36' });
  await phone.launchSignedIn(approver);
  await app.getTab('Approvals').click();
  const search = app.page.getByRole('searchbox');
  await search.fill(order.reference);
  const requests = recordApiRequests(app.page);
  await expect(app.getRow('€')).toHaveText([/^Transports Morvan/]);
  await search.fill('nobody');
  await expect(app.getText('No matching order')).toBeVisible();
  await search.fill('ENERGIE');
  await expect(app.getRow('€')).toHaveText([/^Énergie Alpine/]);
  await app.getButton('Select all').click();
  await expect(app.getText('1 selected')).toBeVisible();
  expect(excludeSessionRequests(requests)).toEqual([]);
});
