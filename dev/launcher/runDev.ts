import { parseArgs } from 'node:util';
import { getStackAddresses } from '../addresses';
import { findOneTimeCode } from '../clients/DevClient';
import type { ReceivedEmail } from '../functions/SharedState';
import { TEST_LOGINS } from '../seed/users';
import { runMain } from './childProcesses';
import { startStack } from './startStack';

function printEmail(email: ReceivedEmail): void {
  const oneTimeCode = findOneTimeCode(email);
  console.log(
    `E-mail to ${email.recipient}: ${email.subject}${oneTimeCode ? ` (${oneTimeCode})` : ''}`,
  );
}

runMain(async () => {
  const { values } = parseArgs({ options: { production: { type: 'boolean' } } });
  const addresses = getStackAddresses();
  console.log('Starting the emulators and loading the seed…');
  await startStack({
    addresses,
    webMode: values.production ? 'production' : 'watch',
    onEmail: printEmail,
  });

  const loginRows = TEST_LOGINS.map(
    ({ user, description }) =>
      `  ${user.identifier}  ${user.personalCode}  ${user.name.padEnd(16)}${description}`,
  );
  console.log(`
Paraphe is ready (${process.uptime().toFixed(0)} s): ${addresses.webUrl}

  Identifier  Code    Name
${loginRows.join('\n')}

Functions: ${addresses.functionsUrl}
One-time codes appear on the page and here. Ctrl-C stops everything.
`);
});
