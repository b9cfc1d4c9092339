import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ITEM_GAP } from '../../constants/layout';
import { Heading } from './AppText';

interface Props {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: Props): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 8, gap: ITEM_GAP },
});
