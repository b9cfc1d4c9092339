import type { OrderInput } from '@paraphe/schema';
import type { Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getOrders } from '../orders/orderCollections';
import type { OrderKey, OrderRecord } from '../orders/orderRecord';
import { UNUSUAL_AMOUNT_MIN_PAYMENTS, type PaymentHistory } from './computeWarnings';
import { getDuplicateKey, getNameKey } from './matchingKeys';

async function readOrders(query: Query<OrderRecord>, rowCount: number): Promise<OrderRecord[]> {
  const { docs } = await query.limit(rowCount).get();
  return docs.map(document => document.data());
}

/** Reads at most 8 orders, whatever the size of the history. */
export async function readPaymentHistory(
  { firestore, clock }: RequestContext,
  { orgId, orderId }: OrderKey,
  input: OrderInput,
): Promise<PaymentHistory> {
  const orders = getOrders(firestore, orgId);
  const nameKey = getNameKey(input.beneficiaryName);
  const paid = orders.where('isPaid', '==', true);
  const paidToIban = paid.where('beneficiaryIban', '==', input.beneficiaryIban);
  const paidToName = paid
    .where('nameKey', '==', nameKey)
    .orderBy('executionDate', 'desc')
    .orderBy('lastDecisionAt', 'desc');
  const identical = orders
    .where('duplicateKey', '==', getDuplicateKey(input))
    .where('duplicateUntil', '>', clock.getCurrentTime().toISOString())
    .orderBy('duplicateUntil', 'desc');

  const [[lastPaymentToName], [paymentToIban], identicalOrders] = await Promise.all([
    readOrders(paidToName, 1),
    readOrders(paidToIban, 1),
    // One of the two rows may be the order that is being edited.
    readOrders(identical, 2),
  ]);
  const [paymentsToNameAndIban, largestPayments] = paymentToIban
    ? await Promise.all([
        readOrders(paidToIban.where('nameKey', '==', nameKey), 1),
        readOrders(
          paidToIban.where('currency', '==', input.currency).orderBy('sortableAmount', 'desc'),
          UNUSUAL_AMOUNT_MIN_PAYMENTS,
        ),
      ])
    : [[], []];

  return {
    lastPaymentToName,
    wasIbanPaid: paymentToIban !== undefined,
    wasNamePaidToIban: paymentsToNameAndIban.length > 0,
    largestAmounts: largestPayments.map(order => order.amount),
    duplicateExecutionDate: identicalOrders.find(order => order.id !== orderId)?.executionDate,
  };
}
