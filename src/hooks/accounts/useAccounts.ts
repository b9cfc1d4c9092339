import type { AccountOverview } from '@paraphe/schema';
import { useGetAccountsQuery } from '../../store/api/accountsApi';
import { useQueryOptions, useResource, type Resource } from '../useResource';

export function useAccounts(isEnabled = true): Resource<AccountOverview> {
  return useResource('accounts', useGetAccountsQuery(undefined, useQueryOptions(isEnabled)));
}
