import type { AccountTransaction } from '@paraphe/schema';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceSummaryCard } from '../../components/accounts/BalanceSummaryCard';
import { TransactionFilterBar } from '../../components/accounts/TransactionFilterBar';
import { TransactionRow } from '../../components/accounts/TransactionRow';
import { TransactionSheet } from '../../components/accounts/TransactionSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenList } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { ITEM_GAP } from '../../constants/layout';
import { useAccountDetail } from '../../hooks/accounts/useAccountDetail';
import { useLocale } from '../../hooks/useLocale';
import type { StackScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/formatDate';
import { preventLineBreaks } from '../../utils/formatText';

export function AccountDetailScreen(props: StackScreenProps<'AccountDetail'>): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  const { account, bankName, transactions, filters, setFilters } = useAccountDetail(
    props.route.params.accountId,
  );
  const [openTransaction, setOpenTransaction] = useState<AccountTransaction | null>(null);
  const isFiltered = filters.direction !== 'all' || filters.dateRange !== null;
  const items = transactions.data;
  return (
    <Screen>
      <ScreenHeader
        title={account?.label ?? t('account')}
        resource={transactions}
        onBack={props.navigation.goBack}
      />
      {account && (
        <ScreenList
          resource={transactions}
          items={items}
          nextPageLabel={t('transactions.older')}
          header={
            <Column gap={ITEM_GAP}>
              <BalanceSummaryCard
                title={`${bankName} · ${preventLineBreaks(account.maskedNumber)}`}
                amounts={[{ amount: account.bookedBalance, currency: account.currency }]}
                footnote={t('balanceDate', {
                  date: formatDate(account.balanceDate, locale, 'long'),
                })}
              />
              <TransactionFilterBar filters={filters} onChange={setFilters} />
            </Column>
          }
          emptyState={
            <EmptyState
              icon={ReceiptText}
              title={t('transactions.emptyTitle')}
              body={t(isFiltered ? 'transactions.noMatch' : 'transactions.emptyBody')}
            />
          }
          renderItem={({ item, index }) => (
            <TransactionRow
              transaction={item}
              currency={account.currency}
              isFirstOfDay={items?.[index - 1]?.bookingDate !== item.bookingDate}
              isLastOfDay={items?.[index + 1]?.bookingDate !== item.bookingDate}
              onPress={setOpenTransaction}
            />
          )}
        />
      )}
      {account && openTransaction && (
        <TransactionSheet
          account={account}
          transaction={openTransaction}
          onClose={() => setOpenTransaction(null)}
        />
      )}
    </Screen>
  );
}
