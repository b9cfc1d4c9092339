import type { Account, AccountInput } from '@paraphe/schema';
import type { RequestContext } from '../context';
import { getAccounts, getBanks, getOrganisations } from '../firestore/collections';
import { readDocuments } from '../firestore/readDocuments';
import { requireDocument } from '../firestore/requireDocument';
import { saveIfChanged } from '../firestore/saveIfChanged';
import { createFieldError } from '../http/parseInput';
import { mergeAccount } from './mergeAccount';
import { presentAccount } from './presentAccount';
import { assertAccountCapacity } from './readAccounts';

export function saveAccount(
  context: RequestContext,
  { orgId, id }: { orgId: string; id: string },
  input: AccountInput,
): Promise<Account> {
  const { firestore } = context;
  return firestore.runTransaction(async transaction => {
    const [organisationSnapshot, bankSnapshot, snapshot] = await readDocuments(
      transaction,
      getOrganisations(firestore).doc(orgId),
      getBanks(firestore).doc(input.bankId),
      getAccounts(firestore, orgId).doc(id),
    );
    requireDocument(organisationSnapshot, 'organisation');
    const bank = bankSnapshot.data();
    if (!bank) throw createFieldError('bankId', 'no bank has this id', input.bankId);
    if (!snapshot.exists) await assertAccountCapacity(firestore, orgId);

    const account = mergeAccount(snapshot.data(), { ...input, id, orgId, bankName: bank.name });
    saveIfChanged(context, transaction, snapshot, account, {
      entityName: 'account',
      orgId,
      userId: null,
    });
    return presentAccount(account);
  });
}
