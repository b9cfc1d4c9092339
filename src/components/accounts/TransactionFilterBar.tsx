import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TransactionFilters } from '../../hooks/accounts/useAccountDetail';
import { useLocale } from '../../hooks/useLocale';
import { formatShortDate } from '../../utils/formatDate';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { Row } from '../common/Stack';
import { DateRangeSheet } from './DateRangeSheet';

const DIRECTIONS = ['all', 'credit', 'debit'] as const;

interface Props {
  filters: TransactionFilters;
  onChange(filters: TransactionFilters): void;
}

export function TransactionFilterBar({ filters, onChange }: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const locale = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const datesLabel = filters.dateRange
    ? t('dates.range', {
        fromDate: formatShortDate(filters.dateRange.fromDate, locale),
        toDate: formatShortDate(filters.dateRange.toDate, locale),
      })
    : t('dates.action');
  return (
    <Row wrap gap={8}>
      <View style={styles.directions}>
        <SegmentedControl
          options={DIRECTIONS.map(value => ({ value, label: t(`directions.${value}`) }))}
          value={filters.direction}
          onChange={direction => onChange({ ...filters, direction })}
        />
      </View>
      <Button
        variant="tinted"
        icon={Calendar}
        label={datesLabel}
        style={styles.dates}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={filters.dateRange}
          onClose={() => setIsSheetOpen(false)}
          onApply={dateRange => {
            setIsSheetOpen(false);
            onChange({ ...filters, dateRange });
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  directions: { flexGrow: 100, flexBasis: 180 },
  dates: { flexGrow: 1, flexShrink: 1 },
});
