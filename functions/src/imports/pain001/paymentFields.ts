import { orderInputSchema, positiveAmountSchema } from '@paraphe/schema';
import { z } from 'zod';
import {
  isoAccountNumberSchema,
  isoDateSchema,
  isoDecimalSchema,
  isoIdentifierSchema,
  REMITTANCE_FIELDS,
} from '../isoValues';

export const CONTROL_FIELDS = { transferCount: ['NbOfTxs'], controlSum: ['CtrlSum'] };

export const HEADER_FIELDS = { ...CONTROL_FIELDS, messageId: ['MsgId'] };

export const BLOCK_FIELDS = {
  ...CONTROL_FIELDS,
  executionDate: ['ReqdExctnDt', 'ReqdExctnDt/Dt', 'ReqdExctnDt/DtTm'],
  accountNumber: ['DbtrAcct/Id/IBAN', 'DbtrAcct/Id/Othr/Id'],
  accountCurrency: ['DbtrAcct/Ccy'],
};

export const TRANSFER_FIELDS = {
  ...REMITTANCE_FIELDS,
  endToEndId: ['PmtId/EndToEndId'],
  amount: ['Amt/InstdAmt', 'Amt/EqvtAmt/Amt'],
  currency: ['Amt/InstdAmt/@Ccy', 'Amt/EqvtAmt/Amt/@Ccy'],
  beneficiaryName: ['Cdtr/Nm'],
  beneficiaryIban: ['CdtrAcct/Id/IBAN'],
};

export const controlFieldsSchema = z.object({
  transferCount: z
    .string()
    .regex(/^\d{1,15}$/, 'expected an integer')
    .optional(),
  controlSum: isoDecimalSchema.optional(),
});

export const headerFieldsSchema = z.object({
  messageId: isoIdentifierSchema,
  transferCount: z.string(),
});

export const blockFieldsSchema = z.object({
  executionDate: isoDateSchema,
  accountNumber: isoAccountNumberSchema,
  accountCurrency: orderInputSchema.shape.currency.optional(),
});

export const transferFieldsSchema = orderInputSchema
  .pick({ beneficiaryName: true, beneficiaryIban: true, currency: true })
  .extend({
    amount: isoDecimalSchema.pipe(positiveAmountSchema),
    endToEndId: orderInputSchema.shape.reference,
  });
