import type { ReactElement } from 'react';
import { PlatformColor, StyleSheet, Text } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { DatePickerProps } from '../platformServices';

/** The picker returns an instant whose local date is the selected one. */
function toCalendarDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()))
    .toISOString()
    .slice(0, 10);
}

export function DatePicker({
  value,
  maximumDate,
  locale,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      isVisible
      mode="date"
      // A date with a time and no offset is parsed as local time; a date alone would be UTC.
      date={new Date(`${value}T12:00:00`)}
      maximumDate={new Date(`${maximumDate}T23:59:59`)}
      locale={locale}
      customHeaderIOS={() => (
        <Text accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
      )}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={date => onConfirm(toCalendarDate(date))}
      onCancel={onCancel}
    />
  );
}

const styles = StyleSheet.create({
  title: { color: PlatformColor('label'), fontSize: 17, paddingTop: 16, textAlign: 'center' },
});
