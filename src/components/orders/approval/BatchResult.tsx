import type { BatchApprovalResult, OrderSummary } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useErrorFormatter } from '../../../hooks/useErrorFormatter';
import { isOutcomeUnknown, type AppError } from '../../../services/appError';
import { Caption } from '../../common/AppText';
import { DividedList } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { Column } from '../../common/Stack';
import { PaymentLine } from './PaymentLine';

interface Props {
  orders: readonly OrderSummary[];
  result: BatchApprovalResult;
}

export function BatchResult({ orders, result: { approvedIds, failures } }: Props): ReactElement {
  const { t } = useTranslation('orders', { keyPrefix: 'result' });
  const formatError = useErrorFormatter();
  const currentDate = useCurrentDate();

  function formatReason(order: OrderSummary, error: AppError): string {
    if (isOutcomeUnknown(error)) return t('unconfirmed');
    const isExpired = error.code === 'conflict' && order.executionDate < currentDate;
    return isExpired ? t('expired') : formatError(error);
  }

  return (
    <>
      {approvedIds.length > 0 && (
        <Notice tone="success" title={t('approved', { count: approvedIds.length })} />
      )}
      {failures.length > 0 && (
        <Notice tone="error" title={t('failed', { count: failures.length })} />
      )}
      <DividedList>
        {orders.map(order => {
          const failure = failures.find(({ id }) => id === order.id);
          return (
            failure && (
              <Column key={order.id} role="group" aria-label={order.beneficiaryName}>
                <PaymentLine order={order} />
                <Caption variant="captionStrong" color="error">
                  {formatReason(order, failure)}
                </Caption>
              </Column>
            )
          );
        })}
      </DividedList>
    </>
  );
}
