import { expect } from '@playwright/test';
import { test } from './pages/appTest';
import { dropNextResponse } from './pages/requests';

test('keeps a comment that is too long or unconfirmed, and its retry adds one comment', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  await phone.launchSignedIn(approver);
  await app.openOrder();
  await app.getButton('Add comment').click();
  await app.getField('Comment').fill('é'.repeat(1002));
  await app.getButton('Send comment').click();
  await expect(app.getAlert('Remove 2 characters.')).toBeVisible();

  await dropNextResponse(app.page, /\/comments$/);
  await app.getField('Comment').fill('Please attach the quote.');
  await app.getButton('Send comment').click();
  await expect(app.getAlert('The server cannot be reached.')).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('Add comment').click();
  await expect(app.getField('Comment')).toHaveValue('Please attach the quote.');
  await app.getButton('Send comment').click();

  await expect(app.getAlert('Comment added')).toBeVisible();
  expect((await organisation.backOffice.getOrder(order.id)).comments).toHaveLength(1);
});

test('shows the file name and "Preview not available" for SVG, HTML and a corrupt PDF', async ({
  app,
  phone,
  organisation,
  approver,
  order,
}) => {
  const files = [
    { fileName: 'logo.svg', mimeType: 'image/svg+xml', bytes: Buffer.from('<svg/>') },
    { fileName: 'page.html', mimeType: 'text/html', bytes: Buffer.from('<h1>Invoice</h1>') },
    { fileName: 'corrupt.pdf', mimeType: 'application/pdf', bytes: Buffer.from('%PDF-1.7 cut') },
  ];
  for (const file of files) await organisation.backOffice.addAttachment(order.id, file);
  await phone.launchSignedIn(approver);
  await app.openOrder();

  for (const { fileName } of files) {
    await app.getRow(fileName).click();
    await expect(app.getHeading(fileName)).toBeVisible();
    await expect(app.getText('Preview not available')).toBeVisible();
    await app.getButton('Back').click();
  }
});
