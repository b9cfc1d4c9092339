import type { Locale, User } from '@paraphe/schema';
import type { Email } from '../context';
import { CODE_VALIDITY_MINUTES } from './oneTimeCodeRules';

type Templates = Record<Locale, { subject: string; paragraphs: string[] }>;

function buildEmail({ email, locale }: User, templates: Templates): Email {
  const { subject, paragraphs } = templates[locale];
  return { recipient: email, subject, text: paragraphs.join('\n\n') };
}

export function buildOneTimeCodeEmail(user: User, oneTimeCode: string): Email {
  return buildEmail(user, {
    en: {
      subject: 'Your Paraphe one-time code',
      paragraphs: [
        `Your one-time code is ${oneTimeCode}.`,
        `Enter it in Paraphe within ${CODE_VALIDITY_MINUTES} minutes to register your phone. Never share it: nobody will ask you for it.`,
        'If you are not registering a phone, someone knows your personal code. Ask your administrator for a new one now.',
      ],
    },
    fr: {
      subject: 'Votre code à usage unique Paraphe',
      paragraphs: [
        `Votre code à usage unique est ${oneTimeCode}.`,
        `Saisissez-le dans Paraphe sous ${CODE_VALIDITY_MINUTES} minutes pour enregistrer votre téléphone. Ne le communiquez jamais : personne ne vous le demandera.`,
        'Si vous n’êtes pas à l’origine de cette demande, un tiers connaît votre code personnel. Demandez-en un nouveau à votre administrateur sans attendre.',
      ],
    },
  });
}

export function buildDeviceAddedEmail(user: User, label: string): Email {
  return buildEmail(user, {
    en: {
      subject: 'A device was added to your Paraphe access',
      paragraphs: [
        `The device “${label}” can now sign in to Paraphe with your identifier.`,
        'If you did not add it, ask your administrator now to revoke it and to issue a new personal code.',
      ],
    },
    fr: {
      subject: 'Un appareil a été ajouté à votre accès Paraphe',
      paragraphs: [
        `L’appareil « ${label} » peut désormais se connecter à Paraphe avec votre identifiant.`,
        'Si vous ne l’avez pas ajouté, demandez sans attendre à votre administrateur de le révoquer et de vous attribuer un nouveau code personnel.',
      ],
    },
  });
}
