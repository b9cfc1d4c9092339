import { getStackAddresses } from '../../dev/addresses';
import { DevClient } from '../../dev/clients/DevClient';

export const addresses = getStackAddresses();
export const devClient = new DevClient(addresses.functionsUrl);
