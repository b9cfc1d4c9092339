import type { Account } from '@paraphe/schema';
import type { RequestContext } from '../../context';
import { getAccounts, getCollection } from '../../firestore/collections';
import { readDocuments } from '../../firestore/readDocuments';
import { requireDocument } from '../../firestore/requireDocument';
import { saveIfChanged } from '../../firestore/saveIfChanged';
import { deriveId } from '../deriveId';
import { compareSequences } from './compareSequences';
import type { Statement, StatementSequence } from './statement';

/** The statements that set an account's balance for one date. Keyed by that date. */
interface BalanceSourceRecord {
  statementKeys: string[];
  latestSequence: StatementSequence;
}

const MAX_STATEMENT_KEYS = 1000;

/** Sets the account's balance, unless the statement is known or older. Returns whether it did. */
export async function applyClosingBalance(
  context: RequestContext,
  { id: accountId, orgId }: Account,
  { id: statementId, sequence, closingBalance }: Statement,
): Promise<boolean> {
  if (!closingBalance) return false;
  const { amount: bookedBalance, date: balanceDate } = closingBalance;
  const statementKey = deriveId(statementId, sequence, bookedBalance);
  const accountReference = getAccounts(context.firestore, orgId).doc(accountId);
  const sourceReference = getCollection<BalanceSourceRecord>(
    accountReference,
    'balanceSources',
  ).doc(balanceDate);

  return context.firestore.runTransaction(async transaction => {
    const [accountSnapshot, sourceSnapshot] = await readDocuments(
      transaction,
      accountReference,
      sourceReference,
    );
    const account = requireDocument(accountSnapshot, 'account');
    const { statementKeys = [], latestSequence = sequence } = sourceSnapshot.data() ?? {};
    const isOlder =
      balanceDate < account.balanceDate || compareSequences(sequence, latestSequence) < 0;
    if (isOlder || statementKeys.includes(statementKey)) return false;

    transaction.set(sourceReference, {
      statementKeys: [...statementKeys, statementKey].slice(-MAX_STATEMENT_KEYS),
      latestSequence: sequence,
    });
    saveIfChanged(
      context,
      transaction,
      accountSnapshot,
      { ...account, bookedBalance, balanceDate },
      {
        entityName: 'account',
        eventName: 'balanceImported',
        orgId,
        userId: null,
        details: { statementId },
      },
    );
    return true;
  });
}
