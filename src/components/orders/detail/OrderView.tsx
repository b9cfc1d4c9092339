import {
  MAX_COMMENT_LENGTH,
  MAX_REASON_LENGTH,
  type Attachment,
  type OrderDetail,
  type OrderSummary,
} from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommentForm } from '../../../hooks/orders/useCommentForm';
import { useOrderDecision } from '../../../hooks/orders/useOrderDecision';
import { useLocale } from '../../../hooks/useLocale';
import type { Resource } from '../../../hooks/useResource';
import { formatAmount } from '../../../utils/formatAmount';
import { ResourceSkeleton } from '../../common/ResourceStatus';
import { ScreenContent } from '../../common/ScreenContent';
import { ScreenHeader } from '../../common/ScreenHeader';
import { ApprovalSheet } from '../approval/ApprovalSheet';
import { CircuitTimeline } from './CircuitTimeline';
import { DecisionBar } from './DecisionBar';
import { DecisionNotice } from './DecisionNotice';
import { OrderCard } from './OrderCard';
import { OrderEvidence } from './OrderEvidence';
import { OrderWarnings } from './OrderWarnings';
import { TextFormSheet } from './TextFormSheet';

interface Props {
  order: OrderSummary;
  detail: OrderDetail | undefined;
  resource: Resource<OrderDetail>;
  onOpenAttachment(attachment: Attachment): void;
  onBack(): void;
}

export function OrderView({
  order,
  detail,
  resource,
  onOpenAttachment,
  onBack,
}: Props): ReactElement {
  const { t } = useTranslation('orders');
  const locale = useLocale();
  const decision = useOrderDecision(order);
  const comment = useCommentForm(order.id);
  const { approval, rejection, orderToReject } = decision;
  const debitAccount = resource.data?.debitAccount;
  return (
    <>
      <ScreenHeader title={t('detail.title')} resource={resource} onBack={onBack}>
        <DecisionNotice decision={decision} resource={resource} />
      </ScreenHeader>
      <ScreenContent resource={resource}>
        <OrderCard order={order} debitAccount={detail?.debitAccount} />
        <OrderWarnings order={order} decision={decision} />
        {detail ? (
          <>
            <CircuitTimeline order={detail} />
            <OrderEvidence
              order={detail}
              onOpenAttachment={onOpenAttachment}
              onAddComment={comment.openForm}
            />
          </>
        ) : (
          <ResourceSkeleton resource={{ ...resource, data: detail }} blockHeights={[140, 120]} />
        )}
      </ScreenContent>
      <DecisionBar order={order} isDetailLoaded={detail !== undefined} decision={decision} />

      {approval.confirmation && (
        <ApprovalSheet approval={approval} debitAccount={debitAccount} {...approval.confirmation} />
      )}
      {rejection.isOpen && (
        <TextFormSheet
          keyPrefix="rejection"
          tone="error"
          maxLength={MAX_REASON_LENGTH}
          form={rejection}
          description={t('rejection.description', {
            amount: formatAmount(orderToReject, locale),
            name: orderToReject.beneficiaryName,
          })}
        />
      )}
      {comment.isOpen && (
        <TextFormSheet
          keyPrefix="comment"
          maxLength={MAX_COMMENT_LENGTH}
          form={comment}
          description={t('comment.description')}
        />
      )}
    </>
  );
}
