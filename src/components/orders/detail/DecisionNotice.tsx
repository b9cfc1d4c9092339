import type { OrderDetail } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderDecision } from '../../../hooks/orders/useOrderDecision';
import type { Resource } from '../../../hooks/useResource';
import { Notice } from '../../common/Notice';
import { DecisionFailureNotice } from '../DecisionFailureNotice';

interface Props {
  decision: OrderDecision;
  resource: Resource<OrderDetail>;
}

/** Says that the order changed, or what became of a decision that did not succeed. */
export function DecisionNotice({ decision, resource }: Props): ReactElement | null {
  const { t } = useTranslation(['orders', 'errors']);
  const { failure, isRevised } = decision;
  if (isRevised && failure?.error.code !== 'conflict') {
    return <Notice tone="warning" title={t('errors:conflict')} body={t('outcome.updatedBody')} />;
  }
  if (!failure) return null;

  const signature = resource.data?.signatures.find(
    ({ requestId, isSuperseded }) => requestId === failure.requestId && !isSuperseded,
  );
  return (
    <DecisionFailureNotice failure={failure} resource={resource}>
      {signature ? (
        <Notice tone="success" title={t(`outcome.${signature.decision}`)} />
      ) : (
        <Notice tone="error" title={t('outcome.missingTitle')} body={t('outcome.missingBody')} />
      )}
    </DecisionFailureNotice>
  );
}
