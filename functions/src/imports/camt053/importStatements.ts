import {
  type Account,
  type StatementImport,
  type StatementReport,
  sumAmounts,
} from '@paraphe/schema';
import { readAccounts } from '../../accounts/readAccounts';
import { saveTransactions } from '../../accounts/saveTransactions';
import type { RequestContext } from '../../context';
import { readOrganisation } from '../../organisations/readOrganisation';
import { FileErrorList } from '../FileErrorList';
import { findAccount } from '../findAccount';
import { mapInGroups } from '../mapInGroups';
import { applyClosingBalance } from './applyClosingBalance';
import { buildTransactions } from './buildTransactions';
import { parseStatements } from './parseStatements';
import type { Statement } from './statement';

const ENTRIES_PER_COMMIT = 500;

async function importStatement(
  context: RequestContext,
  account: Account,
  statement: Statement,
): Promise<StatementReport> {
  const { id: accountId, orgId, currency } = account;
  const {
    id: statementId,
    accountNumber,
    openingBalance,
    closingBalance,
    skippedCount,
  } = statement;
  const transactions = buildTransactions(accountId, statement);
  let createdCount = 0;
  for (let index = 0; index < transactions.length; index += ENTRIES_PER_COMMIT) {
    const chunk = transactions.slice(index, index + ENTRIES_PER_COMMIT);
    createdCount += (await saveTransactions(context, { orgId, accountId }, chunk)).createdCount;
  }
  // The balance is written last, so an interrupted import never shows it without its entries.
  const isBalanceUpdated = await applyClosingBalance(context, account, statement);

  const bookedEntrySum = sumAmounts(transactions.map(({ amount }) => amount));
  return {
    statementId,
    accountId,
    accountNumber,
    currency,
    bookedEntryCount: transactions.length,
    bookedEntrySum,
    createdCount,
    existingCount: transactions.length - createdCount,
    skippedCount,
    closingBalance: closingBalance?.amount ?? null,
    closingBalanceDate: closingBalance?.date ?? null,
    isBalanceUpdated,
    isReconciled:
      openingBalance && closingBalance
        ? sumAmounts([openingBalance.amount, bookedEntrySum]) === closingBalance.amount
        : null,
  };
}

/** Validates a whole camt.053 file, then stores the entries and balances that are new. */
export async function importStatements(
  context: RequestContext,
  orgId: string,
  bytes: Buffer,
): Promise<StatementImport> {
  const [accounts] = await Promise.all([
    readAccounts(context.firestore, orgId),
    readOrganisation(context.firestore, orgId),
  ]);
  const errors = new FileErrorList();
  const matches = parseStatements(bytes, errors).flatMap(statement => {
    const account = findAccount(accounts, statement, errors);
    return account ? [{ account, statement }] : [];
  });
  errors.assertEmpty();

  const statements = await mapInGroups(
    matches,
    ({ account }) => account.id,
    ({ account, statement }) => importStatement(context, account, statement),
  );
  return { statements };
}
