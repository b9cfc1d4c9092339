import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { getSharedStyle } from '../../utils/getSharedStyle';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        getSharedStyle('color', colors[color]),
        getSharedStyle('textAlign', align),
        style,
      ]}
    />
  );
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

export function Heading(props: AppTextProps): ReactElement {
  return <AppText variant="heading" role="heading" {...props} />;
}
