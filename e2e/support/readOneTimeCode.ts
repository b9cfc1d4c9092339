import { expect } from '@playwright/test';
import { devClient } from './stack';

/** Waits for a one-time code e-mailed to `user`. After a resend, pass the earlier one as `previousCode`. */
export async function readOneTimeCode(user: { email: string }, previousCode = '') {
  let oneTimeCode = previousCode;
  await expect
    .poll(
      async () =>
        (oneTimeCode = (await devClient.findLatestOneTimeCode(user.email)) ?? previousCode),
    )
    .not.toBe(previousCode);
  return oneTimeCode;
}
