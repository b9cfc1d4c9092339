import type { z } from 'zod';
import type { FileErrorList, FilePosition } from '../FileErrorList';
import { formatLine, getRemittanceText } from '../isoValues';
import { FILE_START, readMessage } from '../xml/readMessage';
import { defineRecord, type XmlRecord } from '../xml/XmlRecord';
import { checkControlTotals } from './checkControlTotals';
import {
  BLOCK_FIELDS,
  blockFieldsSchema,
  HEADER_FIELDS,
  headerFieldsSchema,
  TRANSFER_FIELDS,
  transferFieldsSchema,
} from './paymentFields';

const MAX_TRANSFER_COUNT = 1000;
const MAX_REFERENCE_LENGTH = 140;

interface Transfer extends z.infer<typeof transferFieldsSchema> {
  reference: string;
  position: FilePosition;
}

/** A `PmtInf` element: transfers that share a debit account and an execution date. */
interface PaymentBlock extends z.infer<typeof blockFieldsSchema> {
  accountPosition: FilePosition;
  transfers: Transfer[];
}

export interface PaymentFile {
  messageId: string;
  blocks: PaymentBlock[];
}

/** Reads a pain.001 file. The result is complete only when nothing was added to `errors`. */
export function parsePaymentFile(bytes: Buffer, errors: FileErrorList): PaymentFile {
  const headers: XmlRecord<keyof typeof HEADER_FIELDS>[] = [];
  const blocks: PaymentBlock[] = [];
  const blockTransfers: Transfer[] = [];
  const amountTexts: (string | undefined)[] = [];
  let blockStartIndex = 0;

  const mappings = [
    defineRecord('GrpHdr', HEADER_FIELDS, record => {
      if (headers.push(record) > 1) {
        errors.throwFatalError(
          record.position,
          'the file has several messages; send one per request',
        );
      }
    }),
    defineRecord('PmtInf/CdtTrfTxInf', TRANSFER_FIELDS, record => {
      if (amountTexts.push(record.texts.amount) > MAX_TRANSFER_COUNT) {
        errors.throwFatalError(
          record.position,
          `the file has more than ${MAX_TRANSFER_COUNT} transfers`,
        );
      }
      const fields = record.parseFields(transferFieldsSchema);
      if (!fields) return;
      const remittanceText = formatLine(
        getRemittanceText(record.texts) ?? '',
        MAX_REFERENCE_LENGTH,
      );
      const reference = remittanceText || fields.endToEndId;
      blockTransfers.push({ ...fields, reference, position: record.position });
    }),
    defineRecord('PmtInf', BLOCK_FIELDS, record => {
      const blockAmountTexts = amountTexts.slice(blockStartIndex);
      blockStartIndex = amountTexts.length;
      if (blockAmountTexts.length === 0)
        errors.addError(record.position, 'PmtInf has no CdtTrfTxInf');
      checkControlTotals(record, blockAmountTexts, errors);
      const transfers = blockTransfers.splice(0);
      const fields = record.parseFields(blockFieldsSchema);
      const accountPosition = record.getPosition('accountNumber');
      if (fields) blocks.push({ ...fields, accountPosition, transfers });
    }),
  ];
  readMessage(bytes, 'pain.001', mappings, errors);

  const header = headers[0] ?? errors.throwFatalError(FILE_START, 'the file has no GrpHdr');
  if (amountTexts.length === 0) errors.addError(header.position, 'the file has no transfer');
  checkControlTotals(header, amountTexts, errors);
  return { messageId: header.parseFields(headerFieldsSchema)?.messageId ?? '', blocks };
}
