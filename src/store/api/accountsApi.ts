import type { AccountOverview, AccountTransaction, Page, TransactionQuery } from '@paraphe/schema';
import { baseApi } from './baseApi';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

type TransactionsArgument = Omit<TransactionQuery, 'limit' | 'cursor'> & { accountId: string };

const accountsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getAccounts: build.query<AccountOverview, void>({
      query: () => ({ url: '/api/accounts' }),
    }),
    listTransactions: build.infiniteQuery<Page<AccountTransaction>, TransactionsArgument, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { accountId, ...filters }, pageParam: cursor }) => ({
        url: `/api/accounts/${accountId}/transactions`,
        params: { ...filters, cursor },
      }),
    }),
  }),
});

export const { useGetAccountsQuery, useListTransactionsInfiniteQuery } = accountsApi;
