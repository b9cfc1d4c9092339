import type { Money } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AmountText, HeadlineAmount } from '../common/AmountText';
import { Caption } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Stack';

interface Props {
  title: string;
  /** The first amount is the headline. */
  amounts: readonly Money[];
  footnote: string;
}

export function BalanceSummaryCard({ title, amounts, footnote }: Props): ReactElement {
  const [headline, ...otherAmounts] = amounts;
  return (
    <Card color="primary" role="group" aria-label={title}>
      <Caption color="onPrimarySecondary">{title}</Caption>
      {headline && <HeadlineAmount money={headline} color="onPrimary" />}
      {otherAmounts.length > 0 && (
        <Row wrap style={styles.otherAmounts}>
          {otherAmounts.map(money => (
            <Column key={money.currency} align="flex-start" style={styles.otherAmount}>
              <Caption color="onPrimarySecondary">{money.currency}</Caption>
              <AmountText money={money} color="onPrimary" style={styles.otherAmount} />
            </Column>
          ))}
        </Row>
      )}
      <Caption color="onPrimarySecondary">{footnote}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  otherAmounts: { columnGap: 18, rowGap: 8, marginVertical: 4 },
  otherAmount: { maxWidth: '100%' },
});
