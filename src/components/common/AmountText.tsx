import type { Money } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { GUTTER, ITEM_GAP, TOUCH_TARGET_SIZE } from '../../constants/layout';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import { useLocale } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { formatAmount } from '../../utils/formatAmount';
import { getSharedStyle } from '../../utils/getSharedStyle';
import { AppText, type AppTextProps } from './AppText';

/** The advance of a Spline Sans Mono glyph, in em, with a margin for rounding. */
const GLYPH_WIDTH = 0.62;
const MIN_FONT_SIZE = 11;
const CARD_INSET = 4 * GUTTER;
const ROW_INSET = CARD_INSET + TOUCH_TARGET_SIZE + ITEM_GAP;

interface Props extends AppTextProps {
  money: Money;
  prefix?: string;
  /** The part of the window's width that the amount cannot use. */
  inset?: number;
}

/** Shrinks to stay on one line, and wraps at the smallest size. It is never truncated. */
export function AmountText(props: Props): ReactElement {
  const { money, prefix = '', inset = ROW_INSET, variant = 'mono', style, ...textProps } = props;
  const { width, fontScale } = useTheme().window;
  const text = prefix + formatAmount(money, useLocale());
  const textWidthEm = text.length * GLYPH_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const fittingSize = Math.max(MIN_FONT_SIZE, Math.floor((width - inset) / textWidthEm));
  const fontSize = Math.min(TYPOGRAPHY[variant].fontSize, fittingSize);
  return (
    <AppText
      variant={variant}
      align="right"
      {...textProps}
      style={[getSharedStyle('fontSize', fontSize), style]}
    >
      {text}
    </AppText>
  );
}

export function HeadlineAmount(props: Props): ReactElement {
  return <AmountText variant="monoDisplay" align={undefined} inset={CARD_INSET} {...props} />;
}
