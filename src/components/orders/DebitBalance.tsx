import { compareAmounts, sumAmounts, type Account, type OrderSummary } from '@paraphe/schema';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { formatAmount } from '../../utils/formatAmount';
import { formatShortDate } from '../../utils/formatDate';
import { AmountText } from '../common/AmountText';
import { Caption } from '../common/AppText';
import { Chip } from '../common/Chip';
import { SplitRow } from '../common/SplitRow';
import { Column } from '../common/Stack';

interface Props {
  account: Account;
  /** The orders being signed. Only those on this account and in its currency are compared. */
  orders: readonly OrderSummary[];
}

export function DebitBalance({ account, orders }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'balance' });
  const locale = useLocale();
  const { id, currency, bookedBalance, balanceDate } = account;
  const debits = orders.filter(order => order.debitAccountId === id && order.currency === currency);
  const amount = sumAmounts(debits.map(order => order.amount));
  const total = formatAmount({ amount, currency }, locale);
  return (
    <Column gap={8}>
      <SplitRow
        start={<Caption>{t('date', { date: formatShortDate(balanceDate, locale) })}</Caption>}
        end={<AmountText variant="monoSmall" money={{ amount: bookedBalance, currency }} />}
      />
      {debits.length > 0 && compareAmounts(amount, bookedBalance) > 0 && (
        <Chip
          tone="warning"
          icon={TriangleAlert}
          label={t('exceeded', { count: debits.length, total })}
        />
      )}
    </Column>
  );
}
