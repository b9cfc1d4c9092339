import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { GUTTER, ITEM_GAP, RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

interface CardProps extends ViewProps {
  color?: ColorName;
}

export function Card({ color = 'card', style, ...viewProps }: CardProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  return <View {...viewProps} style={[styles.card, { backgroundColor }, style]} />;
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: useTheme().colors.divider }]} />;
}

/** Draws a divider between its children. */
export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A card of rows, each of which has `LIST_ROW_STYLE`. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.list}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: GUTTER, gap: 6 },
  list: { paddingVertical: 2, gap: 0 },
  row: { paddingVertical: ITEM_GAP, rowGap: 3 },
  divider: { height: 1 },
});

export const LIST_ROW_STYLE = styles.row;
