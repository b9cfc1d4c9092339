import type { Locale } from '@paraphe/schema';

const SIZE_UNITS = { en: ['kB', 'MB'], fr: ['ko', 'Mo'] } as const;

export function formatFileSize(sizeBytes: number, locale: Locale): string {
  const [kilobyteUnit, megabyteUnit] = SIZE_UNITS[locale];
  const kilobytes = Math.ceil(sizeBytes / 1000);
  if (kilobytes < 1000) return `${kilobytes}\u00A0${kilobyteUnit}`;
  const megabytes = (kilobytes / 1000).toLocaleString(locale, { maximumFractionDigits: 1 });
  return `${megabytes}\u00A0${megabyteUnit}`;
}

export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Returns the label and the last characters: "Payroll •••• 7789". */
export function formatAccountName(label: string, maskedNumber: string): string {
  return `${label} ${preventLineBreaks(maskedNumber.slice(maskedNumber.indexOf('•')))}`;
}
