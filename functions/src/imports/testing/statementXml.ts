import { buildDocument, buildElements, wrapText, wrapXml } from './xml';

export const OWN_IBAN = 'FR7630006000011234567890189';
export const OTHER_IBAN = 'DE89370400440532013000';

function buildMoney(signedAmount: string, currency: string): string {
  const direction = signedAmount.startsWith('-') ? 'DBIT' : 'CRDT';
  return `<Amt Ccy="${currency}">${signedAmount.replace('-', '')}</Amt><CdtDbtInd>${direction}</CdtDbtInd>`;
}

export function buildBalance(
  type: string,
  signedAmount: string,
  date = '2030-03-11',
  currency = 'EUR',
): string {
  return wrapXml(
    'Bal',
    wrapText('Tp/CdOrPrtry/Cd', type) +
      buildMoney(signedAmount, currency) +
      wrapText('Dt/Dt', date),
  );
}

interface EntryOptions {
  currency?: string;
  /** Added to the default elements, or replacing them. */
  texts?: Record<string, string | null>;
  details?: Record<string, string | null>[];
}

export function buildEntry(
  signedAmount: string,
  { currency = 'EUR', texts, details = [] }: EntryOptions = {},
): string {
  return wrapXml(
    'Ntry',
    buildMoney(signedAmount, currency) +
      buildElements({ 'Sts/Cd': 'BOOK', 'BookgDt/Dt': '2030-03-11', ...texts }) +
      wrapXml('NtryDtls', details.map(detail => wrapXml('TxDtls', buildElements(detail))).join('')),
  );
}

export function buildStatement(
  children: string[],
  texts: Record<string, string | number> = {},
  { iban = OWN_IBAN, currency = 'EUR' } = {},
): string {
  const account = wrapXml('Acct', buildElements({ 'Id/IBAN': iban, Ccy: currency }));
  return wrapXml(
    'Stmt',
    [buildElements({ Id: 'STATEMENT-1', ...texts }), account, ...children].join('\n'),
  );
}

export function buildStatementFile(...statements: string[]): string {
  return buildDocument('camt.053.001.08', 'BkToCstmrStmt', [
    wrapText('GrpHdr/MsgId', 'MESSAGE-1'),
    ...statements,
  ]);
}
