import type { Account, OrderDetail, Profile, Warning } from '@paraphe/schema';
import { randomUUID } from 'node:crypto';

export const DUPLICATE_WARNING: Warning = {
  kind: 'possibleDuplicate',
  level: 'critical',
  otherExecutionDate: '2030-03-01',
};

export const TEST_PROFILE: Profile = {
  id: randomUUID(),
  orgId: randomUUID(),
  identifier: '0412883765',
  name: 'Maya Okafor',
  email: 'maya@example.com',
  role: 'approver',
  locale: 'en',
  isActive: true,
  failedAttempts: 0,
  lockedUntil: null,
  organisationName: 'Groupe Verrier SA',
  currentDate: '2030-03-12',
  toSignCount: 1,
  expiringTodayCount: 0,
  unreadAlertCount: 0,
  latestAlertAt: null,
  session: { idleRemainingMs: 300_000, totalRemainingMs: 1_800_000 },
};

export const TEST_ACCOUNT: Account = {
  id: randomUUID(),
  orgId: TEST_PROFILE.orgId,
  bankId: randomUUID(),
  label: 'Operating account',
  iban: 'FR76 •••• 0189',
  accountNumber: null,
  maskedNumber: 'FR76 •••• 0189',
  currency: 'EUR',
  bookedBalance: '5000.00',
  balanceDate: '2030-03-11',
};

export function createTestOrder(overrides: Partial<OrderDetail> = {}): OrderDetail {
  return {
    id: randomUUID(),
    orgId: TEST_PROFILE.orgId,
    circuitId: randomUUID(),
    preparerId: randomUUID(),
    preparerName: 'Luc Perrin',
    debitAccountId: TEST_ACCOUNT.id,
    debitAccountLabel: TEST_ACCOUNT.label,
    debitAccountMaskedNumber: TEST_ACCOUNT.maskedNumber,
    debitAccount: TEST_ACCOUNT,
    beneficiaryName: 'Transports Morvan',
    beneficiaryIban: 'DE89370400440532013000',
    beneficiaryVerification: null,
    amount: '1250.00',
    currency: 'EUR',
    executionDate: '2030-03-20',
    reference: 'Invoice 7',
    status: 'pending',
    revision: 1,
    currentStep: 1,
    createdAt: '2030-03-12T08:00:00.000Z',
    expiresAt: '2030-03-20T23:00:00.000Z',
    warnings: [],
    signatureProgress: { signedCount: 0, requiredCount: 1 },
    canSign: true,
    cannotSignReason: null,
    steps: [],
    signatures: [],
    comments: [],
    attachments: [],
    ...overrides,
  };
}
