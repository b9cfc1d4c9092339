import { randomUUID } from 'node:crypto';
import { enrolTestDevice, startTestEnrolment } from '../testing/createTestSession';
import {
  BANK_INPUT,
  buildTransactionInput,
  buildUserInput,
  createIsolatedUser,
  createTestAccount,
  ORGANISATION_INPUT,
} from '../testing/factories';
import { dumpDatabase } from '../testing/inspectServer';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();
const TRANSACTION = buildTransactionInput();

/** Each function sends a valid request with `overrides` applied. */
let senders;
let documents;
beforeAll(async () => {
  const { user, device, api } = await enrolTestDevice(server, await createIsolatedUser(server));
  const { enrolDevice } = await startTestEnrolment(server, user);
  const account = await createTestAccount(server, user.orgId);
  const { admin } = server;
  const orgPath = `/organisations/${user.orgId}`;
  const transactionsPath = `/accounts/${account.id}/transactions`;
  senders = {
    signIn: overrides => server.createClient('signIn').post('', { ...user, device, ...overrides }),
    confirm: overrides =>
      enrolDevice.post('/confirm', { label: 'Phone', oneTimeCode: '123456', ...overrides }),
    profile: overrides => api.patch('/me', overrides),
    device: overrides => api.patch(`/devices/${device.id}`, overrides),
    biometricKey: overrides =>
      api.put(`/devices/${device.id}/biometric-key`, {
        publicKey: 'AAAA',
        personalCode: user.personalCode,
        ...overrides,
      }),
    transactionList: query =>
      api.get(`${transactionsPath}?${new URLSearchParams({ fromDate: '2030-01-01', ...query })}`),
    auditList: query =>
      admin.get(
        `${orgPath}/audit-events?${new URLSearchParams({ fromDate: '2030-01-01', ...query })}`,
      ),
    bank: overrides => admin.put(`/banks/${account.bankId}`, { ...BANK_INPUT, ...overrides }),
    organisation: overrides => admin.put(orgPath, { ...ORGANISATION_INPUT, ...overrides }),
    user: overrides => admin.put(`${orgPath}/users/${user.id}`, buildUserInput(overrides)),
    account: overrides =>
      admin.put(`${orgPath}/accounts/${account.id}`, { ...account, ...overrides }),
    transactions: body => admin.post(orgPath + transactionsPath, body),
  };
  documents = await dumpDatabase(server);
});

/** Asserts a 400 that names `field` and wrote nothing, and returns its message. */
async function expectFieldError(pendingResponse, field) {
  const { status, body } = await pendingResponse;
  expect({ status, ...body }).toEqual({
    status: 400,
    code: 'invalidRequest',
    field,
    message: expect.stringContaining(field),
  });
  expect(await dumpDatabase(server)).toEqual(documents);
  return body.message;
}

test.each([
  ['signIn', 'identifier', '1234567'],
  ['signIn', 'identifier', 12345678],
  ['confirm', 'label', ''],
  ['profile', 'locale', 'de'],
  ['device', 'notificationsEnabled', 'yes'],
  ['device', 'label', 'a\u0000b'],
  ['biometricKey', 'publicKey', '-----BEGIN'],
  ['transactionList', 'direction', 'both'],
  ['transactionList', 'fromDate', '2030-02-30'],
  ['transactionList', 'toDate', '2029-12-31'],
  ['transactionList', 'toDate', '2030-04-02'],
  ['transactionList', 'limit', 101],
  ['transactionList', 'limit', 0],
  ['transactionList', 'limit', 'all'],
  ['transactionList', 'cursor', 'abc'],
  ['auditList', 'userId', 'me'],
  ['auditList', 'toDate', '2029-12-31'],
  ['bank', 'bic', 'AUBR'],
  ['organisation', 'mobileOption', 'true'],
  ['organisation', 'timeZone', 'Paris'],
  ['organisation', 'timeZone', '+01:00'],
  ['user', 'role', 'owner'],
  ['user', 'email', 'claire@example.com, other@example.com'],
  ['account', 'bankId', randomUUID()],
  ['account', 'iban', 'FR1420041010050500013M02607'],
  ['account', 'bookedBalance', '1.005'],
  ['account', 'bookedBalance', '1,50'],
  ['account', 'bookedBalance', 1.5],
  ['account', 'bookedBalance', '10000000000000000'],
  ['account', 'currency', 'EURO'],
  ['account', 'balanceDate', '11/03/2030'],
])(
  '%s request with an invalid %s returns 400 with the field and value (case %#)',
  async (sender, field, value) => {
    const message = await expectFieldError(senders[sender]({ [field]: value }), field);

    expect(message).toContain(JSON.stringify(value));
  },
);

test.each([
  ['signIn', 'personalCode', { personalCode: '90817' }],
  ['signIn', 'personalCode', { personalCode: 908172 }],
  ['signIn', 'device', { device: '90817' }],
  ['signIn', 'device.token', { device: { id: randomUUID(), token: '90817'.repeat(50) } }],
  ['confirm', 'oneTimeCode', { oneTimeCode: '9081726' }],
  ['biometricKey', 'personalCode', { personalCode: '90817' }],
  ['biometricKey', 'personalCode', { personalCode: 908172 }],
  ['device', 'pushToken', { pushToken: 90817 }],
  ['user', 'personalCode', { personalCode: '90817a' }],
  ['user', 'name', { name: { personalCode: '908172' } }],
])(
  '%s request with an invalid %s returns 400 without the secret (case %#)',
  async (sender, field, overrides) => {
    expect(await expectFieldError(senders[sender](overrides), field)).not.toContain('90817');
  },
);

test.each([
  ['a missing name', 'organisation', { name: undefined }, 'name'],
  ['a key without personalCode', 'biometricKey', { personalCode: undefined }, 'personalCode'],
  ['neither iban nor accountNumber', 'account', { iban: null }, 'iban'],
  ['a 100,000-character label', 'account', { label: 'x'.repeat(100_000) }, 'label'],
  ['a label with a lone surrogate', 'device', { label: 'Phone \ud83d' }, 'label'],
  ['a pushToken with a lone surrogate', 'device', { pushToken: '\ud83d' }, 'pushToken'],
  [
    'one invalid amount in a batch',
    'transactions',
    { items: [TRANSACTION, buildTransactionInput({ amount: '1e3' })] },
    'items[1].amount',
  ],
  [
    'a repeated id in a batch',
    'transactions',
    { items: [TRANSACTION, TRANSACTION] },
    'items[1].id',
  ],
  ['1,001 transactions', 'transactions', { items: Array(1001).fill(TRANSACTION) }, 'items'],
])('returns a short 400 for %s', async (_title, sender, overrides, field) => {
  expect((await expectFieldError(senders[sender](overrides), field)).length).toBeLessThan(200);
});
