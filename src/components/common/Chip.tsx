import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Chip({ label, tone = 'primary', icon }: Props): ReactElement {
  const backgroundColor = useTheme().colors[`${tone}Container`];
  return (
    <Row gap={5} style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={tone} size={13} />}
      <AppText variant="chip" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', borderRadius: RADIUS.tile, paddingHorizontal: 10, paddingVertical: 5 },
  label: { flexShrink: 1 },
});
