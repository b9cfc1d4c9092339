import type { Locale } from '@paraphe/schema';
import { createContext, useContext } from 'react';
import { SYSTEM_LOCALE } from '../i18n';

// Every amount and date reads the locale, and a context is much cheaper to mount than useTranslation.
export const LocaleContext = createContext<Locale>(SYSTEM_LOCALE);

export function useLocale(): Locale {
  return useContext(LocaleContext);
}
