import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { dropNextResponse, holdRequests, recordApiRequests } from './pages/requests';

test('updates the detail, the tabs and the badge after a wrong code and an approval', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await organisation.createOrder({ beneficiaryName: 'Cartonnerie du Jura' });
  await phone.launchSignedIn(approver);
  await expect(app.getTab('Approvals, 2 to sign')).toBeVisible();
  await app.openOrder(order.beneficiaryName);
  await app.approveWithCode({ ...approver, personalCode: '000000' });
  await expect(app.getAlert('Incorrect code. 2 attempts left.')).toBeVisible();
  await expect(app.sheet).toContainText(
    'Transports Morvan€1,250.00FR76 3000 6000 0112 3456 7890 189',
  );
  await app.enterCode(approver.personalCode);

  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  await expect(app.getButton('Approve')).toBeHidden();
  await app.getButton('Back').click();
  await expect(app.getTab('Approvals, 1 to sign')).toBeVisible();
  await expect(app.getRow('€1,250.00')).toHaveText([/^Cartonnerie du Jura/]);
  await app.getTab('Signed by me').click();
  await expect(app.getRow('€1,250.00')).toHaveText([/^Transports Morvan.*Approved/]);
  await expect(app.page.getByRole('checkbox')).toHaveCount(0);
});

test('refuses an approval from a display older than an edit, then accepts the new one', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder();
  await app.getButton('Approve').click();
  await organisation.editOrder(order.id, { amount: '91250.00' });
  await app.enterCode(approver.personalCode);

  await expect(app.getAlert('This order was updated')).toContainText('was not recorded');
  await expect(app.getGroup('Payment order')).toContainText('€91,250.00');
  expect((await organisation.backOffice.getOrder(order.id)).signatures).toEqual([]);

  await app.approveWithCode(approver);
  await expect(app.getGroup('Payment order')).toContainText('Approved');
  await expect(app.getAlert('This order was updated')).toBeHidden();
});

test('says that the outcome is unknown after a lost response, then shows the signature', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder();
  const requests = recordApiRequests(app.page);
  await dropNextResponse(app.page, /\/approve$/);
  const releaseReload = await holdRequests(app.page, new RegExp(`/orders/${order.id}$`));
  await app.approveWithCode(approver);
  await expect(app.getAlert('The outcome is unknown')).toBeVisible();

  releaseReload();
  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  await expect(app.getButton('Approve')).toBeHidden();
  expect(requests.filter(request => request.endsWith('/approve'))).toHaveLength(1);
  expect((await organisation.backOffice.getOrder(order.id)).signatures).toHaveLength(1);
});

test('gives one prompt and one signature for a double tap and an inactive app state', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver, { hasBiometrics: true });
  await app.openOrder();
  await app.getButton('Approve').click();
  await app.getButton('Approve with Face ID').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect.poll(async () => (await phone.getDeviceState()).appState).toBe('inactive');
  await app.getButton('Recognise me').click();

  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
  expect((await phone.getDeviceState()).biometricPromptCount).toBe(1);
  expect((await organisation.backOffice.getOrder(order.id)).signatures).toMatchObject([
    { authenticationMethod: 'biometric' },
  ]);
});

test('sends nothing for a cancelled prompt, and falls back to the code for an invalidated key', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver, { hasBiometrics: true });
  await app.openOrder(order.beneficiaryName);
  const requests = recordApiRequests(app.page);
  await app.getButton('Approve').click();
  await app.getButton('Approve with Face ID').click();
  await phone.systemDialog.getByRole('button', { name: 'Cancel' }).click();
  await phone.updateDeviceState({ nextBiometricResult: 'keyInvalidated' });
  await app.getButton('Approve with Face ID').click();
  await expect(app.getAlert('Biometrics are no longer valid on this phone.')).toBeVisible();
  expect(requests).not.toContain('POST /orders/:id/approve');

  await app.enterCode(approver.personalCode);
  await expect(app.getAlert('Your approval is recorded')).toBeVisible();
});

test('shows a signature that an edit superseded', async ({ app, phone, organisation }) => {
  const first = await organisation.createUser();
  const second = await organisation.createUser({ name: 'Bruno Keller' });
  await organisation.createCircuit([{ approvers: [first] }, { approvers: [second] }]);
  const order = await organisation.createOrder();
  const client = await phone.installEnrolment(first, { isSignedIn: true });
  await client.approveOrders(order.id);
  await organisation.editOrder(order.id, { reference: 'Corrected reference' });
  await phone.launchApp();
  await app.openOrder();

  await expect(app.getGroup('Step 1 · 0/1')).toContainText('Awaiting: you');
  await expect(app.getGroup('Step 2 · 0/1')).toContainText('Next: Bruno Keller');
  await expect(app.getGroup('Superseded')).toContainText('Alice Martin approved today');
});

test('keeps the headings at their position from the preview to the full Order detail', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  const renders = await app.page.evaluateHandle(async () => {
    await document.fonts.load('17px Sora-SemiBold');
    const positionsByRender: Record<string, number[][]> = {};
    new MutationObserver(() => {
      const screen = document
        .querySelector('[aria-label="Back"]')
        ?.closest('[style*="display: flex"]');
      if (!screen) return;
      const renderName = screen.querySelector('[role="group"]') ? 'full' : 'preview';
      positionsByRender[renderName] ??= [...screen.querySelectorAll('h1')]
        .slice(0, 2)
        .map(heading => {
          const { x, y } = heading.getBoundingClientRect();
          return [x, y];
        });
    }).observe(document.body, { childList: true, subtree: true });
    return positionsByRender;
  });
  await app.openOrder(order.beneficiaryName);

  const { preview, full } = await renders.jsonValue();
  expect(preview).toHaveLength(2);
  expect(full).toEqual(preview);
});

test('shows an order from its row, and a screen already seen, before any response', async ({
  app,
  phone,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await expect(app.getRow('€500,000.00')).toBeVisible();
  await app.getTab('Approvals').click();
  await expect(app.getRow(order.beneficiaryName)).toBeVisible();
  await holdRequests(app.page, /europe-west1\/api\//);

  await app.getRow(order.beneficiaryName).click();
  await expect(app.getGroup('Payment order')).toContainText('FR76 3000 6000 0112 3456 7890 189');
  await app.getButton('Back').click();
  await app.getTab('Accounts').click();
  await expect(app.getRow('€500,000.00')).toBeVisible();
});
