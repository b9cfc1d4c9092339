import { amountSchema, currencySchema } from '@paraphe/schema';
import { z } from 'zod';
import {
  isoAccountNumberSchema,
  isoDateSchema,
  isoDecimalSchema,
  isoIdentifierSchema,
  REMITTANCE_FIELDS,
} from '../isoValues';

const MONEY_FIELDS = { amount: ['Amt'], currency: ['Amt/@Ccy'], direction: ['CdtDbtInd'] };

export const HEADER_FIELDS = { createdAt: ['CreDtTm'], pageNumber: ['MsgPgntn/PgNb'] };

export const STATEMENT_FIELDS = {
  id: ['Id'],
  sequenceNumber: ['ElctrncSeqNb'],
  pageNumber: ['StmtPgntn/PgNb'],
  createdAt: ['CreDtTm'],
};

export const ACCOUNT_FIELDS = {
  accountNumber: ['Id/IBAN', 'Id/Othr/Id'],
  accountCurrency: ['Ccy'],
};

export const BALANCE_FIELDS = {
  ...MONEY_FIELDS,
  type: ['Tp/CdOrPrtry/Cd'],
  date: ['Dt/Dt', 'Dt/DtTm'],
};

export const ENTRY_FIELDS = {
  ...MONEY_FIELDS,
  status: ['Sts', 'Sts/Cd', 'Sts/Prtry'],
  reversalIndicator: ['RvslInd'],
  bookingDate: ['BookgDt/Dt', 'BookgDt/DtTm'],
  valueDate: ['ValDt/Dt', 'ValDt/DtTm'],
  entryReference: ['NtryRef'],
  bankReference: ['AcctSvcrRef'],
  bankCode: [
    'BkTxCd/Domn/Cd',
    'BkTxCd/Domn/Fmly/Cd',
    'BkTxCd/Domn/Fmly/SubFmlyCd',
    'BkTxCd/Prtry/Cd',
  ],
  information: ['AddtlNtryInf'],
};

export const DETAIL_FIELDS = {
  ...REMITTANCE_FIELDS,
  information: ['AddtlTxInf'],
  debtorName: ['RltdPties/Dbtr/Nm', 'RltdPties/Dbtr/Pty/Nm', 'RltdPties/Dbtr/Agt/FinInstnId/Nm'],
  debtorAccount: ['RltdPties/DbtrAcct/Id/IBAN'],
  creditorName: ['RltdPties/Cdtr/Nm', 'RltdPties/Cdtr/Pty/Nm', 'RltdPties/Cdtr/Agt/FinInstnId/Nm'],
  creditorAccount: ['RltdPties/CdtrAcct/Id/IBAN'],
};

export type HeaderTexts = Partial<Record<keyof typeof HEADER_FIELDS, string>>;
export type EntryTexts = Partial<Record<keyof typeof ENTRY_FIELDS, string>>;
export type DetailTexts = Partial<Record<keyof typeof DETAIL_FIELDS, string>>;

const moneyFieldsSchema = z.object({
  amount: isoDecimalSchema.pipe(amountSchema),
  currency: currencySchema,
  direction: z.enum(['CRDT', 'DBIT']),
});

export function getSignedAmount({ amount, direction }: z.infer<typeof moneyFieldsSchema>): string {
  return direction === 'DBIT' && amount !== '0.00' ? `-${amount}` : amount;
}

export const statementFieldsSchema = z.object({ id: isoIdentifierSchema });

export const accountFieldsSchema = z.object({
  accountNumber: isoAccountNumberSchema,
  accountCurrency: currencySchema.optional(),
});

export const balanceFieldsSchema = moneyFieldsSchema.extend({ date: isoDateSchema });

export const entryFieldsSchema = z.compile(
  moneyFieldsSchema.extend({
    status: z.string(),
    bookingDate: isoDateSchema.optional(),
    valueDate: isoDateSchema.optional(),
  }),
);
