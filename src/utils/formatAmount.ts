import type { Locale, Money } from '@paraphe/schema';

// The bundled fonts lack U+202F, the usual French group separator.
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';

// Every other currency shows its ISO code, since it shares its symbol or has none in the fonts.
const CURRENCY_SYMBOLS: Record<string, string> = { EUR: '€', USD: '$', GBP: '£', JPY: '¥' };

const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);

/** Formats the decimal string directly, because Intl.NumberFormat on Hermes loses digits. */
export function formatAmount({ amount, currency }: Money, locale: Locale): string {
  const [integerDigits = '', decimalDigits = '00'] = amount.replace('-', '').split('.');
  const [groupSeparator, decimalSeparator] = locale === 'fr' ? [NO_BREAK_SPACE, ','] : [',', '.'];
  const hasDecimals = !ZERO_DECIMAL_CURRENCIES.has(currency) || decimalDigits !== '00';
  const digits =
    integerDigits.replace(/\B(?=(\d{3})+$)/g, groupSeparator) +
    (hasDecimals ? decimalSeparator + decimalDigits : '');
  const sign = amount.startsWith('-') ? MINUS_SIGN : '';
  const symbol = CURRENCY_SYMBOLS[currency];
  return locale === 'fr'
    ? `${sign}${digits}${NO_BREAK_SPACE}${symbol ?? currency}`
    : `${sign}${symbol ?? currency + NO_BREAK_SPACE}${digits}`;
}

export function formatAmountList(amounts: readonly Money[], locale: Locale): string {
  return amounts.map(money => formatAmount(money, locale)).join(' · ');
}
