import { addDays, type OrderInput } from '@paraphe/schema';
import type { AttachmentFile, BackOfficeClient, WithId } from '../clients/BackOfficeClient';
import { createInvoicePdf } from './createInvoicePdf';
import type { Supplier } from './suppliers';

export interface SeedOrder {
  supplier: Supplier;
  invoiceNumber: string;
  amount: string;
  /** Days from the submission to `executionDate`. */
  dueInDays: number;
  overrides?: Partial<OrderInput>;
  invoiceLineCount?: number;
  extraAttachment?: AttachmentFile;
  preparerComment?: string;
}

/** Prepares an order as a draft with its invoice and comment, then submits it. Returns its input. */
export async function submitSeedOrder(
  backOffice: BackOfficeClient,
  seedOrder: SeedOrder,
  currentDate: string,
): Promise<WithId<OrderInput>> {
  const { supplier, invoiceNumber, amount, extraAttachment, preparerComment } = seedOrder;
  const order: WithId<OrderInput> = {
    id: crypto.randomUUID(),
    preparerId: supplier.preparer.id,
    debitAccountId: supplier.debitAccount.id,
    beneficiaryName: supplier.name,
    beneficiaryIban: supplier.iban,
    amount,
    currency: supplier.debitAccount.currency,
    executionDate: addDays(currentDate, seedOrder.dueInDays),
    reference: `Invoice ${invoiceNumber}`,
    status: 'pending',
    ...seedOrder.overrides,
  };
  const bytes = await createInvoicePdf({
    supplier,
    invoiceNumber,
    amount,
    currency: order.currency,
    iban: order.beneficiaryIban,
    dueDate: order.executionDate,
    lineCount: seedOrder.invoiceLineCount,
  });

  // An attachment added after the submission would be an edit, and alert the approvers again.
  await backOffice.putOrder({ ...order, status: 'draft' });
  const fileName = `${invoiceNumber}.pdf`;
  await backOffice.addAttachment(order.id, { fileName, mimeType: 'application/pdf', bytes });
  if (extraAttachment) await backOffice.addAttachment(order.id, extraAttachment);
  if (preparerComment) await backOffice.addComment(order.id, order.preparerId, preparerComment);
  await backOffice.putOrder(order);
  return order;
}
