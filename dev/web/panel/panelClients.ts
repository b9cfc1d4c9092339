import type { BackOfficeClient } from '../../clients/BackOfficeClient';
import { DevClient } from '../../clients/DevClient';
import { SEED_ORG_ID } from '../../seed/users';
import { pageSettings } from '../pageSettings';

export const devClient = new DevClient(pageSettings.functionsUrl);

/** Mints a token for each action, because the page can stay open for longer than one is valid. */
export function createSeedBackOffice(): Promise<BackOfficeClient> {
  return devClient.createBackOfficeClient(SEED_ORG_ID);
}
