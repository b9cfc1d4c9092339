import enAccounts from './locales/en/accounts.json';
import enAlerts from './locales/en/alerts.json';
import enAuth from './locales/en/auth.json';
import enCommon from './locales/en/common.json';
import enCountries from './locales/en/countries.json';
import enErrors from './locales/en/errors.json';
import enOrders from './locales/en/orders.json';
import enSettings from './locales/en/settings.json';
import frAccounts from './locales/fr/accounts.json';
import frAlerts from './locales/fr/alerts.json';
import frAuth from './locales/fr/auth.json';
import frCommon from './locales/fr/common.json';
import frCountries from './locales/fr/countries.json';
import frErrors from './locales/fr/errors.json';
import frOrders from './locales/fr/orders.json';
import frSettings from './locales/fr/settings.json';

// The country names are from Unicode CLDR, since Hermes has no Intl.DisplayNames.
export const RESOURCES = {
  en: {
    accounts: enAccounts,
    alerts: enAlerts,
    auth: enAuth,
    common: enCommon,
    countries: enCountries,
    errors: enErrors,
    orders: enOrders,
    settings: enSettings,
  },
  fr: {
    accounts: frAccounts,
    alerts: frAlerts,
    auth: frAuth,
    common: frCommon,
    countries: frCountries,
    errors: frErrors,
    orders: frOrders,
    settings: frSettings,
  },
};
