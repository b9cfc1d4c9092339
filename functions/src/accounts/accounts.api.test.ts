import { getAccounts } from '../firestore/collections';
import { countDocumentReads } from '../testing/countDocumentReads';
import { enrolTestDevice } from '../testing/createTestSession';
import {
  createIsolatedUser,
  createTestAccount,
  createTestBank,
  insertDocuments,
} from '../testing/factories';
import { dumpDatabase } from '../testing/inspectServer';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

let orgId;
let api;
beforeEach(async () => {
  const session = await enrolTestDevice(
    server,
    await createIsolatedUser(server, { role: 'viewer' }),
  );
  orgId = session.user.orgId;
  api = session.api;
});

const createAccount = overrides => createTestAccount(server, orgId, overrides);
const getOverview = async () => (await api.get('/accounts')).body;

test('groups accounts by bank name and label, with one total per currency, in 4 reads plus the rows', async () => {
  const zenith = await createTestBank(server, { name: 'Zenith' });
  const epargne = await createTestBank(server, { name: 'Épargne' });
  await createAccount({
    bankId: zenith.id,
    label: 'Account 10',
    currency: 'usd',
    bookedBalance: '0.1',
  });
  await createAccount({
    bankId: zenith.id,
    label: 'Account 2',
    currency: 'EUR',
    bookedBalance: '-40',
  });
  await createAccount({
    bankId: epargne.id,
    label: 'Payroll',
    currency: 'USD',
    bookedBalance: '0.20',
  });

  const { banks, totals } = await getOverview();

  expect(banks.map(bank => [bank.name, ...bank.accounts.map(account => account.label)])).toEqual([
    ['Épargne', 'Payroll'],
    ['Zenith', 'Account 2', 'Account 10'],
  ]);
  expect(totals).toEqual([
    { currency: 'USD', amount: '0.30' },
    { currency: 'EUR', amount: '-40.00' },
  ]);
  expect(await countDocumentReads(getOverview)).toBe(4 + 3);
});

test('returns no banks and no totals when only another organisation has accounts', async () => {
  await createTestAccount(server, (await createIsolatedUser(server)).orgId);

  expect(await getOverview()).toEqual({ banks: [], totals: [] });
});

test('totals 9999999999999999.98 and 0.01 exactly, and beyond 16 digits', async () => {
  await createAccount({ bookedBalance: '9999999999999999.98' });
  await createAccount({ bookedBalance: '0.01' });
  expect((await getOverview()).totals).toEqual([
    { currency: 'EUR', amount: '9999999999999999.99' },
  ]);

  await createAccount({ bookedBalance: '0.02' });
  expect((await getOverview()).totals[0].amount).toBe('10000000000000000.01');
});

test('returns full numbers to the back office and only masked ones to the phone', async () => {
  const account = await createAccount({
    label: 'A',
    iban: 'de89 3704 0044 0532 0130 00',
    accountNumber: '5320 13000',
  });
  await createAccount({
    label: 'B',
    bankId: account.bankId,
    iban: undefined,
    accountNumber: '8765 4321 99',
  });

  const overview = await getOverview();

  expect(account).toMatchObject({ iban: 'DE89370400440532013000', accountNumber: '532013000' });
  expect(overview.banks[0].accounts.map(item => item.maskedNumber)).toEqual([
    'DE89 •••• 3000',
    '•••• 2199',
  ]);
  expect(JSON.stringify(overview)).not.toMatch(/532013000|8765432199/);
});

test('keeps an omitted iban, clears a null one, and writes nothing for an identical PUT', async () => {
  const bank = await createTestBank(server);
  const account = await createAccount({ bankId: bank.id, accountNumber: '8765432199' });
  const path = `/organisations/${orgId}/accounts/${account.id.toUpperCase()}`;
  const documents = await dumpDatabase(server);

  expect((await server.admin.put(path, { ...account, iban: undefined })).body).toEqual(account);
  expect((await server.admin.put(`/banks/${bank.id}`, bank)).body).toEqual(bank);
  expect(await dumpDatabase(server)).toEqual(documents);
  expect((await server.admin.put(path, { ...account, iban: null })).body).toMatchObject({
    iban: null,
    maskedNumber: '•••• 2199',
  });
});

test('shows the new name of a renamed bank', async () => {
  const bank = await createTestBank(server);
  await createAccount({ bankId: bank.id });

  await server.admin.put(`/banks/${bank.id}`, { ...bank, name: 'Banque du Cantal' });

  expect((await getOverview()).banks).toMatchObject([{ id: bank.id, name: 'Banque du Cantal' }]);
});

test('refuses a 1,001st account and still updates an existing one', async () => {
  await insertDocuments(getAccounts(server.firestore, orgId), 999, {});
  const account = await createAccount();

  await expect(createAccount()).rejects.toThrow('409');
  expect(
    (
      await server.admin.put(`/organisations/${orgId}/accounts/${account.id}`, {
        ...account,
        label: 'Renamed',
      })
    ).body.label,
  ).toBe('Renamed');
});
