import { A, B, buildOrder, PREPARER } from '../testing/ruleFixtures';
import { applyExpiry } from './applyExpiry';

const ORDER = buildOrder([
  [1, A],
  [1, B],
]);

test.each([
  ['2030-03-19T22:59:59.999Z', undefined, undefined],
  ['2030-03-19T23:00:00.000Z', 'pending', [PREPARER, A]],
  ['2030-03-20T22:59:59.999Z', 'pending', [PREPARER, A]],
  ['2030-03-20T23:00:00.000Z', 'expired', []],
])(
  'at %s, writes an order of 2030-03-20 with status %s',
  (time, expectedStatus, expectedRecipientIds) => {
    const change = applyExpiry(ORDER, new Date(time));

    expect(change?.order.status).toBe(expectedStatus);
    expect(change?.alerts.map(alert => alert.userId)).toEqual(expectedRecipientIds);
  },
);

test.each(['approved', 'rejected', 'sent', 'expired'])(
  'returns null at expiresAt for stored status %s',
  status => {
    expect(applyExpiry({ ...ORDER, status }, new Date(ORDER.expiresAt))).toBeNull();
  },
);
