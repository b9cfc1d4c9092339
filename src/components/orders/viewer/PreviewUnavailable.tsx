import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/EmptyState';
import { ScreenContent } from '../../common/ScreenContent';

export function PreviewUnavailable(props: { reason: 'unsupported' | 'unreadable' }): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'viewer' });
  return (
    <ScreenContent>
      <EmptyState icon={FileX} title={t('unavailable')} body={t(props.reason)} />
    </ScreenContent>
  );
}
