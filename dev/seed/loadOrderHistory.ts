import { addDays, type OrderInput } from '@paraphe/schema';
import { DateTime } from 'luxon';
import type { StackAddresses } from '../addresses';
import type { BackOfficeClient, WithId } from '../clients/BackOfficeClient';
import { DevClient, TIME_ZONE } from '../clients/DevClient';
import { SignatoryClient } from '../clients/SignatoryClient';
import { ORDER_DAYS, type OrderScenario } from './orders';
import { submitSeedOrder } from './submitSeedOrder';
import { type SeedUser, USERS } from './users';

type SubmittedOrder = OrderScenario & { order: WithId<OrderInput> };

// In the order of the two-step circuit.
const SIGNATORIES = [
  { user: USERS.okafor, deviceLabel: 'Pixel 9', decisionTime: '17:05' },
  { user: USERS.durand, deviceLabel: 'iPhone 16', decisionTime: '17:48' },
];

async function submitDecisions(
  client: SignatoryClient,
  user: SeedUser,
  orders: SubmittedOrder[],
): Promise<void> {
  await client.signIn();
  for (const { order, approvedBy, approverComment, rejection } of orders) {
    if (approverComment && approvedBy?.[0] === user) {
      const comment = { id: crypto.randomUUID(), body: approverComment };
      await client.sendRequest('POST', `/orders/${order.id}/comments`, comment);
    }
    if (rejection?.user === user) await client.rejectOrder(order.id, rejection.reason);
  }
  const approvedOrders = orders.filter(({ approvedBy }) => approvedBy?.includes(user));
  await client.approveOrders(...approvedOrders.map(({ order }) => order.id));
  await client.sendRequest('POST', '/alerts/read', { markAll: true });
}

/** Replays ORDER_DAYS through the real routes with the server clock set back, then resets the clock. */
export async function loadOrderHistory(
  addresses: StackAddresses,
  backOffice: BackOfficeClient,
  today: string,
): Promise<void> {
  const devClient = new DevClient(addresses.functionsUrl);
  const setClock = (date: string, time: string): Promise<void> =>
    devClient.setClockOffset(
      DateTime.fromISO(`${date}T${time}`, { zone: TIME_ZONE }).diffNow().toMillis(),
    );

  await setClock(addDays(today, -91), '09:30');
  const signatories = await Promise.all(
    SIGNATORIES.map(async ({ user, deviceLabel, decisionTime }) => ({
      user,
      decisionTime,
      client: await SignatoryClient.enrolDevice(addresses, user, deviceLabel),
    })),
  );

  for (const { daysAgo, scenarios } of ORDER_DAYS) {
    const date = addDays(today, -daysAgo);
    await setClock(date, '16:20');
    const orders: SubmittedOrder[] = [];
    for (const scenario of scenarios) {
      orders.push({ ...scenario, order: await submitSeedOrder(backOffice, scenario, date) });
    }

    for (const { client, user, decisionTime } of signatories) {
      await setClock(date, decisionTime);
      await submitDecisions(client, user, orders);
    }

    await setClock(date, '18:10');
    for (const { order, isSent, editedReference } of orders) {
      if (isSent) await backOffice.markOrderSent(order.id);
      if (editedReference) await backOffice.putOrder({ ...order, reference: editedReference });
    }
  }

  await devClient.setClockOffset(0);
  await devClient.runHourlyJob();
}
