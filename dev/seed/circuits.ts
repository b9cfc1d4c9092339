import type { CircuitInput } from '@paraphe/schema';
import { USERS } from './users';

const { durand, okafor, lindqvist } = USERS;

export const CIRCUITS: CircuitInput[] = [
  {
    name: 'Routine payments',
    amountMin: '0.00',
    amountMax: '9999.99',
    steps: [{ order: 1, approverIds: [durand.id, okafor.id], required: 1 }],
  },
  {
    name: 'Two signatures',
    amountMin: '10000.00',
    amountMax: '99999.99',
    steps: [{ order: 1, approverIds: [durand.id, okafor.id, lindqvist.id], required: 2 }],
  },
  {
    name: 'Treasury, then management',
    amountMin: '100000.00',
    amountMax: null,
    steps: [
      { order: 1, approverIds: [okafor.id], required: 1 },
      { order: 2, approverIds: [durand.id, lindqvist.id], required: 1 },
    ],
  },
];
