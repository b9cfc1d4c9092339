import { applyCodeAttempt, issueOneTimeCode } from './oneTimeCodeRules';

const CODE = { sessionId: 'session', codeHash: 'hash' };
const parseTime = time => new Date(`2030-03-12T${time}Z`);
const issueCodes = times =>
  times.reduce(
    (previousCode, time) => issueOneTimeCode(previousCode, CODE, parseTime(time)),
    undefined,
  );

const oneSend = issueCodes(['09:00']);
const fiveSends = issueCodes(['09:00', '09:10', '09:20', '09:30', '09:40']);

test.each([
  ['30 s after the previous one', oneSend, '09:00:30'],
  ['at once after the previous one was used', { ...oneSend, codeHash: null }, '09:00:01'],
  ['an hour after the first of five', fiveSends, '10:00'],
])('issues a code with 3 attempts %s', (_title, previousCode, time) => {
  const newCode = { ...CODE, codeHash: 'new' };
  expect(
    issueOneTimeCode({ ...previousCode, remainingAttempts: 0 }, newCode, parseTime(time)),
  ).toMatchObject({ ...newCode, remainingAttempts: 3 });
});

test.each([
  ['a resend after 29 s', oneSend, '09:00:29', 1000],
  ['a sixth code in an hour', fiveSends, '09:59', 60_000],
  [
    'a sixth code in an hour after the fifth was used',
    { ...fiveSends, codeHash: null },
    '09:59',
    60_000,
  ],
  [
    'a seventh code within an hour of the second',
    issueOneTimeCode(fiveSends, CODE, parseTime('10:00')),
    '10:05',
    300_000,
  ],
])('throws rateLimited for %s', (_title, previousCode, time, retryAfterMs) => {
  expect(() => issueOneTimeCode(previousCode, CODE, parseTime(time))).toThrow(
    expect.objectContaining({ code: 'rateLimited', details: { retryAfterMs } }),
  );
});

test.each([
  ['consumes a correct code', 3, 'hash', { codeHash: null, remainingAttempts: 2 }],
  [
    'consumes a correct code at the last attempt',
    1,
    'hash',
    { codeHash: null, remainingAttempts: 0 },
  ],
  ['counts a wrong code', 3, 'wrong', { codeHash: 'hash', remainingAttempts: 2 }],
])('%s', (_title, remainingAttempts, codeHash, expectedFields) => {
  expect(
    applyCodeAttempt(
      { ...oneSend, remainingAttempts },
      { ...CODE, codeHash },
      parseTime('09:04:59.999'),
    ),
  ).toEqual(expectedFields);
});

test.each([
  ['never sent', undefined, '09:00'],
  ['used', { ...oneSend, codeHash: null }, '09:00'],
  ['sent to another session', { ...oneSend, sessionId: 'other' }, '09:00'],
  ['out of attempts', { ...oneSend, remainingAttempts: 0 }, '09:00'],
  ['5 minutes old', oneSend, '09:05'],
])('throws badCredentials for a code that is %s', (_title, storedCode, time) => {
  expect(() => applyCodeAttempt(storedCode, CODE, parseTime(time))).toThrow(
    expect.objectContaining({ code: 'badCredentials', details: { remainingAttempts: 0 } }),
  );
});
