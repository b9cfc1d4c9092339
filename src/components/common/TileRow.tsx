import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../constants/colors';
import { AppText, Caption } from './AppText';
import { IconTile } from './Icon';
import { SplitRow } from './SplitRow';
import { Column, Row } from './Stack';

export interface TileRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string | null;
}

/** An icon tile, two lines of text, and `children` at the end. */
export function TileRow(props: TileRowProps & { children: ReactNode }): ReactElement {
  const { icon, tone, title, subtitle, children } = props;
  const text = (
    <>
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle !== null && <Caption>{subtitle}</Caption>}
    </>
  );
  return (
    <Row>
      <IconTile icon={icon} tone={tone} />
      <Column fill>
        <SplitRow start={text} end={children} />
      </Column>
    </Row>
  );
}
