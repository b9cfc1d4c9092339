import { OTHER_IBAN, OWN_IBAN } from './statementXml';
import { buildDocument, buildElements, wrapXml } from './xml';

/** Elements by path, added to the default ones or replacing them. Null removes one. */
type Texts = Record<string, string | number | null>;

export function buildTransfer(amount: string, texts: Texts = {}, currency = 'EUR'): string {
  const elements = buildElements({
    'PmtId/EndToEndId': 'E2E-1',
    'Cdtr/Nm': 'Verrerie Lenoir',
    'CdtrAcct/Id/IBAN': OTHER_IBAN,
    ...texts,
  });
  return wrapXml(
    'CdtTrfTxInf',
    `<Amt><InstdAmt Ccy="${currency}">${amount}</InstdAmt></Amt>${elements}`,
  );
}

export function buildBlock(transfers: string[], texts: Texts = {}): string {
  const elements = buildElements({
    'ReqdExctnDt/Dt': '2030-03-20',
    'DbtrAcct/Id/IBAN': OWN_IBAN,
    ...texts,
  });
  return wrapXml('PmtInf', [elements, ...transfers].join('\n'));
}

export function buildPaymentFile(blocks: string[], texts: Texts = {}): string {
  const transferCount = blocks.join('').split('<CdtTrfTxInf>').length - 1;
  const header = buildElements({ MsgId: 'MESSAGE-1', NbOfTxs: transferCount, ...texts });
  return buildDocument('pain.001.001.09', 'CstmrCdtTrfInitn', [
    wrapXml('GrpHdr', header),
    ...blocks,
  ]);
}
