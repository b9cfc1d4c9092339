import type { ListFilter, OrderSummary } from '@paraphe/schema';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ITEM_GAP } from '../../../constants/layout';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { PagedResource } from '../../../hooks/useResource';
import type { TabScreenProps } from '../../../types/navigation';
import { createOrderSearch } from '../../../utils/searchOrders';
import { EmptyState } from '../../common/EmptyState';
import { ScreenList } from '../../common/ScreenContent';
import { Column } from '../../common/Stack';
import { ListFilterTabs } from './ListFilterTabs';
import { OrderRow } from './OrderRow';
import { OrderSearchBar } from './OrderSearchBar';

interface Props {
  listFilter: ListFilter;
  resource: PagedResource<OrderSummary[]>;
  queue: readonly OrderSummary[];
  onToggle(order: OrderSummary): void;
  onSelectAll(orders: readonly OrderSummary[]): void;
}

export const OrderList = memo(function OrderList(props: Props): ReactElement {
  const { listFilter, resource, queue, onToggle, onSelectAll } = props;
  const { t } = useTranslation('orders');
  const navigation = useNavigation<TabScreenProps<'Approvals'>['navigation']>();
  const currentDate = useCurrentDate();
  const isSearchable = listFilter === 'toSign' && queue.length > 0;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchOrders = useMemo(() => createOrderSearch(queue), [queue]);
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  return (
    <ScreenList
      resource={resource}
      items={isSearchable ? searchOrders(deferredQuery) : resource.data}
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
              onSelectAll={() => onSelectAll(searchOrders(query))}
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
          onToggle={listFilter === 'toSign' ? onToggle : undefined}
          onOpen={openOrder}
        />
      )}
    />
  );
});
