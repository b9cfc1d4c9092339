import type { OrderStep } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../store/hooks';
import { Caption } from '../../common/AppText';

const MAX_LISTED_NAMES = 5;

export function AwaitedApprovers({ step }: { step: OrderStep }): ReactElement | null {
  const { t } = useTranslation('orders', { keyPrefix: 'circuit' });
  const userId = useAppSelector(state => state.session.enrolment?.userId);
  const { status, awaitedApprovers, required, signedCount } = step;
  if (status === 'completed' || status === 'rejected') return null;
  if (awaitedApprovers.length === 0) return <Caption>{t('unsigned')}</Caption>;

  const names = [
    ...awaitedApprovers.filter(({ id }) => id === userId).map(() => t('you')),
    ...awaitedApprovers.filter(({ id }) => id !== userId).map(({ name }) => name),
  ];
  const otherCount = names.splice(MAX_LISTED_NAMES).length;
  const lastName = otherCount > 0 ? t('others', { count: otherCount }) : names.pop();
  const conjunction = awaitedApprovers.length > required - signedCount ? 'or' : 'and';
  const nameList =
    names.length > 0 ? t(conjunction, { names: names.join(', '), lastName }) : lastName;
  return <Caption>{t(status, { names: nameList })}</Caption>;
}
