import { formatIban, type OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { AmountText } from '../../common/AmountText';
import { AppText, Caption } from '../../common/AppText';
import { SplitRow } from '../../common/SplitRow';
import { Column } from '../../common/Stack';

/** Who is paid, how much, and to which account. */
export function PaymentLine({ order }: { order: OrderSummary }): ReactElement {
  return (
    <Column>
      <SplitRow
        align="flex-start"
        start={<AppText variant="bodyStrong">{order.beneficiaryName}</AppText>}
        end={<AmountText money={order} />}
      />
      <Caption variant="monoSmall">{formatIban(order.beneficiaryIban)}</Caption>
    </Column>
  );
}
