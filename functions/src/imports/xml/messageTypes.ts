import type { SaxesTagPlain } from 'saxes';

/** The supported messages, and those that banks deliver beside them. */
export const MESSAGE_ELEMENTS = {
  'camt.052': 'BkToCstmrAcctRpt',
  'camt.053': 'BkToCstmrStmt',
  'camt.054': 'BkToCstmrDbtCdtNtfctn',
  'pain.001': 'CstmrCdtTrfInitn',
  'pain.002': 'CstmrPmtStsRpt',
  'pain.008': 'CstmrDrctDbtInitn',
} as const;
export type MessageType = keyof typeof MESSAGE_ELEMENTS;

export function findTypeByElement(elementName: string): string | undefined {
  return Object.entries(MESSAGE_ELEMENTS).find(([, name]) => name === elementName)?.[0];
}

/** Reads the message type from the namespace that a `Document` tag declares for itself. */
export function findTypeByNamespace({ name, attributes }: SaxesTagPlain): string | undefined {
  const namespace = attributes[['xmlns', ...name.split(':').slice(0, -1)].join(':')];
  return namespace?.match(/[a-z]{4}\.\d{3}(?=\.\d{3}\.\d{2})/)?.[0];
}
