import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenList } from '../../components/common/ScreenContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Column } from '../../components/common/Stack';
import { ApprovalSheet } from '../../components/orders/approval/ApprovalSheet';
import {
  BatchFailureNotice,
  DeselectionNotice,
  ExclusionNotice,
} from '../../components/orders/list/BatchNotices';
import { ListFilterTabs } from '../../components/orders/list/ListFilterTabs';
import { OrderRow } from '../../components/orders/list/OrderRow';
import { OrderSearchBar } from '../../components/orders/list/OrderSearchBar';
import { SelectionBar } from '../../components/orders/list/SelectionBar';
import { ITEM_GAP } from '../../constants/layout';
import { useBatchApproval } from '../../hooks/orders/useBatchApproval';
import { useOrderList } from '../../hooks/orders/useOrderList';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import type { TabScreenProps } from '../../types/navigation';

export function ApprovalsScreen({ navigation, route }: TabScreenProps<'Approvals'>): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { listFilter } = route.params;
  const isQueue = listFilter === 'toSign';
  const currentDate = useCurrentDate();
  const { resource, queue, visibleOrders, query, setQuery } = useOrderList(listFilter);
  const batch = useBatchApproval(queue);
  const { selection, approval, failure } = batch;
  const isSearchable = isQueue && queue.length > 0;
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );
  const cancelButton = (
    <Button variant="text" label={t('common:cancel')} onPress={batch.cancelBatch} />
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        resource={resource}
        action={isQueue && batch.canCancel && cancelButton}
      >
        {isQueue && failure && <BatchFailureNotice failure={failure} queue={resource} />}
        {isQueue && !failure && <DeselectionNotice orders={selection.updatedOrders} />}
        {isQueue && <ExclusionNotice selection={selection} />}
      </ScreenHeader>
      <ScreenList
        resource={resource}
        items={visibleOrders}
        nextPageLabel={t('older')}
        header={
          <Column gap={ITEM_GAP}>
            <ListFilterTabs
              value={listFilter}
              toSignCount={queue.length}
              onChange={value => navigation.setParams({ listFilter: value })}
            />
            {isSearchable && (
              <OrderSearchBar
                query={query}
                onChangeQuery={setQuery}
                onSelectAll={() => selection.selectOrders(visibleOrders ?? [])}
              />
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon={isSearchable ? Search : Inbox}
            title={t(isSearchable ? 'search.emptyTitle' : `empty.${listFilter}.title`)}
            body={t(isSearchable ? 'search.emptyBody' : `empty.${listFilter}.body`)}
          />
        }
        renderItem={({ item }) => (
          <OrderRow
            order={item}
            currentDate={currentDate}
            isSelected={selection.orders.includes(item)}
            onToggle={isQueue ? selection.toggleOrder : undefined}
            onOpen={openOrder}
          />
        )}
      />
      {isQueue && selection.orders.length > 0 && (
        <SelectionBar
          orders={selection.orders}
          onReview={() => approval.openConfirmation(selection.orders)}
        />
      )}
      {approval.confirmation && <ApprovalSheet approval={approval} {...approval.confirmation} />}
    </Screen>
  );
}
