import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { DeferredUpdate } from '../../components/common/Deferred';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ApprovalSheet } from '../../components/orders/approval/ApprovalSheet';
import {
  BatchFailureNotice,
  DeselectionNotice,
  ExclusionNotice,
} from '../../components/orders/list/BatchNotices';
import { SelectedOrdersContext } from '../../components/orders/list/OrderCheckbox';
import { OrderList } from '../../components/orders/list/OrderList';
import { SelectionBar } from '../../components/orders/list/SelectionBar';
import { useBatchApproval } from '../../hooks/orders/useBatchApproval';
import { useOrderList } from '../../hooks/orders/useOrderList';
import type { TabScreenProps } from '../../types/navigation';

export function ApprovalsScreen({ route }: TabScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { listFilter } = route.params;
  const isQueue = listFilter === 'toSign';
  const { resource, queue } = useOrderList(listFilter);
  const { selection, approval, failure, canCancel, cancelBatch } = useBatchApproval(queue);
  const cancelButton = <Button variant="text" label={t('common:cancel')} onPress={cancelBatch} />;
  return (
    <Screen>
      <DeferredUpdate>
        <ScreenHeader
          title={t('title')}
          resource={resource}
          action={isQueue && canCancel && cancelButton}
        >
          {isQueue && failure && <BatchFailureNotice failure={failure} queue={resource} />}
          {isQueue && !failure && <DeselectionNotice orders={selection.updatedOrders} />}
          {isQueue && <ExclusionNotice selection={selection} />}
        </ScreenHeader>
      </DeferredUpdate>
      <SelectedOrdersContext value={selection.orders}>
        <OrderList
          listFilter={listFilter}
          resource={resource}
          queue={queue}
          onToggle={selection.toggleOrder}
          onSelectAll={selection.selectOrders}
        />
      </SelectedOrdersContext>
      <DeferredUpdate>
        {isQueue && selection.orders.length > 0 && (
          <SelectionBar
            orders={selection.orders}
            onReview={() => approval.openConfirmation(selection.orders)}
          />
        )}
      </DeferredUpdate>
      {approval.confirmation && <ApprovalSheet approval={approval} {...approval.confirmation} />}
    </Screen>
  );
}
