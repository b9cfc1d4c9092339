import type { OrderInput } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { ApiError } from '../http/ApiError';
import { readOrganisation } from '../organisations/readOrganisation';
import { readSigningPolicy } from './readSubmissionFacts';
import { routeOrder } from './rules/routeOrder';

/**
 * Returns, for each input, the refusal that its submission would get, or null. Writes nothing and
 * does not check preparerId or debitAccountId.
 */
export async function validateOrders(
  { firestore, clock }: RequestContext,
  orgId: string,
  inputs: readonly OrderInput[],
): Promise<(ApiError | null)[]> {
  const organisation = await readOrganisation(firestore, orgId);
  const policy = await firestore.runTransaction(
    transaction => readSigningPolicy(firestore, transaction, organisation, inputs),
    { readOnly: true },
  );
  return inputs.map(input => {
    try {
      routeOrder(input, policy, clock.getCurrentTime());
      return null;
    } catch (error) {
      if (error instanceof ApiError) return error;
      throw error;
    }
  });
}
