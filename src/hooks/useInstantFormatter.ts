import { countDaysBetween } from '@paraphe/schema';
import { useTranslation } from 'react-i18next';
import { formatShortDate, formatTime, getLocalDate } from '../utils/formatDate';
import { useLocale } from './useLocale';

/** An `instant` ends a sentence ("on 4 Jan at 16:20"). A `timestamp` stands alone ("Today 09:41"). */
export function useInstantFormatter(
  keyPrefix: 'instant' | 'timestamp' = 'instant',
): (instant: string | number) => string {
  const { t } = useTranslation('common', { keyPrefix });
  const locale = useLocale();
  return instant => {
    const localDate = getLocalDate(instant);
    const time = formatTime(instant);
    const ageInDays = countDaysBetween(localDate, getLocalDate(Date.now()));
    if (ageInDays === 0) return t('today', { time });
    if (ageInDays === 1) return t('yesterday', { time });
    return t('other', { date: formatShortDate(localDate, locale), time });
  };
}
