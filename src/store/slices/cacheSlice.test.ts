import { cacheSlice, entryCached } from './cacheSlice';

const reduceActions = (actions: ReturnType<typeof entryCached>[]) =>
  actions.reduce(cacheSlice.reducer, {});

test('keeps the newer entry when an older response arrives last', () => {
  const state = reduceActions([
    entryCached('order/1', { data: 'approved', loadedAt: 20 }),
    entryCached('order/1', { data: 'pending', loadedAt: 10 }),
  ]);
  expect(state['order/1'].data).toBe('approved');
});

test('replaces an entry dated after the current time', () => {
  const state = reduceActions([
    entryCached('accounts', { data: 'stale', loadedAt: Date.now() + 3_600_000 }),
    entryCached('accounts', { data: 'current', loadedAt: Date.now() }),
  ]);
  expect(state.accounts.data).toBe('current');
});

test('evicts the oldest order beyond 100 and keeps the lists', () => {
  const state = reduceActions([
    entryCached('orders/toSign', { data: [], loadedAt: 1 }),
    ...Array.from({ length: 101 }, (_, index) =>
      entryCached(`order/${index}`, { data: {}, loadedAt: index + 2 }),
    ),
  ]);
  expect(Object.keys(state)).toHaveLength(101);
  expect(state).toHaveProperty(['orders/toSign']);
  expect(state).not.toHaveProperty(['order/0']);
});
