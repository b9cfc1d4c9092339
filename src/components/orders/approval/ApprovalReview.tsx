import type { Account, OrderSummary } from '@paraphe/schema';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ITEM_GAP } from '../../../constants/layout';
import { Divider } from '../../common/Card';
import { SheetList } from '../../common/SheetContent';
import { Column } from '../../common/Stack';
import { ApprovalTotals } from './ApprovalTotals';
import { DebitBalances } from './DebitBalances';
import { ReviewedOrder } from './ReviewedOrder';

/** Above this count the summary comes first, since it would otherwise be out of view. */
const MAX_SHORT_LIST_LENGTH = 4;

function Separator(): ReactElement {
  return (
    <View style={styles.separator}>
      <Divider />
    </View>
  );
}

interface Props {
  orders: readonly OrderSummary[];
  debitAccount?: Account;
}

export const ApprovalReview = memo(function ApprovalReview({
  orders,
  debitAccount,
}: Props): ReactElement {
  const isLongList = orders.length > MAX_SHORT_LIST_LENGTH;
  const summary = (
    <Column gap={ITEM_GAP} style={isLongList ? styles.header : styles.footer}>
      {orders.length > 1 ? <ApprovalTotals orders={orders} /> : <Divider />}
      <DebitBalances orders={orders} debitAccount={debitAccount} />
      {isLongList && <Divider />}
    </Column>
  );
  return (
    <SheetList
      data={orders}
      renderItem={({ item }) => <ReviewedOrder order={item} />}
      // The other rows of a long list follow while the sheet slides in.
      initialNumToRender={isLongList ? 1 : orders.length}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={isLongList ? summary : null}
      ListFooterComponent={isLongList ? null : summary}
    />
  );
});

const styles = StyleSheet.create({
  separator: { paddingVertical: ITEM_GAP },
  header: { paddingBottom: ITEM_GAP },
  footer: { paddingTop: ITEM_GAP },
});
