import type { StackAddresses } from '../addresses';
import type { BackOfficeClient } from '../clients/BackOfficeClient';
import { DevClient } from '../clients/DevClient';
import { ACCOUNTS, BANKS } from './accounts';
import { CIRCUITS } from './circuits';
import { createSeedId } from './createSeedId';
import { loadOrderHistory } from './loadOrderHistory';
import { getBalanceDate, listSeedTransactions } from './transactions';
import { SEED_ORG_ID, USER_WITHOUT_MOBILE_OPTION, USERS } from './users';

async function loadMainOrganisation(backOffice: BackOfficeClient, today: string): Promise<void> {
  await backOffice.putOrganisation({
    name: 'Groupe Verrier SA',
    contractRef: 'EBX-204-118',
    mobileOption: true,
    protocolContractActive: true,
  });
  for (const user of Object.values(USERS)) await backOffice.putUser(user);
  for (const bank of Object.values(BANKS)) await backOffice.putBank(bank);
  for (const circuit of CIRCUITS) {
    await backOffice.putCircuit({ ...circuit, id: createSeedId(circuit.name) });
  }
  for (const account of Object.values(ACCOUNTS)) {
    await backOffice.putAccount({ ...account, balanceDate: getBalanceDate(today) });
    await backOffice.addTransactions(account.id, listSeedTransactions(account, today));
  }
}

async function loadOrganisationWithoutMobileOption(backOffice: BackOfficeClient): Promise<void> {
  await backOffice.putOrganisation({
    name: 'Ateliers Girard SARL',
    contractRef: 'EBX-311-052',
    mobileOption: false,
    protocolContractActive: true,
  });
  await backOffice.putUser(USER_WITHOUT_MOBILE_OPTION);
}

/** Requests are sequential, because the emulator starts a process for each concurrent one. */
export async function loadSeed(addresses: StackAddresses): Promise<void> {
  const devClient = new DevClient(addresses.functionsUrl);
  const today = await devClient.getCurrentDate();
  const backOffice = await devClient.createBackOfficeClient(SEED_ORG_ID);
  await loadMainOrganisation(backOffice, today);
  await loadOrganisationWithoutMobileOption(
    await devClient.createBackOfficeClient(createSeedId('girard')),
  );
  await loadOrderHistory(addresses, backOffice, today);
}
