import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { LIST_ROW_STYLE } from './Card';
import { Icon } from './Icon';
import { TileRow, type TileRowProps } from './TileRow';
import { Touchable } from './Touchable';

export function LinkRow({ onPress, ...content }: TileRowProps & { onPress(): void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={LIST_ROW_STYLE}>
      <TileRow {...content}>
        <Icon icon={ChevronRight} />
      </TileRow>
    </Touchable>
  );
}
