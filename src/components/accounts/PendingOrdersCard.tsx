import Signature from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/selectors';
import { ListCard } from '../common/Card';
import { LinkRow } from '../common/LinkRow';

export function PendingOrdersCard({ onPress }: { onPress(): void }): ReactElement | null {
  const { t } = useTranslation('accounts');
  const { toSignCount = 0, expiringTodayCount = 0 } = useAppSelector(selectProfile) ?? {};
  if (toSignCount === 0) return null;
  return (
    <ListCard>
      <LinkRow
        icon={Signature}
        tone="warning"
        title={t('toSign', { count: toSignCount })}
        subtitle={expiringTodayCount > 0 ? t('expiringToday', { count: expiringTodayCount }) : null}
        onPress={onPress}
      />
    </ListCard>
  );
}
