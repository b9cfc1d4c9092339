import type { AccountTransaction } from '@paraphe/schema';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS } from '../../constants/layout';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../utils/formatDate';
import { AmountText } from '../common/AmountText';
import { AppText, Caption } from '../common/AppText';
import { Divider, LIST_ROW_STYLE } from '../common/Card';
import { SplitRow } from '../common/SplitRow';
import { Touchable } from '../common/Touchable';
import { getAmountProps } from './transactionAmount';

interface Props {
  transaction: AccountTransaction;
  currency: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onPress(transaction: AccountTransaction): void;
}

/** The rows of one day join into one card under the day's heading. */
export const TransactionRow = memo(function TransactionRow(props: Props): ReactElement {
  const { transaction, currency, isFirstOfDay, isLastOfDay, onPress } = props;
  const locale = useLocale();
  const backgroundColor = useTheme().colors.card;
  return (
    <>
      {isFirstOfDay && (
        <Caption role="heading" variant="captionStrong" style={styles.day}>
          {formatDate(transaction.bookingDate, locale, 'weekday')}
        </Caption>
      )}
      <View
        style={[
          styles.card,
          { backgroundColor },
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <Touchable onPress={() => onPress(transaction)} style={LIST_ROW_STYLE}>
          <SplitRow
            start={
              <>
                <AppText variant="bodyStrong">{transaction.label}</AppText>
                {transaction.counterparty !== null && <Caption>{transaction.counterparty}</Caption>}
              </>
            }
            end={<AmountText {...getAmountProps(transaction, currency)} />}
          />
        </Touchable>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  day: { marginTop: 6, marginBottom: 10 },
  card: { paddingHorizontal: GUTTER },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: 12,
  },
});
