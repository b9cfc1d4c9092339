import { countDaysBetween } from '@paraphe/schema';
import { useTranslation } from 'react-i18next';
import { formatDate, formatTime, getLocalDate } from '../utils/formatDate';
import { useLocale } from './useLocale';

/** Returns a function that yields "today at 09:41" or "on 4 Jan 2027 at 16:20". */
export function useInstantFormatter(): (instant: string | number) => string {
  const { t } = useTranslation();
  const locale = useLocale();
  return instant => {
    const localDate = getLocalDate(instant);
    const time = formatTime(instant);
    const ageInDays = countDaysBetween(localDate, getLocalDate(Date.now()));
    if (ageInDays === 0) return t('instant.today', { time });
    if (ageInDays === 1) return t('instant.yesterday', { time });
    return t('instant.other', { date: formatDate(localDate, locale, 'medium'), time });
  };
}
