import type { AccountTransaction, Page, TransactionQuery } from '@paraphe/schema';
import type { Query } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getAccounts, getTransactions } from '../firestore/collections';
import { mapPage, readPage } from '../firestore/readPage';
import type { TransactionRecord } from '../firestore/records';
import { requireDocument } from '../firestore/requireDocument';

function presentTransaction({
  direction,
  sequence,
  ...item
}: TransactionRecord): AccountTransaction {
  return item;
}

export async function listTransactions(
  { firestore }: RequestContext,
  { orgId, accountId }: { orgId: string; accountId: string },
  { direction, fromDate, toDate, ...pageQuery }: TransactionQuery,
): Promise<Page<AccountTransaction>> {
  let query: Query<TransactionRecord> = getTransactions(firestore, orgId, accountId);
  if (direction) query = query.where('direction', '==', direction);
  if (fromDate) query = query.where('bookingDate', '>=', fromDate);
  if (toDate) query = query.where('bookingDate', '<=', toDate);

  const scope = ['transactions', orgId, accountId, direction, fromDate, toDate].join('/');
  const page = await readPage(
    query,
    { scope, sortFields: ['bookingDate', 'sequence'], direction: 'desc' },
    pageQuery,
  );
  // A row proves that the account exists, so only an empty page needs the extra read.
  if (page.items.length === 0) {
    requireDocument(await getAccounts(firestore, orgId).doc(accountId).get(), 'account');
  }
  return mapPage(page, presentTransaction);
}
