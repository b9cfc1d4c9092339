import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../components/accounts/AccountRow';
import { BalanceSummaryCard } from '../../components/accounts/BalanceSummaryCard';
import { PendingOrdersCard } from '../../components/accounts/PendingOrdersCard';
import { ListCard } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ResourceSkeleton } from '../../components/common/ResourceStatus';
import { Screen } from '../../components/common/Screen';
import { ScreenContent } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Section } from '../../components/common/Section';
import { useAccounts } from '../../hooks/accounts/useAccounts';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/selectors';
import type { TabScreenProps } from '../../types/navigation';

export function HomeScreen({ navigation }: TabScreenProps<'Accounts'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const formatInstant = useInstantFormatter();
  const organisationName = useAppSelector(state => selectProfile(state)?.organisationName);
  const overview = useAccounts();
  const { banks = [], totals = [] } = overview.data ?? {};
  return (
    <Screen>
      <ScreenHeader title={t('title')} overline={organisationName} resource={overview} />
      <ScreenContent resource={overview}>
        <ResourceSkeleton resource={overview} blockHeights={[150, 72, 130, 130]} />
        {banks.length > 0 && (
          <BalanceSummaryCard
            title={t('summary', { count: banks.length })}
            amounts={totals}
            footnote={t('common:updated', { instant: formatInstant(overview.loadedAt ?? 0) })}
          />
        )}
        <PendingOrdersCard
          onPress={() => navigation.navigate('Approvals', { listFilter: 'toSign' })}
        />
        {banks.map(bank => (
          <Section key={bank.id} title={bank.name}>
            <ListCard>
              {bank.accounts.map(account => (
                <AccountRow
                  key={account.id}
                  account={account}
                  onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
                />
              ))}
            </ListCard>
          </Section>
        ))}
        {overview.data?.banks.length === 0 && (
          <EmptyState icon={Landmark} title={t('empty.title')} body={t('empty.body')} />
        )}
      </ScreenContent>
    </Screen>
  );
}
