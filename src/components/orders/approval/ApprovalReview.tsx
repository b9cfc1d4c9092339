import type { Account, OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useAccounts } from '../../../hooks/accounts/useAccounts';
import { formatAccountName } from '../../../utils/formatText';
import { AppText } from '../../common/AppText';
import { DividedList } from '../../common/Card';
import { ResourceBanner } from '../../common/ResourceStatus';
import { Column } from '../../common/Stack';
import { DebitBalance } from '../DebitBalance';
import { WarningNotice } from '../WarningNotice';
import { ApprovalTotals } from './ApprovalTotals';
import { PaymentLine } from './PaymentLine';

interface Props {
  orders: readonly OrderSummary[];
  /** Known on Order detail. For a batch, the accounts are loaded here. */
  debitAccount?: Account;
}

export function ApprovalReview({ orders, debitAccount }: Props): ReactElement {
  const overview = useAccounts(!debitAccount);
  const debitAccounts = debitAccount
    ? [debitAccount]
    : overview.data?.banks
        .flatMap(bank => bank.accounts)
        .filter(account => orders.some(order => order.debitAccountId === account.id));
  return (
    <>
      <DividedList>
        {orders.map(order => (
          <Column key={order.id} gap={8}>
            <PaymentLine order={order} />
            {order.warnings.map(warning => (
              <WarningNotice key={warning.kind} warning={warning} currency={order.currency} />
            ))}
          </Column>
        ))}
      </DividedList>
      <ApprovalTotals orders={orders} />
      {debitAccounts?.map(account => (
        <Column key={account.id}>
          <AppText variant="label">
            {formatAccountName(account.label, account.maskedNumber)}
          </AppText>
          <DebitBalance account={account} orders={orders} />
        </Column>
      ))}
      {!debitAccounts && <ResourceBanner resource={overview} />}
    </>
  );
}
