import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import { GUTTER, RADIUS } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText, Caption } from './AppText';
import { AppTextInput } from './AppTextInput';
import { Column } from './Stack';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Shown when the field's schema refuses its value. */
  invalidMessage: string;
}

export function FormField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { control, name, label, hint, invalidMessage, style, ...inputProps } = props;
  const { colors } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const borderColor = fieldState.invalid ? colors.error : colors.outline;
  useAnnouncement(fieldState.invalid ? invalidMessage : null);
  return (
    <Column gap={6}>
      <AppText variant="label">{label}</AppText>
      <AppTextInput
        {...inputProps}
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        style={[styles.input, { borderColor, backgroundColor: colors.card }, style]}
      />
      {fieldState.invalid && (
        <Caption role="alert" variant="captionStrong" color="error">
          {invalidMessage}
        </Caption>
      )}
      {hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
});
