import type { Role, UserInput } from '@paraphe/schema';
import type { WithId } from '../clients/BackOfficeClient';
import { createSeedId } from './createSeedId';

export type SeedUser = WithId<UserInput> & { personalCode: string };

export const SEED_ORG_ID = createSeedId('Groupe Verrier SA');

function defineUser(
  name: string,
  role: Role,
  identifier: string,
  personalCode: string,
  email: string,
): SeedUser {
  return { id: createSeedId(name), name, role, identifier, personalCode, email, locale: 'en' };
}

export const USERS = {
  durand: defineUser(
    'Camille Durand',
    'approver',
    '0412883765',
    '482916',
    'c.durand@verrier.example',
  ),
  okafor: defineUser('Marc Okafor', 'approver', '0412883772', '735104', 'm.okafor@verrier.example'),
  lindqvist: defineUser(
    'Hanna Lindqvist',
    'approver',
    '0412883789',
    '918273',
    'h.lindqvist@verrier.example',
  ),
  marchand: defineUser(
    'Élise Marchand',
    'viewer',
    '0412883796',
    '260581',
    'e.marchand@verrier.example',
  ),
  perrin: defineUser('Léa Perrin', 'preparer', '0412883802', '574039', 'l.perrin@verrier.example'),
  haddad: defineUser(
    'Nadia Haddad',
    'preparer',
    '0412883819',
    '803652',
    'n.haddad@verrier.example',
  ),
};

export const USER_WITHOUT_MOBILE_OPTION = defineUser(
  'Paul Girard',
  'approver',
  '0598120447',
  '619347',
  'p.girard@ateliers-girard.example',
);

export const TEST_LOGINS = [
  { user: USERS.durand, description: 'Approver, finance director' },
  { user: USERS.okafor, description: 'Approver, treasurer' },
  { user: USERS.marchand, description: 'Viewer' },
  { user: USER_WITHOUT_MOBILE_OPTION, description: 'No mobile option' },
];
