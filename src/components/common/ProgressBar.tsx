import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { useTheme } from '../../hooks/useTheme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  width: number;
}

export function ProgressBar(props: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Bar
      {...props}
      animated={false}
      height={6}
      borderWidth={0}
      color={colors.primary}
      unfilledColor={colors.primaryContainer}
    />
  );
}
