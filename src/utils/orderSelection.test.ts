import { createTestOrder, DUPLICATE_WARNING } from '../testing/factories';
import { addToSelection, listSelectedOrders, toggleInSelection } from './orderSelection';

const createOrders = (length: number) => Array.from({ length }, () => createTestOrder());

test('leaves out and counts orders with a critical warning, but not with an info warning', () => {
  const info = createTestOrder({ warnings: [{ kind: 'newBeneficiary', level: 'info' }] });
  const critical = createTestOrder({ warnings: [DUPLICATE_WARNING] });
  expect(addToSelection([], [critical, info])).toEqual({
    orders: [info],
    excludedCount: 1,
    isLimited: false,
  });
  expect(toggleInSelection([], critical).orders).toEqual([]);
});

test.each([
  [100, false],
  [101, true],
])('selects the first 100 of %d orders, with isLimited %s', (orderCount, isLimited) => {
  const orders = createOrders(orderCount);
  expect(addToSelection([orders[0]], orders)).toMatchObject({
    orders: orders.slice(0, 100),
    isLimited,
  });
});

test('deselects a selected order on toggle', () => {
  const [first, second] = createOrders(2);
  expect(toggleInSelection([first, second], first).orders).toEqual([second]);
});

test('drops a selected order whose revision changed or that left the queue', () => {
  const [unchanged, edited, removed] = createOrders(3);
  const selection = addToSelection([], [unchanged, edited, removed]);
  const queue = [{ ...unchanged }, { ...edited, revision: 2 }];
  expect(listSelectedOrders(selection, queue)).toEqual([unchanged]);
});
