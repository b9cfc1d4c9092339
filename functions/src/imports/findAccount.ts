import type { Account } from '@paraphe/schema';
import type { FileErrorList, FilePosition } from './FileErrorList';

/** How a file names one of the organisation's accounts. */
export interface AccountReference {
  /** An IBAN or another account number. */
  accountNumber: string;
  accountCurrency?: string | undefined;
  accountPosition: FilePosition;
}

/**
 * Returns the one account that `reference` names, or reports an error. `preferredCurrency` chooses
 * among the accounts that share a number.
 */
export function findAccount(
  accounts: readonly Account[],
  { accountNumber, accountCurrency, accountPosition }: AccountReference,
  errors: FileErrorList,
  preferredCurrency?: string,
): Account | undefined {
  const candidates = accounts.filter(
    account =>
      [account.iban, account.accountNumber].includes(accountNumber) &&
      account.currency === (accountCurrency ?? account.currency),
  );
  const preferredAccounts = candidates.filter(({ currency }) => currency === preferredCurrency);
  const matches = preferredAccounts.length > 0 ? preferredAccounts : candidates;
  if (matches.length === 1) return matches[0];

  const name = accountCurrency ? `${accountNumber} in ${accountCurrency}` : accountNumber;
  errors.addError(
    accountPosition,
    matches.length === 0
      ? `unknown account ${name}`
      : `ambiguous account ${name}: it matches ${matches.length} accounts of the organisation`,
  );
  return undefined;
}
