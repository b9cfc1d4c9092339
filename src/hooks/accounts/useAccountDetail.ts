import type { Account, AccountTransaction, DateRange } from '@paraphe/schema';
import { useState } from 'react';
import { useListTransactionsInfiniteQuery } from '../../store/api/accountsApi';
import { usePagedResource, useQueryOptions, type PagedResource } from '../useResource';
import { useAccounts } from './useAccounts';

export interface TransactionFilters {
  direction: 'all' | 'credit' | 'debit';
  dateRange: DateRange | null;
}

interface AccountDetail {
  account: Account | undefined;
  bankName: string | undefined;
  transactions: PagedResource<AccountTransaction[]>;
  filters: TransactionFilters;
  setFilters(filters: TransactionFilters): void;
}

export function useAccountDetail(accountId: string): AccountDetail {
  const [filters, setFilters] = useState<TransactionFilters>({ direction: 'all', dateRange: null });
  const { direction, dateRange } = filters;
  const transactions = usePagedResource(
    `transactions/${[accountId, direction, dateRange?.fromDate, dateRange?.toDate].join('/')}`,
    useListTransactionsInfiniteQuery(
      { accountId, direction: direction === 'all' ? undefined : direction, ...dateRange },
      useQueryOptions(),
    ),
  );
  const overview = useAccounts();
  const isAccount = (account: Account): boolean => account.id === accountId;
  const bank = overview.data?.banks.find(({ accounts }) => accounts.some(isAccount));

  return {
    account: bank?.accounts.find(isAccount),
    bankName: bank?.name,
    transactions: {
      ...transactions,
      refresh: async () => {
        await Promise.all([transactions.refresh(), overview.refresh()]);
      },
    },
    filters,
    setFilters,
  };
}
