import type { TransactionInput } from '@paraphe/schema';
import { deriveId } from '../deriveId';
import type { Statement } from './statement';

const PLACEHOLDER_REFERENCE = /^(NOT ?PROVIDED|NONREF|N\/A|[-0]*)$/i;

/**
 * Derives each transaction's id from its entry. The bank's reference identifies an entry across
 * overlapping statements. Without one, an entry is the same only within the same statement.
 */
export function buildTransactions(accountId: string, statement: Statement): TransactionInput[] {
  const occurrenceCounts = new Map<string, number>();
  return statement.entries.map(entry => {
    const { bankReference = '', bookingDate, valueDate, amount, label, counterparty } = entry;
    const scope = PLACEHOLDER_REFERENCE.test(bankReference)
      ? [statement.id, statement.sequence.pageNumber ?? 1]
      : bankReference;
    const key = JSON.stringify([scope, bookingDate, amount, label, counterparty]);
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    const id = deriveId(accountId, key, occurrenceIndex);
    return { id, bookingDate, valueDate, amount, label, counterparty };
  });
}
