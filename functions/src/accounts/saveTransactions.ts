import { compareAmounts, type AccountTransaction, type TransactionInput } from '@paraphe/schema';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import type { RequestContext } from '../context';
import { getAccounts, getTransactions } from '../firestore/collections';
import { listChangedFields } from '../firestore/listChangedFields';
import { readDocuments } from '../firestore/readDocuments';
import { requireDocument } from '../firestore/requireDocument';
import { createFieldError } from '../http/parseInput';

interface SavedTransactions {
  items: AccountTransaction[];
  createdCount: number;
  updatedCount: number;
}

function assertDistinctIds(inputs: readonly TransactionInput[]): void {
  const seenIds = new Set<string>();
  inputs.forEach(({ id }, index) => {
    if (seenIds.has(id)) throw createFieldError(`items[${index}].id`, 'is listed twice', id);
    seenIds.add(id);
  });
}

/** Creates or updates all of `inputs` or none. Within a bookingDate, a later input is newer. */
export async function saveTransactions(
  context: RequestContext,
  { orgId, accountId }: { orgId: string; accountId: string },
  inputs: readonly TransactionInput[],
): Promise<SavedTransactions> {
  assertDistinctIds(inputs);
  const { firestore, clock } = context;
  const collection = getTransactions(firestore, orgId, accountId);
  const receivedAt = clock.getCurrentTime().toISOString();

  return firestore.runTransaction(async transaction => {
    const [accountSnapshot, ...snapshots] = await readDocuments(
      transaction,
      getAccounts(firestore, orgId).doc(accountId),
      ...inputs.map(({ id }) => collection.doc(id)),
    );
    requireDocument(accountSnapshot, 'account');

    const counts = { createdCount: 0, updatedCount: 0 };
    const items = inputs.map((input, index) => {
      const storedItem = snapshots[index]?.data();
      const { counterparty = storedItem?.counterparty ?? null } = input;
      const item: AccountTransaction = { ...input, accountId, counterparty };
      if (listChangedFields(storedItem, item).length > 0) {
        counts[storedItem ? 'updatedCount' : 'createdCount']++;
        transaction.set(collection.doc(item.id), {
          ...item,
          direction: compareAmounts(item.amount, '0') < 0 ? 'debit' : 'credit',
          sequence: storedItem?.sequence ?? `${receivedAt}/${`${index}`.padStart(4, '0')}`,
        });
      }
      return item;
    });

    if (counts.createdCount + counts.updatedCount > 0) {
      recordAuditEvent(context, transaction, {
        orgId,
        userId: null,
        action: 'account.transactionsSaved',
        targetId: accountId,
        details: counts,
      });
    }
    return { items, ...counts };
  });
}
