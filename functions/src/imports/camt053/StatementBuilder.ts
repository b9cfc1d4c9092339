import type { FileErrorList, FilePosition } from '../FileErrorList';
import type { AccountReference } from '../findAccount';
import type { XmlRecord } from '../xml/XmlRecord';
import { describeEntry } from './describeEntry';
import type { Balance, BookedEntry, Statement } from './statement';
import {
  type ACCOUNT_FIELDS,
  accountFieldsSchema,
  type BALANCE_FIELDS,
  balanceFieldsSchema,
  type DetailTexts,
  type ENTRY_FIELDS,
  entryFieldsSchema,
  getSignedAmount,
  type HeaderTexts,
  type STATEMENT_FIELDS,
  statementFieldsSchema,
} from './statementFields';

/** Collects the records of one `Stmt` element. */
export class StatementBuilder {
  private account?: AccountReference;
  private accountCurrency?: string;
  private openingBalance?: Balance;
  private closingBalance?: Balance;
  private details: DetailTexts[] = [];
  private readonly entries: BookedEntry[] = [];
  private skippedCount = 0;
  private readonly dates = new Map<string, string>();

  constructor(private readonly errors: FileErrorList) {}

  setAccount(record: XmlRecord<keyof typeof ACCOUNT_FIELDS>): void {
    const fields = record.parseFields(accountFieldsSchema);
    if (fields) this.account = { ...fields, accountPosition: record.getPosition('accountNumber') };
  }

  /** Keeps the earliest opening and the latest closing booked balance. */
  addBalance(record: XmlRecord<keyof typeof BALANCE_FIELDS>): void {
    const { type = '' } = record.texts;
    // PRCD, the previous closing balance, is the opening balance at many banks.
    const fields =
      ['OPBD', 'PRCD', 'CLBD'].includes(type) && record.parseFields(balanceFieldsSchema);
    if (!fields) return;
    const { currency, date } = fields;
    const balance = {
      amount: getSignedAmount(fields),
      currency,
      date,
      position: record.getPosition('amount'),
    };
    if (type === 'CLBD') {
      if (!this.closingBalance || date >= this.closingBalance.date) this.closingBalance = balance;
    } else if (!this.openingBalance || date < this.openingBalance.date) {
      this.openingBalance = balance;
    }
  }

  addDetail(detail: DetailTexts): void {
    this.details.push(detail);
  }

  addEntry(record: XmlRecord<keyof typeof ENTRY_FIELDS>): void {
    const { details } = this;
    this.details = [];
    const { status, bankReference } = record.texts;
    if (status && !/^BOOK$/i.test(status)) {
      this.skippedCount++;
      return;
    }
    const fields = record.parseFields(entryFieldsSchema);
    if (!fields) return;
    const bookingDate = fields.bookingDate ?? fields.valueDate ?? this.closingBalance?.date;
    if (!bookingDate)
      return this.errors.addError(record.position, 'Stmt/Ntry has no BookgDt or ValDt');
    this.checkCurrency(fields.currency, record.getPosition('amount'));
    const { label, counterparty } = describeEntry(
      record.texts,
      details,
      this.account?.accountNumber ?? '',
    );
    this.entries.push({
      amount: getSignedAmount(fields),
      bookingDate: this.internDate(bookingDate),
      valueDate: this.internDate(fields.valueDate ?? bookingDate),
      label,
      counterparty,
      bankReference,
    });
  }

  buildStatement(
    record: XmlRecord<keyof typeof STATEMENT_FIELDS>,
    header: HeaderTexts,
  ): Statement | undefined {
    const { account, openingBalance, closingBalance, entries, skippedCount } = this;
    const fields = record.parseFields(statementFieldsSchema);
    if (!account) this.errors.addError(record.position, 'Stmt has no valid Acct');
    if (!account || !fields) return undefined;

    if (account.accountCurrency)
      this.checkCurrency(account.accountCurrency, account.accountPosition);
    for (const balance of [closingBalance, openingBalance]) {
      if (balance) this.checkCurrency(balance.currency, balance.position);
    }
    const {
      sequenceNumber,
      pageNumber = header.pageNumber,
      createdAt = header.createdAt,
    } = record.texts;
    const sequence = {
      sequenceNumber: Number(sequenceNumber) || null,
      pageNumber: Number(pageNumber) || null,
      createdAtMs: Date.parse(createdAt ?? '') || null,
    };
    return {
      ...fields,
      ...account,
      accountCurrency: this.accountCurrency,
      sequence,
      openingBalance,
      closingBalance,
      entries,
      skippedCount,
    };
  }

  /** Entries share one string per date, which leaves the garbage collector fewer objects to move. */
  private internDate(date: string): string {
    const internedDate = this.dates.get(date);
    if (!internedDate) this.dates.set(date, date);
    return internedDate ?? date;
  }

  /** An account with no `Ccy` has the currency of its balances, or else of its first entry. */
  private checkCurrency(currency: string, position: FilePosition): void {
    this.accountCurrency ??=
      this.account?.accountCurrency ??
      (this.closingBalance ?? this.openingBalance)?.currency ??
      currency;
    if (currency === this.accountCurrency) return;
    this.errors.addError(
      position,
      `${position.path} currency ${currency} differs from the account currency ${this.accountCurrency}`,
    );
  }
}
