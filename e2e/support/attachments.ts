import type { AttachmentFile } from '../../dev/clients/BackOfficeClient';
import { createInvoicePdf, LINES_PER_PAGE } from '../../dev/seed/createInvoicePdf';
import { SUPPLIERS } from '../../dev/seed/suppliers';

export async function createPdfAttachment(
  pageCount = 1,
  fileName = 'invoice.pdf',
): Promise<AttachmentFile> {
  const bytes = await createInvoicePdf({
    supplier: SUPPLIERS.morvan,
    invoiceNumber: '1001',
    amount: '1250.00',
    currency: 'EUR',
    iban: SUPPLIERS.morvan.iban,
    dueDate: '2030-01-31',
    lineCount: pageCount * LINES_PER_PAGE,
  });
  return { fileName, mimeType: 'application/pdf', bytes };
}
