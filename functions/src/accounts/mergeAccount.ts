import { maskAccountNumber, maskIban, type AccountInput } from '@paraphe/schema';
import type { AccountRecord } from '../firestore/records';

type AccountChange = AccountInput & Pick<AccountRecord, 'id' | 'orgId' | 'bankName'>;

/** An omitted iban or accountNumber is kept, and null clears it. */
export function mergeAccount(
  storedAccount: AccountRecord | undefined,
  change: AccountChange,
): AccountRecord {
  const account = { iban: null, accountNumber: null, ...storedAccount, ...change };
  const maskedNumber = account.iban
    ? maskIban(account.iban)
    : maskAccountNumber(account.accountNumber ?? '');
  return { ...account, maskedNumber };
}
