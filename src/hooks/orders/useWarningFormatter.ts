import type { Warning } from '@paraphe/schema';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../utils/formatAmount';
import { formatDate } from '../../utils/formatDate';
import { preventLineBreaks } from '../../utils/formatText';
import { useLocale } from '../useLocale';

/** Returns a function that explains a warning in one plain sentence or two. */
export function useWarningFormatter(): (warning: Warning, currency: string) => string {
  const { t } = useTranslation('orders', { keyPrefix: 'warnings' });
  const { t: translateCountry } = useTranslation('countries');
  const locale = useLocale();
  const formatCountry = (code: string): string => translateCountry(code, { defaultValue: code });

  return (warning, currency) => {
    switch (warning.kind) {
      case 'ibanChanged':
        return t('ibanChanged.body', {
          date: formatDate(warning.previousPaymentDate, locale, 'long'),
          iban: preventLineBreaks(warning.previousMaskedIban),
          previousCountry: formatCountry(warning.previousCountry),
          currentCountry: formatCountry(warning.currentCountry),
        });
      case 'possibleDuplicate':
        return t('possibleDuplicate.body', {
          date: formatDate(warning.otherExecutionDate, locale, 'long'),
        });
      case 'beneficiaryMismatch':
        return warning.suggestedName
          ? t('beneficiaryMismatch.suggestedName', { name: warning.suggestedName })
          : t(`beneficiaryMismatch.${warning.result}`);
      case 'newBeneficiary':
        return t('newBeneficiary.body');
      case 'unusualAmount':
        return t('unusualAmount.body', {
          amount: formatAmount({ amount: warning.largestPreviousAmount, currency }, locale),
        });
    }
  };
}
