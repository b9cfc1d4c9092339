import type { AccountInput, Bank } from '@paraphe/schema';
import type { WithId } from '../clients/BackOfficeClient';
import { createSeedId } from './createSeedId';

export type SeedAccount = WithId<Omit<AccountInput, 'balanceDate'>>;

export const BANKS = {
  rhone: { id: createSeedId('rhone'), name: 'Banque du Rhône', bic: 'BRHOFR2L' },
  hansa: { id: createSeedId('hansa'), name: 'Hansa Handelsbank', bic: 'HHBKDEHH' },
  thames: { id: createSeedId('thames'), name: 'Thames & Mercer Bank', bic: 'THMRGB2L' },
};

function defineAccount(
  bank: Bank,
  label: string,
  currency: string,
  bookedBalance: string,
  accountNumber: Pick<AccountInput, 'iban' | 'accountNumber'>,
): SeedAccount {
  return {
    id: createSeedId(label),
    bankId: bank.id,
    label,
    currency,
    bookedBalance,
    ...accountNumber,
  };
}

const { rhone, hansa, thames } = BANKS;

export const ACCOUNTS = {
  operating: defineAccount(rhone, 'Operating account', 'EUR', '3104220.50', {
    iban: 'FR7619870004120027723854021',
  }),
  payroll: defineAccount(rhone, 'Payroll', 'EUR', '1126969.62', {
    iban: 'FR7619870004120072936867789',
  }),
  tax: defineAccount(rhone, 'Tax reserve', 'EUR', '486310.00', {
    iban: 'FR7619870004120019424495512',
  }),
  export: defineAccount(hansa, 'Export receipts', 'USD', '612300.00', {
    iban: 'DE89370400440532013000',
  }),
  hamburg: defineAccount(hansa, 'Hamburg branch', 'EUR', '-12250.00', {
    iban: 'DE44500105175407324931',
  }),
  london: defineAccount(thames, 'UK sales', 'GBP', '88415.70', { iban: 'GB37THMR40621830916254' }),
  tokyo: defineAccount(thames, 'Tokyo office', 'JPY', '14820500', { accountNumber: '2087741936' }),
};
