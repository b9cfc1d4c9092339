// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Locale } from '@paraphe/schema';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { RESOURCES } from './resources';

/** Each language is named in itself, so that a user can find it from the other. */
export const LANGUAGE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

const systemLanguageTag = new Intl.DateTimeFormat().resolvedOptions().locale;
export const SYSTEM_LOCALE: Locale = systemLanguageTag.startsWith('fr') ? 'fr' : 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: SYSTEM_LOCALE,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
