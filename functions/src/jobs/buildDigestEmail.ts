import type { AlertKind, Locale, User } from '@paraphe/schema';
import type { Email } from '../context';

type PluralForms = [singular: string, plural: string];

interface DigestText {
  subjectPrefix: string;
  alertCount: PluralForms;
  greeting: string;
  introduction: string;
  kinds: Record<AlertKind, PluralForms>;
  closing: string;
}

const KINDS_BY_URGENCY: AlertKind[] = ['expiring', 'to_sign', 'rejected', 'approved'];

const DIGEST_TEXTS: Record<Locale, DigestText> = {
  en: {
    subjectPrefix: 'Paraphe:',
    alertCount: ['new alert', 'new alerts'],
    greeting: 'Hello',
    introduction: 'New in Paraphe:',
    kinds: {
      expiring: ['payment order expires within 24 hours', 'payment orders expire within 24 hours'],
      to_sign: [
        'payment order was submitted for your signature',
        'payment orders were submitted for your signature',
      ],
      rejected: ['payment order was rejected', 'payment orders were rejected'],
      approved: ['payment order was approved', 'payment orders were approved'],
    },
    closing:
      'Open the app for the details. Paraphe never asks for your personal code by e-mail.\n' +
      'To stop these e-mails, turn notifications off in Settings.',
  },
  fr: {
    subjectPrefix: 'Paraphe\u00A0:',
    alertCount: ['nouvelle alerte', 'nouvelles alertes'],
    greeting: 'Bonjour',
    introduction: 'Du nouveau dans Paraphe\u00A0:',
    kinds: {
      expiring: [
        'ordre de virement expire sous 24\u00A0heures',
        'ordres de virement expirent sous 24\u00A0heures',
      ],
      to_sign: [
        'ordre de virement a été soumis à votre signature',
        'ordres de virement ont été soumis à votre signature',
      ],
      rejected: ['ordre de virement a été rejeté', 'ordres de virement ont été rejetés'],
      approved: ['ordre de virement a été validé', 'ordres de virement ont été validés'],
    },
    closing:
      'Ouvrez l’application pour consulter le détail. Paraphe ne vous demande jamais votre code personnel par e-mail.\n' +
      'Pour ne plus recevoir ces e-mails, désactivez les notifications dans les réglages.',
  },
};

/** Takes only the alerts' kinds, so the e-mail cannot hold an amount, a beneficiary or an IBAN. */
export function buildDigestEmail(
  { name, email, locale }: Pick<User, 'name' | 'email' | 'locale'>,
  alertKinds: readonly AlertKind[],
): Email {
  const texts = DIGEST_TEXTS[locale];
  const formatCount = (count: number, [singular, plural]: PluralForms): string =>
    `${count} ${count === 1 ? singular : plural}`;
  const lines = KINDS_BY_URGENCY.flatMap(kind => {
    const count = alertKinds.filter(alertKind => alertKind === kind).length;
    return count > 0 ? `- ${formatCount(count, texts.kinds[kind])}` : [];
  });
  return {
    recipient: email,
    subject: `${texts.subjectPrefix} ${formatCount(alertKinds.length, texts.alertCount)}`,
    text: [`${texts.greeting} ${name},`, texts.introduction, lines.join('\n'), texts.closing].join(
      '\n\n',
    ),
  };
}
