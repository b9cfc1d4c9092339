import type { ReactElement } from 'react';
import { AppText, Caption } from './AppText';
import { SplitRow } from './SplitRow';

interface Props {
  label: string;
  value: string;
}

export function DetailRow({ label, value }: Props): ReactElement {
  return (
    <SplitRow
      start={<Caption>{label}</Caption>}
      end={
        <AppText variant="label" align="right">
          {value}
        </AppText>
      }
    />
  );
}
