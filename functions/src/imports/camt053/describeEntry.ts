import { formatLine, getRemittanceText } from '../isoValues';
import type { DetailTexts, EntryTexts } from './statementFields';

const MAX_LABEL_LENGTH = 500;
const MAX_COUNTERPARTY_LENGTH = 140;

function findCounterparty(
  entry: EntryTexts,
  detail: DetailTexts,
  ownAccount: string,
): string | undefined {
  const { debtorName, debtorAccount, creditorName, creditorAccount } = detail;
  if (debtorAccount === ownAccount) return creditorName;
  if (creditorAccount === ownAccount) return debtorName;
  const isDebit = entry.direction === 'DBIT';
  const [name, oppositeName] = isDebit ? [creditorName, debtorName] : [debtorName, creditorName];
  // A reversal keeps the roles of the payment that it reverses.
  if (entry.reversalIndicator === 'true') return oppositeName ?? name;
  // The opposite party is the account's owner, unless it has another IBAN.
  return name ?? ((isDebit ? debtorAccount : creditorAccount) && oppositeName);
}

function joinDistinct(texts: readonly (string | undefined)[]): string | undefined {
  return texts.length > 1 ? [...new Set(texts)].filter(Boolean).join('; ') : texts[0];
}

/** An entry with several details is a batch: no single detail may stand for the whole amount. */
export function describeEntry(
  entry: EntryTexts,
  details: readonly DetailTexts[],
  ownAccount: string,
): { label: string; counterparty: string | null } {
  const names = details.map(detail => findCounterparty(entry, detail, ownAccount));
  const label =
    (details.length > 1 && entry.information) ||
    joinDistinct(details.map(detail => getRemittanceText(detail) ?? detail.information)) ||
    entry.information ||
    joinDistinct(names) ||
    (entry.entryReference ?? entry.bankCode ?? entry.bankReference ?? '');
  const hasOneParty = names.every(name => name === names[0]);
  const counterparty = hasOneParty && formatLine(names[0] ?? '', MAX_COUNTERPARTY_LENGTH);
  return { label: formatLine(label, MAX_LABEL_LENGTH) || '—', counterparty: counterparty || null };
}
