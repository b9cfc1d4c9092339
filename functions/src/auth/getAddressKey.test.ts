import { getAddressKey } from './getAddressKey';

test.each([
  ['203.0.113.7', '203.0.113.8', false],
  ['203.0.113.7', '::ffff:203.0.113.7', true],
  ['2001:db8:1:2::1', '2001:0DB8:1:2:ffff:ffff:ffff:ffff', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['unknown', '../users', true],
])('%s and %s share a limit: %s', (left, right, isShared) => {
  expect(getAddressKey(left) === getAddressKey(right)).toBe(isShared);
});
