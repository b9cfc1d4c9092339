import { addDays, findDateRangeError, MAX_DATE_RANGE_DAYS, type DateRange } from '@paraphe/schema';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../common/Button';
import { DividedList } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { Row } from '../common/Stack';

const PRESET_DAY_COUNTS = [7, 30, MAX_DATE_RANGE_DAYS];

interface Props {
  initialRange: DateRange | null;
  onApply(dateRange: DateRange | null): void;
  onClose(): void;
}

function createRecentRange(toDate: string, dayCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

export function DateRangeSheet({ initialRange, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { DatePicker } = useServices();
  const locale = useLocale();
  const currentDate = useCurrentDate();
  const [range, setRange] = useState(initialRange ?? createRecentRange(currentDate, 30));
  const [editedField, setEditedField] = useState<keyof DateRange | null>(null);
  const rangeError = findDateRangeError(range);
  return (
    <Sheet title={t('dates.title')} onClose={onClose}>
      <Row wrap gap={8}>
        {PRESET_DAY_COUNTS.map(dayCount => (
          <Button
            key={dayCount}
            variant="tinted"
            label={t('dates.lastDays', { dayCount })}
            onPress={() => onApply(createRecentRange(currentDate, dayCount))}
          />
        ))}
      </Row>
      <View>
        <DividedList>
          {(['fromDate', 'toDate'] as const).map(field => (
            <LinkRow
              key={field}
              icon={Calendar}
              title={t(`dates.${field}`)}
              subtitle={formatDate(range[field], locale, 'long')}
              onPress={() => setEditedField(field)}
            />
          ))}
        </DividedList>
      </View>
      {rangeError && <Notice tone="error" title={t(`dates.${rangeError}`)} />}
      <Button
        label={t('dates.apply')}
        isDisabled={rangeError !== null}
        onPress={() => onApply(range)}
      />
      {initialRange && (
        <Button variant="text" label={t('dates.clear')} onPress={() => onApply(null)} />
      )}
      {editedField && (
        <DatePicker
          value={range[editedField]}
          maximumDate={currentDate}
          locale={locale}
          title={t(`dates.${editedField}`)}
          confirmLabel={t('common:confirm')}
          cancelLabel={t('common:cancel')}
          onCancel={() => setEditedField(null)}
          onConfirm={date => {
            setEditedField(null);
            setRange({ ...range, [editedField]: date });
          }}
        />
      )}
    </Sheet>
  );
}
