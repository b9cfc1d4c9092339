import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { devClient } from './support/stack';

test.use({ viewport: { width: 1360, height: 900 } });

test("advancing the clock by a day and running the job expires today's order", async ({
  page,
  organisation,
}) => {
  await organisation.createCircuit([{ approvers: [await organisation.createUser()] }]);
  const order = await organisation.createOrder({ executionDate: organisation.today });
  await page.goto('/');

  // The extra hour covers a 25-hour day.
  await devClient.setClockOffset(3_600_000);
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByText('Advanced by 1 day')).toBeVisible();
  expect(await devClient.getClockOffset()).toBe(25 * 3_600_000);
  await page.getByRole('button', { name: 'Run the hourly job' }).click();
  await expect(page.getByText('The hourly job has run')).toBeVisible({ timeout: 60_000 });

  const auditEvents = await organisation.backOffice.listAuditEvents({ targetId: order.id });
  expect(auditEvents.map(event => event.action)).toContain('order.expired');
});
