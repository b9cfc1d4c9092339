import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { AppText, Heading } from './AppText';
import { IconTile } from './Icon';
import { Column } from './Stack';

interface Props {
  icon: LucideIcon;
  title: string;
  body: string;
}

export function EmptyState({ icon, title, body }: Props): ReactElement {
  return (
    <Column gap={10} style={styles.container}>
      <Column align="center" style={styles.icon}>
        <IconTile icon={icon} size={72} />
      </Column>
      <Heading align="center">{title}</Heading>
      <AppText color="secondaryText" align="center">
        {body}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: GUTTER, paddingVertical: 40 },
  icon: { marginBottom: 8 },
});
