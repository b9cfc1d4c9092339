import { reserveAttempt } from './attemptCounter';

const LOCKED_UNTIL = '2030-03-12T09:30:00.000Z';
const parseTime = time => new Date(`2030-03-12T${time}Z`);
const buildCounter = (failedAttempts, lockedUntil = null, pendingAttemptIds = []) => ({
  failedAttempts,
  lockedUntil,
  pendingAttemptIds,
});

test.each([
  ['counts the first attempt', buildCounter(0), '09:00:00', buildCounter(1, null, ['new'])],
  [
    'keeps other pending attempts',
    buildCounter(1, null, ['a']),
    '09:00:00',
    buildCounter(2, null, ['a', 'new']),
  ],
  [
    'locks at the third attempt',
    buildCounter(2),
    '09:00:00',
    buildCounter(3, LOCKED_UNTIL, ['new']),
  ],
  [
    'restarts at lockedUntil',
    buildCounter(3, LOCKED_UNTIL, ['a']),
    '09:30:00',
    buildCounter(1, null, ['new']),
  ],
  [
    'returns null while a pending attempt can clear the lock',
    buildCounter(3, LOCKED_UNTIL, ['a']),
    '09:00:09',
    null,
  ],
])('%s', (_title, counter, time, expectedCounter) => {
  expect(reserveAttempt(counter, 'new', parseTime(time))).toEqual(expectedCounter);
});

test.each([
  ['no attempt is pending', [], '09:00:00'],
  ['a pending attempt has timed out', ['a'], '09:00:10'],
  ['1 ms of the lock remains', [], '09:29:59.999'],
])('throws locked when %s', (_title, pendingAttemptIds, time) => {
  expect(() =>
    reserveAttempt(buildCounter(3, LOCKED_UNTIL, pendingAttemptIds), 'new', parseTime(time)),
  ).toThrow(expect.objectContaining({ code: 'locked', details: { lockedUntil: LOCKED_UNTIL } }));
});
