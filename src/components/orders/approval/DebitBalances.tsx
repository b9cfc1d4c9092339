import type { Account, OrderSummary } from '@paraphe/schema';
import type { ReactNode } from 'react';
import { useAccounts } from '../../../hooks/accounts/useAccounts';
import { formatAccountName } from '../../../utils/formatText';
import { AppText } from '../../common/AppText';
import { ResourceBanner } from '../../common/ResourceStatus';
import { Column } from '../../common/Stack';
import { DebitBalance } from '../DebitBalance';

interface Props {
  orders: readonly OrderSummary[];
  /** Known on Order detail. For a batch, the accounts are loaded here. */
  debitAccount?: Account;
}

export function DebitBalances({ orders, debitAccount }: Props): ReactNode {
  const overview = useAccounts(!debitAccount);
  const accounts = debitAccount
    ? [debitAccount]
    : overview.data?.banks.flatMap(bank => bank.accounts);
  if (!accounts) return <ResourceBanner resource={overview} />;
  return accounts
    .filter(account => orders.some(order => order.debitAccountId === account.id))
    .map(account => (
      <Column key={account.id}>
        <AppText variant="label">{formatAccountName(account.label, account.maskedNumber)}</AppText>
        <DebitBalance account={account} orders={orders} />
      </Column>
    ));
}
