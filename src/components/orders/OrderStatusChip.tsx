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

export function OrderStatusChip({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation('orders');
  return <Chip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}
