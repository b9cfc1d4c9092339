import type { PaymentImport, PaymentImportQuery } from '@paraphe/schema';
import { readAccounts } from '../../accounts/readAccounts';
import type { RequestContext } from '../../context';
import { getOrders } from '../../orders/orderCollections';
import { getStatusAt } from '../../orders/rules/orderStatus';
import { createOrderIfAbsent } from '../../orders/saveOrder';
import { validateOrders } from '../../orders/validateOrders';
import { readMember } from '../../organisations/readMember';
import { getDuplicateKey } from '../../warnings/matchingKeys';
import { FileErrorList } from '../FileErrorList';
import { mapInGroups } from '../mapInGroups';
import { checkMessageId, claimMessageId } from './messageClaim';
import { parsePaymentFile } from './parsePaymentFile';
import { type PlannedOrder, planOrders } from './planOrders';

/** An order from an earlier import is not judged again: its date may have passed since. */
async function reportRefusals(
  context: RequestContext,
  orgId: string,
  plannedOrders: readonly PlannedOrder[],
  errors: FileErrorList,
): Promise<void> {
  const refusals = await validateOrders(
    context,
    orgId,
    plannedOrders.map(({ input }) => input),
  );
  if (refusals.every(refusal => !refusal)) return;

  const orders = getOrders(context.firestore, orgId);
  const snapshots = await context.firestore.getAll(
    ...plannedOrders.map(({ orderId }) => orders.doc(orderId)),
  );
  plannedOrders.forEach(({ position }, index) => {
    const refusal = refusals[index];
    if (refusal && !snapshots[index]?.exists)
      errors.addError(position, `${refusal.code}: ${refusal.message}`);
  });
}

/** Validates a whole pain.001 file, then creates the orders that do not exist yet. */
export async function importPayments(
  context: RequestContext,
  orgId: string,
  query: PaymentImportQuery,
  bytes: Buffer,
): Promise<PaymentImport> {
  const { firestore } = context;
  const [accounts] = await Promise.all([
    readAccounts(firestore, orgId),
    readMember(firestore, orgId, query.preparerId),
  ]);
  const errors = new FileErrorList();
  const file = parsePaymentFile(bytes, errors);
  if (errors.isEmpty()) await checkMessageId(firestore, orgId, file);
  const plannedOrders = planOrders(file, accounts, query, errors);
  await reportRefusals(context, orgId, plannedOrders, errors);
  errors.assertEmpty();

  await claimMessageId(context, orgId, file);
  let createdCount = 0;
  // Duplicates are created in file order, so the later transfer is the one that gets the warning.
  const orders = await mapInGroups(
    plannedOrders,
    ({ input }) => getDuplicateKey(input),
    async ({ orderId, endToEndId, input }) => {
      const { order, isCreated } = await createOrderIfAbsent(context, { orgId, orderId }, input);
      if (isCreated) createdCount++;
      return {
        id: orderId,
        endToEndId,
        status: getStatusAt(order, context.clock.getCurrentTime()),
      };
    },
  );
  return {
    messageId: file.messageId,
    createdCount,
    existingCount: orders.length - createdCount,
    orders,
  };
}
