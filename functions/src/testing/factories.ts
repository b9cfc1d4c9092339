import { randomInt, randomUUID } from 'node:crypto';
import type {
  Account,
  AccountInput,
  Bank,
  BankInput,
  Organisation,
  OrganisationInput,
  TransactionInput,
  User,
  UserInput,
} from '@paraphe/schema';
import type { CollectionReference } from 'firebase-admin/firestore';
import { requireSuccess } from './createTestClient';
import type { TestServer } from './startTestServer';

export type TestUser = User & { personalCode: string };

export const PERSONAL_CODE = '482915';
export const WRONG_CODE = '730164';

export const BANK_INPUT: BankInput = { name: 'Banque Aubrac', bic: 'AUBRFRPP' };

export const ORGANISATION_INPUT: OrganisationInput = {
  name: 'Ateliers Morvan',
  contractRef: 'CT-2030-001',
  mobileOption: true,
  protocolContractActive: true,
};

const ACCOUNT_INPUT: Omit<AccountInput, 'bankId'> = {
  label: 'Operating account',
  iban: 'FR1420041010050500013M02606',
  currency: 'EUR',
  bookedBalance: '250000.00',
  balanceDate: '2030-03-11',
};

export function buildUserInput(overrides: Partial<UserInput> = {}): UserInput {
  return {
    identifier: `${randomInt(10 ** 11, 10 ** 12)}`,
    name: 'Claire Dumont',
    email: `claire.${randomUUID().slice(0, 8)}@example.com`,
    role: 'approver',
    locale: 'en',
    personalCode: PERSONAL_CODE,
    ...overrides,
  };
}

export function createTestOrganisation(
  server: TestServer,
  overrides: Partial<OrganisationInput> = {},
): Promise<Organisation> {
  return updateTestOrganisation(server, randomUUID(), overrides);
}

export async function createTestUser(
  server: TestServer,
  orgId: string,
  overrides: Partial<UserInput> = {},
): Promise<TestUser> {
  const input = buildUserInput(overrides);
  const path = `/organisations/${orgId}/users/${randomUUID()}`;
  return {
    ...(await requireSuccess(server.admin.put(path, input))),
    personalCode: input.personalCode,
  };
}

/** Sends the user's PUT again with `changes`, and without the personal code unless it changes. */
export function updateTestUser(
  server: TestServer,
  user: User,
  changes: Partial<UserInput>,
): Promise<User> {
  const input = { ...user, personalCode: undefined, ...changes };
  return requireSuccess(server.admin.put(`/organisations/${user.orgId}/users/${user.id}`, input));
}

export function createTestBank(
  server: TestServer,
  overrides: Partial<BankInput> = {},
): Promise<Bank> {
  return requireSuccess(
    server.admin.put(`/banks/${randomUUID()}`, { ...BANK_INPUT, ...overrides }),
  );
}

export async function createTestAccount(
  server: TestServer,
  orgId: string,
  overrides: Partial<AccountInput> = {},
): Promise<Account> {
  const bankId = overrides.bankId ?? (await createTestBank(server)).id;
  const path = `/organisations/${orgId}/accounts/${randomUUID()}`;
  return requireSuccess(server.admin.put(path, { ...ACCOUNT_INPUT, ...overrides, bankId }));
}

/** A user in an organisation of their own. */
export async function createIsolatedUser(server: TestServer, overrides: Partial<UserInput> = {}) {
  return createTestUser(server, (await createTestOrganisation(server)).id, overrides);
}

export function updateTestOrganisation(
  server: TestServer,
  orgId: string,
  changes: Partial<OrganisationInput>,
): Promise<Organisation> {
  return requireSuccess(
    server.admin.put(`/organisations/${orgId}`, { ...ORGANISATION_INPUT, ...changes }),
  );
}

export function buildTransactionInput(overrides: Partial<TransactionInput> = {}): TransactionInput {
  return {
    id: randomUUID(),
    bookingDate: '2030-03-11',
    valueDate: '2030-03-11',
    label: 'Card settlement',
    amount: '120.00',
    ...overrides,
  };
}

/** Fills a collection up to a limit faster than the routes could. */
export function insertDocuments(
  collection: CollectionReference,
  documentCount: number,
  record: object,
) {
  const batch = collection.firestore.batch();
  for (let index = 0; index < documentCount; index++) batch.create(collection.doc(), record);
  return batch.commit();
}
