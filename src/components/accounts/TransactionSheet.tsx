import type { Account, AccountTransaction } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { formatDate } from '../../utils/formatDate';
import { formatAccountName } from '../../utils/formatText';
import { HeadlineAmount } from '../common/AmountText';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Sheet } from '../common/Sheet';
import { getAmountProps } from './transactionAmount';

interface Props {
  account: Account;
  transaction: AccountTransaction;
  onClose(): void;
}

export function TransactionSheet({ account, transaction, onClose }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  return (
    <Sheet title={t('transaction.title')} onClose={onClose}>
      <HeadlineAmount {...getAmountProps(transaction, account.currency)} />
      <AppText variant="bodyStrong">{transaction.label}</AppText>
      <Divider />
      {transaction.counterparty !== null && (
        <DetailRow label={t('transaction.counterparty')} value={transaction.counterparty} />
      )}
      {(['bookingDate', 'valueDate'] as const).map(field => (
        <DetailRow
          key={field}
          label={t(`transaction.${field}`)}
          value={formatDate(transaction[field], locale, 'long')}
        />
      ))}
      <DetailRow
        label={t('account')}
        value={formatAccountName(account.label, account.maskedNumber)}
      />
    </Sheet>
  );
}
