import { addDays } from '@paraphe/schema';
import { countDocumentReads } from '../testing/countDocumentReads';
import { enrolTestDevice } from '../testing/createTestSession';
import { buildTransactionInput, createIsolatedUser, createTestAccount } from '../testing/factories';
import { dumpDatabase, readAuditEvents } from '../testing/inspectServer';
import { readAllPages } from '../testing/responses';
import { setUpTestServer } from '../testing/setUpTestServer';

const server = setUpTestServer();

let user;
let api;
beforeAll(async () => {
  ({ user, api } = await enrolTestDevice(server, await createIsolatedUser(server)));
});

const postTransactions = (path, items) =>
  server.admin.post(`/organisations/${user.orgId}${path}`, { items });
const listLabels = items => items.map(item => item.label);
const buildInputs = (count, getOverrides = () => ({})) =>
  Array.from({ length: count }, (_, index) =>
    buildTransactionInput({ label: `${index}`, ...getOverrides(index) }),
  );

/** Returns the path of the new account's transaction list. */
async function createTransactionList(items) {
  const path = `/accounts/${(await createTestAccount(server, user.orgId)).id}/transactions`;
  expect((await postTransactions(path, items)).body.createdCount).toBe(items.length);
  return path;
}

test('returns the 50 latest of 60 transactions, newest first, and then the other 10', async () => {
  const inputs = buildInputs(60, index => ({ bookingDate: addDays('2030-03-11', -index) }));
  const path = await createTransactionList(inputs);

  const pages = await readAllPages(api, `${path}?`);

  expect(pages.map(page => page.length)).toEqual([50, 10]);
  expect(listLabels(pages.flat())).toEqual(listLabels(inputs));
});

test('pages one booking date in reverse order of receipt, unaffected by an insertion', async () => {
  const path = await createTransactionList(buildInputs(4));
  const firstPage = (await api.get(`${path}?limit=2`)).body;
  server.clock.advance(1);
  await postTransactions(path, [buildTransactionInput({ label: 'latest' })]);

  const secondPage = (await api.get(`${path}?limit=2&cursor=${firstPage.nextCursor}`)).body;

  expect(listLabels([...firstPage.items, ...secondPage.items])).toEqual(['3', '2', '1', '0']);
  expect(secondPage.nextCursor).toBeNull();
  expect((await api.get(path)).body.items[0].label).toBe('latest');
});

describe('filters', () => {
  let path;
  beforeAll(async () => {
    path = await createTransactionList(
      buildInputs(4, index => ({
        bookingDate: addDays('2030-03-01', index),
        amount: index % 2 ? '-0.01' : '0.01',
      })),
    );
  });

  test.each([
    ['direction=credit', ['2', '0']],
    ['direction=debit', ['3', '1']],
    ['fromDate=2030-03-03', ['3', '2']],
    ['toDate=2030-03-02', ['1', '0']],
    ['fromDate=2030-03-02&toDate=2030-03-02', ['1']],
    ['direction=debit&fromDate=2030-03-03&toDate=2030-06-01', ['3']],
    ['fromDate=2030-04-01', []],
  ])('%s returns %j', async (query, expectedLabels) => {
    expect(listLabels((await readAllPages(api, `${path}?limit=1&${query}`)).flat())).toEqual(
      expectedLabels,
    );
  });

  test('returns 400 for the cursor of another filter, account or list', async () => {
    const { nextCursor } = (await api.get(`${path}?limit=1`)).body;
    const otherPath = await createTransactionList([]);

    for (const prefix of [`${path}?direction=debit&`, `${otherPath}?`, '/devices?']) {
      expect(await api.get(`${prefix}cursor=${nextCursor}`)).toMatchObject({
        status: 400,
        body: { field: 'cursor' },
      });
    }
  });
});

test('writes nothing for a repeated POST, and updates and audits a changed transaction', async () => {
  const input = buildTransactionInput({ amount: '-5.5', counterparty: 'Papeterie Lenoir' });
  const path = await createTransactionList([input]);
  const documents = await dumpDatabase(server);

  await postTransactions(path, [{ ...input, counterparty: undefined }]);
  expect(await dumpDatabase(server)).toEqual(documents);

  await postTransactions(path, [{ ...input, amount: '5.5' }]);
  expect((await api.get(`${path}?direction=credit`)).body.items).toEqual([
    { ...input, amount: '5.50', accountId: expect.any(String) },
  ]);
  expect((await readAuditEvents(server, user.orgId)).at(-1)).toMatchObject({
    action: 'account.transactionsSaved',
    details: { createdCount: 0, updatedCount: 1 },
  });
});

test('stores 1,000 transactions in one request and reads 55 documents for a page of 50', async () => {
  const path = await createTransactionList(buildInputs(1000));

  expect(await countDocumentReads(() => api.get(path))).toBe(55);
});
