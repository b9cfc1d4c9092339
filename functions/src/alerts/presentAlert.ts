import type { Alert, AlertKind, Locale } from '@paraphe/schema';
import type { AlertRecord } from './alertStore';

const MESSAGES: Record<Locale, Record<AlertKind, (beneficiaryName: string) => string>> = {
  en: {
    to_sign: name => `A payment order to ${name} awaits your signature.`,
    approved: name => `The payment order to ${name} was approved.`,
    rejected: name => `The payment order to ${name} was rejected.`,
    expiring: name => `The payment order to ${name} expires within 24 hours unless it is signed.`,
  },
  fr: {
    to_sign: name => `Un ordre de virement pour ${name} attend votre signature.`,
    approved: name => `L’ordre de virement pour ${name} a été validé.`,
    rejected: name => `L’ordre de virement pour ${name} a été rejeté.`,
    expiring: name =>
      `Sans signature, l’ordre de virement pour ${name} expirera sous 24\u00A0heures.`,
  },
};

export function presentAlert({ isDigestPending, ...alert }: AlertRecord, locale: Locale): Alert {
  return { ...alert, message: MESSAGES[locale][alert.kind](alert.parameters.beneficiaryName) };
}
