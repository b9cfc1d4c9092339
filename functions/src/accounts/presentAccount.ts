import { maskAccountNumber, maskIban, type Account } from '@paraphe/schema';
import type { AccountRecord } from '../firestore/records';

/** The account with its full numbers, for the back office. */
export function presentAccount({ bankName, ...account }: AccountRecord): Account {
  return account;
}

export function presentMaskedAccount(account: AccountRecord): Account {
  return {
    ...presentAccount(account),
    iban: account.iban && maskIban(account.iban),
    accountNumber: account.accountNumber && maskAccountNumber(account.accountNumber),
  };
}
