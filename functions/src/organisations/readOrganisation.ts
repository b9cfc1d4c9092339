import type { Organisation } from '@paraphe/schema';
import type { Firestore } from 'firebase-admin/firestore';
import { getOrganisations } from '../firestore/collections';
import { requireDocument } from '../firestore/requireDocument';

export async function readOrganisation(firestore: Firestore, orgId: string): Promise<Organisation> {
  return requireDocument(await getOrganisations(firestore).doc(orgId).get(), 'organisation');
}
