import type { Organisation, OrganisationInput } from '@paraphe/schema';
import { IANAZone } from 'luxon';
import type { RequestContext } from '../context';
import { getOrganisations } from '../firestore/collections';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { createFieldError } from '../http/parseInput';

const DEFAULT_TIME_ZONE = 'Europe/Paris';

export async function saveOrganisation(
  context: RequestContext,
  orgId: string,
  input: OrganisationInput,
): Promise<Organisation> {
  const { timeZone, mobileOption, protocolContractActive } = input;
  // Node 22 also accepts an offset such as +01:00, which would ignore daylight saving time.
  if (timeZone && !(/^[a-z]/i.test(timeZone) && IANAZone.isValidZone(timeZone))) {
    throw createFieldError(
      'timeZone',
      `expected an IANA name such as ${DEFAULT_TIME_ZONE}`,
      timeZone,
    );
  }

  return context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getOrganisations(context.firestore).doc(orgId));
    const organisation = { id: orgId, timeZone: DEFAULT_TIME_ZONE, ...snapshot.data(), ...input };
    saveIfChanged(context, transaction, snapshot, organisation, {
      entityName: 'organisation',
      orgId,
      userId: null,
      details: { mobileOption, protocolContractActive },
    });
    return organisation;
  });
}
