import {
  type AccountInput,
  addDays,
  type CircuitInput,
  type OrderInput,
  type OrganisationInput,
  type TransactionInput,
  type UserInput,
} from '@paraphe/schema';
import { randomInt, randomUUID } from 'node:crypto';
import type { BackOfficeClient, WithId } from '../../dev/clients/BackOfficeClient';
import { devClient } from './stack';

export type TestUser = WithId<UserInput> & { personalCode: string };

/** An organisation that one test owns. Its default bank, account and preparer are created on first use. */
export class TestOrganisation {
  private defaultBank?: Promise<{ id: string }>;
  private defaultAccount?: Promise<{ id: string }>;
  private defaultPreparer?: Promise<{ id: string }>;
  private orderCount = 0;

  private constructor(
    readonly backOffice: BackOfficeClient,
    /** The server's date in Europe/Paris when the organisation was created. */
    readonly today: string,
  ) {}

  static async create(overrides: Partial<OrganisationInput> = {}) {
    const backOffice = await devClient.createBackOfficeClient(randomUUID());
    const organisation = new TestOrganisation(backOffice, await devClient.getCurrentDate());
    await organisation.putOrganisation(overrides);
    return organisation;
  }

  putOrganisation(overrides: Partial<OrganisationInput>) {
    return this.backOffice.putOrganisation({
      name: 'Test Industries SA',
      contractRef: 'TEST-001',
      mobileOption: true,
      protocolContractActive: true,
      ...overrides,
    });
  }

  async createUser(overrides: Partial<TestUser> = {}): Promise<TestUser> {
    const identifier = String(randomInt(10 ** 11, 10 ** 12));
    const user: TestUser = {
      id: randomUUID(),
      identifier,
      name: 'Alice Martin',
      email: `user${identifier}@test.example`,
      role: 'approver',
      locale: 'en',
      personalCode: '135790',
      ...overrides,
    };
    await this.backOffice.putUser(user);
    return user;
  }

  createBank(name = 'Test Bank') {
    return this.backOffice.putBank({ id: randomUUID(), name, bic: 'TESTFRPP' });
  }

  /** The first account is the default debit account. Without `iban`, it gets a random accountNumber. */
  async createAccount(overrides: Partial<WithId<AccountInput>> = {}) {
    const account = this.backOffice.putAccount({
      id: randomUUID(),
      bankId: overrides.bankId ?? (await (this.defaultBank ??= this.createBank())).id,
      label: 'Operating account',
      accountNumber: overrides.iban ? undefined : `${randomInt(10 ** 6, 10 ** 7)}4021`,
      currency: 'EUR',
      bookedBalance: '500000.00',
      balanceDate: addDays(this.today, -1),
      ...overrides,
    });
    this.defaultAccount ??= account;
    return account;
  }

  /** Adds one transaction per entry of `overridesList`. */
  addTransactions(accountId: string, overridesList: Partial<TransactionInput>[]) {
    const items = overridesList.map((overrides, index) => {
      const bookingDate = overrides.bookingDate ?? addDays(this.today, -1);
      const label = `Transaction ${index + 1}`;
      return {
        id: randomUUID(),
        bookingDate,
        valueDate: bookingDate,
        label,
        amount: '-100.00',
        ...overrides,
      };
    });
    return this.backOffice.addTransactions(accountId, items);
  }

  /** By default the band covers every amount, and a step requires one signature. */
  createCircuit(
    steps: { approvers: TestUser[]; required?: number }[],
    overrides: Partial<WithId<CircuitInput>> = {},
  ) {
    return this.backOffice.putCircuit({
      id: randomUUID(),
      name: 'Test circuit',
      amountMin: '0.00',
      amountMax: null,
      steps: steps.map(({ approvers, required = 1 }, index) => ({
        order: index + 1,
        approverIds: approvers.map(approver => approver.id),
        required,
      })),
      ...overrides,
    });
  }

  /** Submits an order with a reference of its own. A circuit must exist. */
  async createOrder(overrides: Partial<WithId<OrderInput>> = {}) {
    const reference = `Invoice ${1000 + ++this.orderCount}`;
    return this.backOffice.putOrder({
      id: randomUUID(),
      preparerId: overrides.preparerId ?? (await this.getDefaultPreparer()).id,
      debitAccountId:
        overrides.debitAccountId ?? (await (this.defaultAccount ??= this.createAccount())).id,
      beneficiaryName: 'Transports Morvan',
      beneficiaryIban: 'FR7630006000011234567890189',
      amount: '1250.00',
      currency: 'EUR',
      executionDate: addDays(this.today, 7),
      reference,
      status: 'pending',
      ...overrides,
    });
  }

  async editOrder(orderId: string, changes: Partial<OrderInput>) {
    const order = await this.backOffice.getOrder(orderId);
    return this.backOffice.putOrder({ ...order, status: 'pending', ...changes });
  }

  async addComment(orderId: string, body: string, author?: TestUser) {
    return this.backOffice.addComment(
      orderId,
      (author ?? (await this.getDefaultPreparer())).id,
      body,
    );
  }

  private getDefaultPreparer() {
    return (this.defaultPreparer ??= this.createUser({ name: 'Léa Perrin', role: 'preparer' }));
  }
}
