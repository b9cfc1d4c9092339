import { ACCOUNTS, type SeedAccount } from './accounts';
import { type SeedUser, USERS } from './users';

export interface Supplier {
  name: string;
  iban: string;
  address: string;
  /** Red, green and blue, from 0 to 1. */
  brandColor: [number, number, number];
  vatPercent: number;
  /** Invoice line descriptions. */
  products: string[];
  debitAccount: SeedAccount;
  preparer: SeedUser;
}

const domesticDefaults = {
  vatPercent: 20,
  debitAccount: ACCOUNTS.operating,
  preparer: USERS.perrin,
};

export const SUPPLIERS = {
  morvan: {
    ...domesticDefaults,
    name: 'Transports Morvan',
    iban: 'FR7630006000011234567890189',
    address: 'ZA des Quatre Vents\n71400 Autun, France',
    brandColor: [0.72, 0.27, 0.09],
    products: ['Full loads, Givors to Reims', 'Full loads, Givors to Hamburg', 'Fuel surcharge'],
  },
  silices: {
    ...domesticDefaults,
    name: 'Silices de Loire',
    iban: 'FR1420041010050500013M02606',
    address: 'Route des Carrières\n45150 Jargeau, France',
    brandColor: [0.5, 0.39, 0.16],
    products: ['Extra-white silica sand, bulk', 'Dolomite, 0–2 mm', 'Rail delivery to Givors'],
  },
  harbor: {
    name: 'Harbor Tooling Ltd',
    iban: 'GB29NWBK60161331926819',
    address: '14 Attercliffe Wharf\nSheffield S9 3RA, United Kingdom',
    brandColor: [0.11, 0.22, 0.45],
    vatPercent: 0,
    products: [
      'Blow mould, 75 cl',
      'Blank mould, 75 cl',
      'Neck rings',
      'Plungers',
      'Bottom plates',
    ],
    debitAccount: ACCOUNTS.export,
    preparer: USERS.haddad,
  },
  jura: {
    ...domesticDefaults,
    name: 'Cartonnerie du Jura',
    iban: 'BE68539007547034',
    address: '8 rue des Papetiers\n39100 Dole, France',
    brandColor: [0.16, 0.42, 0.29],
    products: ['Six-bottle cartons, printed', 'Corrugated dividers', 'Pallet layer pads'],
    preparer: USERS.haddad,
  },
  quai: {
    ...domesticDefaults,
    name: 'Foncière du Quai',
    iban: 'FR7619450002300085062643644',
    address: '27 quai Rambaud\n69002 Lyon, France',
    brandColor: [0.35, 0.16, 0.33],
    products: ['Warehouse B, Port de Givors', 'Loading yard and parking'],
  },
  alpine: {
    ...domesticDefaults,
    name: 'Énergie Alpine',
    iban: 'FR7619620011800024355772357',
    address: '3 avenue de la Houille Blanche\n38000 Grenoble, France',
    brandColor: [0.04, 0.44, 0.56],
    products: ['Electricity, peak hours', 'Electricity, off-peak hours', 'Network access'],
  },
  lumen: {
    ...domesticDefaults,
    name: 'Studio Lumen',
    iban: 'FR7619330000750050437559056',
    address: '52 rue Burdeau\n69001 Lyon, France',
    brandColor: [0.15, 0.15, 0.17],
    products: ['Product photography, two days', 'Catalogue layout', 'Retouching'],
    debitAccount: ACCOUNTS.hamburg,
    preparer: USERS.haddad,
  },
} satisfies Record<string, Supplier>;
