import { InMemoryStorage } from '../testing/InMemoryStorage';
import { OfflineCache } from './OfflineCache';

const ENTRIES = {
  accounts: { data: { label: 'Trésorerie 💶', balance: '3104220.50' }, loadedAt: 1 },
  alerts: { data: [], loadedAt: 2 },
};

async function createFilledCache() {
  const services = { storage: new InMemoryStorage(), credentialStore: new InMemoryStorage() };
  await services.storage.setItem('preferences', '{}');
  const cache = new OfflineCache(services);
  await cache.saveEntries(ENTRIES);
  return { ...services, cache, reloadEntries: () => new OfflineCache(services).loadEntries() };
}

test('restores the entries after a restart and stores none of them in clear', async () => {
  const { storage, reloadEntries } = await createFilledCache();
  expect(await reloadEntries()).toEqual(ENTRIES);
  const storedValue = await storage.getItem('cache/accounts');
  expect(storedValue + Buffer.from(storedValue, 'base64')).not.toMatch(/sorerie|3104220/);
});

test('removes an entry that is no longer in the cache', async () => {
  const { cache, reloadEntries } = await createFilledCache();
  await cache.saveEntries({ alerts: ENTRIES.alerts });
  expect(await reloadEntries()).toEqual({ alerts: ENTRIES.alerts });
});

test.each([
  ['a corrupt value', ({ storage }) => storage.setItem('cache/alerts', 'corrupt')],
  ['a missing key', ({ credentialStore }) => credentialStore.removeItem('cacheKey')],
  [
    'a value moved from another entry',
    async ({ storage }) => storage.setItem('cache/alerts', await storage.getItem('cache/accounts')),
  ],
])('discards the cache after %s', async (_name, corruptCache) => {
  const context = await createFilledCache();
  await corruptCache(context);
  expect(await context.reloadEntries()).toEqual({});
  expect(await context.storage.getAllKeys()).toEqual(['preferences']);
});

test('erases the entries and the key although an earlier write is still pending', async () => {
  const { cache, storage, credentialStore } = await createFilledCache();
  await Promise.all([
    cache.saveEntries({ ...ENTRIES, profile: { data: {}, loadedAt: 3 } }),
    cache.saveEntries({}),
  ]);
  expect(await storage.getAllKeys()).toEqual(['preferences']);
  expect(await credentialStore.getAllKeys()).toEqual([]);
});

test('writes an entry on the next save when its first write failed', async () => {
  const { cache, storage, reloadEntries } = await createFilledCache();
  const entries = { ...ENTRIES, profile: { data: {}, loadedAt: 3 } };
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(cache.saveEntries(entries)).rejects.toThrow('disk full');
  await cache.saveEntries(entries);
  expect(await reloadEntries()).toEqual(entries);
});
