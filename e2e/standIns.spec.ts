import { addDays } from '@paraphe/schema';
import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('the date picker and a pushed banner take input above an open sheet', async ({
  page,
  phone,
  organisation,
}) => {
  const approver = await organisation.createUser();
  const account = await organisation.createAccount();
  await organisation.createCircuit([{ approvers: [approver] }]);
  await phone.launchSignedIn(approver, { notificationPermission: 'granted' });
  await page.getByText(account.label).click();
  await page.getByRole('button', { name: 'Dates' }).click();
  await page.getByRole('button', { name: 'Apply' }).evaluate(button => button.scrollIntoView());
  await expect(page.getByRole('heading', { name: 'Date range' })).toBeInViewport();

  await page.getByRole('button', { name: /^From/ }).click();
  await expect(phone.systemDialog.getByRole('textbox')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(phone.systemDialog).toBeHidden();
  await page.getByRole('button', { name: /^From/ }).click();
  await phone.systemDialog.getByRole('textbox').fill(addDays(organisation.today, -200));
  await page.keyboard.press('Enter');
  await expect(page.getByText('Choose a range of up to 90 days.')).toBeVisible();
  await expect(phone.systemDialog).toBeHidden();

  await organisation.createOrder();
  await phone.notificationBanner.press('Enter');
  await expect(page.getByText('Enter your personal code')).toBeVisible();
});
