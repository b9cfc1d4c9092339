import type { FilePosition } from '../FileErrorList';
import type { AccountReference } from '../findAccount';

export interface Balance {
  amount: string;
  currency: string;
  date: string;
  position: FilePosition;
}

export interface BookedEntry {
  amount: string;
  bookingDate: string;
  valueDate: string;
  label: string;
  counterparty: string | null;
  bankReference: string | undefined;
}

/** Orders the statements of one account that close on the same date. */
export interface StatementSequence {
  sequenceNumber: number | null;
  pageNumber: number | null;
  createdAtMs: number | null;
}

export interface Statement extends AccountReference {
  id: string;
  sequence: StatementSequence;
  openingBalance: Balance | undefined;
  closingBalance: Balance | undefined;
  entries: BookedEntry[];
  skippedCount: number;
}
