import { orderStatusSchema, warningKindSchema } from '@paraphe/schema';
import { expect, test } from '@playwright/test';
import { SEED_ORG_ID } from '../dev/seed/users';
import { devClient } from './support/stack';

test('the seed has every order status and warning kind, and most orders have no warning', async () => {
  const backOffice = await devClient.createBackOfficeClient(SEED_ORG_ID);
  const orders = await backOffice.listOrders();
  const warningKinds = orders.flatMap(order => order.warnings.map(warning => warning.kind));
  const ordersWithoutWarning = orders.filter(order => order.warnings.length === 0);
  const [editedOrder] = orders.filter(order => order.reference.includes('lease'));

  expect(new Set(orders.map(order => order.status))).toEqual(new Set(orderStatusSchema.options));
  expect(new Set(warningKinds)).toEqual(new Set(warningKindSchema.options));
  expect(ordersWithoutWarning.length).toBeGreaterThan(orders.length / 2);
  expect((await backOffice.getOrder(editedOrder.id)).signatures[0].isSuperseded).toBe(true);
});
