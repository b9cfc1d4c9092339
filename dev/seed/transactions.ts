import { addDays, type TransactionInput } from '@paraphe/schema';
import { ACCOUNTS, type SeedAccount } from './accounts';
import { createSeedId } from './createSeedId';
import { ORDER_DAYS } from './orders';

const HISTORY_DAYS = 90;

/** `#` in a label becomes a serial number. A negative `typicalAmount` is a debit. */
type RecurringEntry = [
  account: SeedAccount,
  label: string,
  counterparty: string,
  typicalAmount: number,
  intervalDays: number,
];

const { operating, payroll, tax, hamburg, london, tokyo } = ACCOUNTS;

const RECURRING_ENTRIES: RecurringEntry[] = [
  [operating, 'Invoice GV-#', 'Maison Aubrac', 84_000, 6],
  [operating, 'Invoice GV-#', 'Nordglas AB', 127_000, 9],
  [operating, 'Invoice GV-#', 'Caves de Lirac', 9_200, 4],
  [operating, 'Invoice GV-#', 'Distillerie des Aravis', 31_000, 8],
  [operating, 'Soda ash, order #', 'Soudières de l’Est', -48_000, 11],
  [operating, 'Cullet, batch #', 'Recyverre Rhône', -12_600, 5],
  [operating, 'Natural gas', 'Gaz du Couloir', -96_000, 30],
  [operating, 'Corporate cards', 'Banque du Rhône', -4_300, 14],
  [operating, 'Account fees', 'Banque du Rhône', -146, 30],
  [payroll, 'Payroll funding', 'Groupe Verrier SA', 890_000, 30],
  [payroll, 'Salaries', 'Payroll batch', -596_000, 30],
  [payroll, 'Social contributions', 'Urssaf', -271_000, 30],
  [payroll, 'Expense claims', 'Payroll batch', -5_800, 7],
  [tax, 'Provision for VAT', 'Groupe Verrier SA', 172_000, 30],
  [tax, 'VAT', 'Trésor public', -164_000, 30],
  [ACCOUNTS.export, 'Invoice GV-#', 'Sonoma Ridge Cellars', 58_000, 8],
  [ACCOUNTS.export, 'Invoice GV-#', 'Bluegrass Spirits Inc.', 41_000, 13],
  [ACCOUNTS.export, 'Sea freight, booking #', 'Atlantic Container Services', -14_700, 10],
  [hamburg, 'Invoice GV-#', 'Elbe Brauhaus GmbH', 11_400, 9],
  [hamburg, 'Port handling', 'Hafenlogistik Nord GmbH', -6_900, 7],
  [hamburg, 'Office rent', 'Speicherhof Immobilien', -7_800, 30],
  [london, 'Invoice GV-#', 'Cairnmore Distillers Ltd', 18_500, 10],
  [london, 'Customs duty', 'HMRC', -6_100, 30],
  [london, 'Warehousing', 'Medway Storage Ltd', -3_250, 14],
  [tokyo, 'Invoice GV-#', 'Kitayama Shuzo KK', 2_400_000, 15],
  [tokyo, 'Office rent', 'Minato Estates KK', -680_000, 30],
];

function getPrecedingWeekday(calendarDate: string): string {
  const dayOfWeek = new Date(calendarDate).getUTCDay();
  return addDays(calendarDate, { 0: -2, 6: -1 }[dayOfWeek] ?? 0);
}

function createTransaction(
  bookingDate: string,
  label: string,
  counterparty: string,
  amount: string,
): TransactionInput {
  return {
    id: crypto.randomUUID(),
    bookingDate,
    valueDate: bookingDate,
    label,
    counterparty,
    amount,
  };
}

function expandRecurringEntry(
  entry: RecurringEntry,
  entryIndex: number,
  today: string,
): TransactionInput[] {
  const [account, label, counterparty, typicalAmount, intervalDays] = entry;
  const transactions: TransactionInput[] = [];
  for (let daysAgo = 1 + (entryIndex % 3); daysAgo <= HISTORY_DAYS; daysAgo += intervalDays) {
    // A hash instead of Math.random gives the same amounts in every run.
    const hash = parseInt(createSeedId(`${counterparty}/${daysAgo}`).slice(0, 8), 16);
    const units = Math.round(typicalAmount * (0.85 + (hash % 3001) / 10_000));
    const cents = account.currency === 'JPY' ? '00' : String(hash % 100).padStart(2, '0');
    const serialNumber = String(2200 - daysAgo * 12 + entryIndex);
    const bookingDate = getPrecedingWeekday(addDays(today, -daysAgo));
    transactions.push(
      createTransaction(
        bookingDate,
        label.replace('#', serialNumber),
        counterparty,
        `${units}.${cents}`,
      ),
    );
  }
  return transactions;
}

export function getBalanceDate(today: string): string {
  return getPrecedingWeekday(addDays(today, -1));
}

/** Returns the account's recurring entries and the debits of its sent orders, oldest first. */
export function listSeedTransactions(account: SeedAccount, today: string): TransactionInput[] {
  const recurringTransactions = RECURRING_ENTRIES.flatMap((entry, index) =>
    entry[0] === account ? expandRecurringEntry(entry, index, today) : [],
  );
  const orderDebits = ORDER_DAYS.flatMap(({ daysAgo, scenarios }) =>
    scenarios
      .filter(({ isSent, supplier }) => isSent && supplier.debitAccount === account)
      .map(({ invoiceNumber, supplier, amount }) =>
        createTransaction(
          addDays(today, -daysAgo),
          `Invoice ${invoiceNumber}`,
          supplier.name,
          `-${amount}`,
        ),
      ),
  );
  return [...recurringTransactions, ...orderDebits].sort((left, right) =>
    left.bookingDate.localeCompare(right.bookingDate),
  );
}
