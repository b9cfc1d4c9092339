import { DELIVERY_NOTE_IMAGE, METER_READINGS_CSV } from './attachments';
import type { SeedOrder } from './submitSeedOrder';
import { type Supplier, SUPPLIERS } from './suppliers';
import { type SeedUser, USERS } from './users';

/** An order and what happens to it on the day of its submission. */
export interface OrderScenario extends SeedOrder {
  approvedBy?: SeedUser[];
  /** Written by the first of `approvedBy`. */
  approverComment?: string;
  rejection?: { user: SeedUser; reason: string };
  /** Replaces the reference after the approvals, which supersedes them. */
  editedReference?: string;
  isSent?: boolean;
}

const { morvan, silices, harbor, jura, quai, alpine, lumen } = SUPPLIERS;
const { durand, okafor } = USERS;

function defineOrder(
  supplier: Supplier,
  invoiceNumber: string,
  amount: string,
  details: Partial<OrderScenario>,
): OrderScenario {
  return { supplier, invoiceNumber, amount, dueInDays: 0, ...details };
}

const sentWithOneSignature = { approvedBy: [okafor], isSent: true };
const sentWithTwoSignatures = { approvedBy: [okafor, durand], isSent: true };

/** Oldest first: the payments of the earlier days determine the warnings of the last. */
export const ORDER_DAYS: { daysAgo: number; scenarios: OrderScenario[] }[] = [
  {
    daysAgo: 70,
    scenarios: [
      defineOrder(morvan, 'TM-40718', '16925.40', sentWithTwoSignatures),
      defineOrder(quai, 'FQ-1184', '42000.00', sentWithTwoSignatures),
      defineOrder(alpine, 'EA-770412', '18204.12', sentWithTwoSignatures),
      defineOrder(harbor, 'HT-5521', '31450.00', sentWithTwoSignatures),
    ],
  },
  {
    daysAgo: 35,
    scenarios: [
      defineOrder(silices, 'F-20614', '138900.00', sentWithTwoSignatures),
      defineOrder(alpine, 'EA-781903', '17866.80', sentWithTwoSignatures),
    ],
  },
  {
    daysAgo: 7,
    scenarios: [
      defineOrder(alpine, 'EA-793377', '19482.36', sentWithTwoSignatures),
      defineOrder(jura, 'CJ-30977', '4870.20', sentWithOneSignature),
      defineOrder(morvan, 'TM-41102', '14380.80', { dueInDays: 11, approvedBy: [okafor, durand] }),
      defineOrder(harbor, 'HT-5688', '11275.00', { dueInDays: 1, approvedBy: [durand] }),
      defineOrder(morvan, 'TM-41119', '23760.00', {
        dueInDays: 4,
        approvedBy: [okafor],
        rejection: {
          user: durand,
          reason: 'Two of these loads were cancelled. Please ask for a corrected invoice.',
        },
      }),
      defineOrder(quai, 'FQ-1231', '8940.00', {
        dueInDays: 6,
        rejection: {
          user: okafor,
          reason: 'Roof repairs are the landlord’s cost under the lease.',
        },
      }),
    ],
  },
  {
    daysAgo: 1,
    scenarios: [
      defineOrder(morvan, 'TM-41207', '18640.00', {
        dueInDays: 1,
        overrides: { beneficiaryVerification: { result: 'match' } },
        approvedBy: [okafor],
        approverComment: 'Checked against the loading sheets.',
      }),
      defineOrder(silices, 'F-20931', '142500.00', {
        dueInDays: 1,
        overrides: { beneficiaryIban: 'LT121000011101001000' },
        preparerComment: 'New bank details came by e-mail.',
        approvedBy: [okafor],
      }),
      defineOrder(harbor, 'HT-5740', '27900.00', {
        dueInDays: 5,
        invoiceLineCount: 40,
        preparerComment: 'Mould set for the new 75 cl bottle. Accepted by the workshop.',
      }),
      defineOrder(jura, 'CJ-31042', '6312.48', {
        dueInDays: 6,
        extraAttachment: DELIVERY_NOTE_IMAGE,
        preparerComment: 'The signed delivery note is attached.',
      }),
      defineOrder(quai, 'FQ-1246', '42000.00', {
        dueInDays: 9,
        approvedBy: [okafor],
        approverComment: 'The landlord asks for the lease number in the reference.',
        editedReference: 'Invoice FQ-1246, lease B-0417',
      }),
      defineOrder(jura, 'CJ-30977', '4870.20', {
        dueInDays: 12,
        preparerComment: 'Entered from the supplier’s reminder.',
      }),
      defineOrder(alpine, 'EA-795018', '71480.40', {
        dueInDays: 13,
        extraAttachment: METER_READINGS_CSV,
        preparerComment: 'Annual adjustment: furnace 2 ran on electric boost all summer.',
      }),
      defineOrder(lumen, 'SL-0092', '3840.00', {
        dueInDays: 14,
        overrides: { beneficiaryVerification: { result: 'match' } },
      }),
      defineOrder(morvan, 'TM-41233', '7912.40', {
        dueInDays: 15,
        overrides: {
          beneficiaryVerification: {
            result: 'closeMatch',
            suggestedName: 'Transports Morvan et Fils',
          },
        },
      }),
      defineOrder(alpine, 'EA-795240', '2318.76', { dueInDays: 16 }),
      defineOrder(jura, 'CJ-31077', '12096.00', { dueInDays: 19 }),
      defineOrder(harbor, 'HT-5752', '12450.00', { dueInDays: 8, approvedBy: [durand] }),
      defineOrder(silices, 'F-20958', '118200.00', { dueInDays: 20 }),
      defineOrder(quai, 'FQ-1252', '5160.00', { dueInDays: 22, overrides: { status: 'draft' } }),
    ],
  },
];
