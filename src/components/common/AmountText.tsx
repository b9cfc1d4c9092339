import type { Money } from '@paraphe/schema';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { GUTTER } from '../../constants/layout';
import { TYPOGRAPHY } from '../../constants/typography';
import { useLocale } from '../../hooks/useLocale';
import { formatAmount } from '../../utils/formatAmount';
import { AppText, type AppTextProps } from './AppText';

/** The advance of a Spline Sans Mono glyph, in em, with a margin for rounding. */
const GLYPH_WIDTH = 0.62;
const MIN_HEADLINE_SIZE = 14;

interface Props extends AppTextProps {
  money: Money;
  prefix?: string;
}

export function AmountText({ money, prefix = '', ...textProps }: Props): ReactElement {
  return (
    <AppText variant="mono" align="right" {...textProps}>
      {prefix + formatAmount(money, useLocale())}
    </AppText>
  );
}

/** A large amount in a card. It shrinks to stay on one line, and wraps at the smallest size. */
export function HeadlineAmount({ money, prefix = '', ...textProps }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const text = prefix + formatAmount(money, useLocale());
  const fittingSize = Math.floor((width - 4 * GUTTER) / (text.length * GLYPH_WIDTH * fontScale));
  const fontSize = Math.min(
    TYPOGRAPHY.monoDisplay.fontSize,
    Math.max(MIN_HEADLINE_SIZE, fittingSize),
  );
  return (
    <AppText variant="monoDisplay" {...textProps} style={{ fontSize }}>
      {text}
    </AppText>
  );
}
