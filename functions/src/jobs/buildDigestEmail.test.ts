import { buildDigestEmail } from './buildDigestEmail';

const KINDS = ['approved', 'to_sign', 'expiring', 'to_sign'];

test.each([
  [
    'en',
    'Paraphe: 4 new alerts',
    [
      '- 1 payment order expires within 24 hours',
      '- 2 payment orders were submitted for your signature',
      '- 1 payment order was approved',
    ],
  ],
  [
    'fr',
    'Paraphe\u00A0: 4 nouvelles alertes',
    [
      '- 1 ordre de virement expire sous 24\u00A0heures',
      '- 2 ordres de virement ont été soumis à votre signature',
      '- 1 ordre de virement a été validé',
    ],
  ],
])(
  'in locale %s, counts the alerts by kind with the most urgent first',
  (locale, subject, expectedLines) => {
    const email = buildDigestEmail({ name: 'Alice', email: 'alice@example.com', locale }, KINDS);

    expect(email).toMatchObject({ recipient: 'alice@example.com', subject });
    expect(email.text.match(/^- .+/gm)).toEqual(expectedLines);
  },
);
