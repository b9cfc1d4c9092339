import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../../audit/recordAuditEvent';
import type { RequestContext } from '../../context';
import { getCollection, getOrganisations } from '../../firestore/collections';
import { ApiError } from '../../http/ApiError';
import { deriveId } from '../deriveId';
import type { PaymentFile } from './parsePaymentFile';

/** Binds a `MsgId` to the transfers that it was first imported with. */
interface PaymentFileRecord {
  messageId: string;
  contentKey: string;
}

function getReference(
  firestore: Firestore,
  orgId: string,
  { messageId }: PaymentFile,
): DocumentReference<PaymentFileRecord> {
  const organisation = getOrganisations(firestore).doc(orgId);
  return getCollection<PaymentFileRecord>(organisation, 'paymentFiles').doc(
    deriveId(orgId, messageId),
  );
}

/** Covers the parsed values, so a file saved with other line ends or another encoding is the same. */
function getContentKey({ blocks }: PaymentFile): string {
  return deriveId(
    blocks.flatMap(({ accountNumber, accountCurrency, executionDate, transfers }) =>
      transfers.map(
        ({ endToEndId, beneficiaryName, beneficiaryIban, amount, currency, reference }) => [
          [accountNumber, accountCurrency, executionDate],
          [endToEndId, beneficiaryName, beneficiaryIban, amount, currency, reference],
        ],
      ),
    ),
  );
}

function assertSameContent(snapshot: DocumentSnapshot<PaymentFileRecord>, file: PaymentFile): void {
  if (snapshot.exists && snapshot.data()?.contentKey !== getContentKey(file)) {
    throw new ApiError(
      'conflict',
      `MsgId ${JSON.stringify(file.messageId)} was already imported with other transfers`,
    );
  }
}

/** Throws conflict when the file's `MsgId` is known with other content. Writes nothing. */
export async function checkMessageId(
  firestore: Firestore,
  orgId: string,
  file: PaymentFile,
): Promise<void> {
  assertSameContent(await getReference(firestore, orgId, file).get(), file);
}

/** Records the `MsgId` before its first order, so two different files cannot share it. */
export async function claimMessageId(
  context: RequestContext,
  orgId: string,
  file: PaymentFile,
): Promise<void> {
  const { messageId } = file;
  await context.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(getReference(context.firestore, orgId, file));
    assertSameContent(snapshot, file);
    if (snapshot.exists) return;
    transaction.create(snapshot.ref, { messageId, contentKey: getContentKey(file) });
    recordAuditEvent(context, transaction, {
      orgId,
      userId: null,
      action: 'paymentFile.accepted',
      targetId: snapshot.id,
      details: { messageId },
    });
  });
}
