import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '../../constants/typography';
import { useActivityRecorder } from '../../hooks/useActivityRecorder';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  onChangeText(text: string): void;
}

export function AppTextInput({ style, onChangeText, ...inputProps }: Props): ReactElement {
  const { colors } = useTheme();
  const recordActivity = useActivityRecorder();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      {...inputProps}
      style={[TYPOGRAPHY.input, { color: colors.text, outlineColor: colors.primary }, style]}
      onChangeText={text => {
        // Touches on the system keyboard do not reach the app.
        recordActivity();
        onChangeText(text);
      }}
    />
  );
}
