import bcrypt from 'bcryptjs';
import { comparePersonalCode, hashPersonalCode } from './codeHash';

test('a hash has cost 10 and matches only its code under its secret', async () => {
  const codeHash = await hashPersonalCode('secret', '004271');

  expect(bcrypt.getRounds(codeHash)).toBe(10);
  expect(await comparePersonalCode('secret', '004271', codeHash)).toBe(true);
  expect(await comparePersonalCode('secret', '004272', codeHash)).toBe(false);
  expect(await comparePersonalCode('other secret', '004271', codeHash)).toBe(false);
  expect(await bcrypt.compare('004271', codeHash)).toBe(false);
});
