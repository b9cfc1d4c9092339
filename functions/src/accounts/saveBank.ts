import type { Bank, BankInput } from '@paraphe/schema';
import type { Firestore } from 'firebase-admin/firestore';
import type { RequestContext } from '../context';
import { getBanks } from '../firestore/collections';
import { requireDocument } from '../firestore/requireDocument';
import { saveIfChanged } from '../firestore/saveIfChanged';

const RENAME_PAGE_SIZE = 500;
const MAX_RENAME_PAGES = 1000;

/** Copies the bank's name to its accounts. Repeating the PUT completes an interrupted copy. */
async function copyBankName(firestore: Firestore, bankId: string): Promise<void> {
  for (let pageIndex = 0; pageIndex < MAX_RENAME_PAGES; pageIndex++) {
    const updatedCount = await firestore.runTransaction(async transaction => {
      const { name } = requireDocument(
        await transaction.get(getBanks(firestore).doc(bankId)),
        'bank',
      );
      const staleAccounts = await transaction.get(
        firestore
          .collectionGroup('accounts')
          .where('bankId', '==', bankId)
          .where('bankName', '!=', name)
          .limit(RENAME_PAGE_SIZE),
      );
      staleAccounts.forEach(account => transaction.update(account.ref, { bankName: name }));
      return staleAccounts.size;
    });
    if (updatedCount < RENAME_PAGE_SIZE) return;
  }
  throw new Error(`bank ${bankId} still has accounts to rename after ${MAX_RENAME_PAGES} pages`);
}

export async function saveBank(
  context: RequestContext,
  id: string,
  input: BankInput,
): Promise<Bank> {
  const { firestore } = context;
  const bank = { id, ...input };
  const isUpdate = await firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getBanks(firestore).doc(id));
    saveIfChanged(context, transaction, snapshot, bank, {
      entityName: 'bank',
      orgId: null,
      userId: null,
    });
    return snapshot.exists;
  });
  if (isUpdate) await copyBankName(firestore, id);
  return bank;
}
