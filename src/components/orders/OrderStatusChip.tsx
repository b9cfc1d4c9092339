import type { OrderStatus } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/colors';
import { Chip } from '../common/Chip';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  pending: 'primary',
  approved: 'success',
  sent: 'success',
  rejected: 'error',
  expired: 'neutral',
};

interface Props {
  status: OrderStatus;
  isDueToday?: boolean;
}

export function OrderStatusChip({ status, isDueToday }: Props): ReactElement {
  const { t } = useTranslation('orders');
  if (status === 'pending' && isDueToday) return <Chip tone="warning" label={t('expiresToday')} />;
  return <Chip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
