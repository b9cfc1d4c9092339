import { sumByCurrency, type AccountOverview, type Money } from '@paraphe/schema';
import type { AccountRecord } from '../firestore/records';
import { presentMaskedAccount } from './presentAccount';

const { compare: compareText } = new Intl.Collator('en', { numeric: true });

function groupByBank(accounts: readonly AccountRecord[]): AccountOverview['banks'] {
  const banks = new Map<string, AccountOverview['banks'][number]>();
  for (const account of accounts.toSorted((left, right) => compareText(left.label, right.label))) {
    const bank = banks.get(account.bankId) ?? {
      id: account.bankId,
      name: account.bankName,
      accounts: [],
    };
    bank.accounts.push(presentMaskedAccount(account));
    banks.set(bank.id, bank);
  }
  return [...banks.values()].sort((left, right) => compareText(left.name, right.name));
}

function sumBalances(accounts: readonly AccountRecord[]): Money[] {
  const balances = accounts.map(({ currency, bookedBalance }) => ({
    currency,
    amount: bookedBalance,
  }));
  const countAccounts = ({ currency }: Money): number =>
    accounts.filter(account => account.currency === currency).length;
  return sumByCurrency(balances).sort(
    (left, right) =>
      countAccounts(right) - countAccounts(left) || compareText(left.currency, right.currency),
  );
}

export function buildAccountOverview(accounts: readonly AccountRecord[]): AccountOverview {
  return { banks: groupByBank(accounts), totals: sumBalances(accounts) };
}
