import {
  compareAmounts,
  maskIban,
  multiplyAmount,
  type OrderInput,
  type Warning,
} from '@paraphe/schema';

const UNUSUAL_AMOUNT_FACTOR = 3;
export const UNUSUAL_AMOUNT_MIN_PAYMENTS = 3;

/** What the organisation's other orders say about one order. "Paid" means approved or sent. */
export interface PaymentHistory {
  lastPaymentToName?: Pick<OrderInput, 'beneficiaryIban' | 'executionDate'>;
  wasIbanPaid: boolean;
  wasNamePaidToIban: boolean;
  /** The largest amounts paid to this IBAN in this currency, in descending order. */
  largestAmounts: string[];
  duplicateExecutionDate?: string;
}

type WarningRule = (input: OrderInput, history: PaymentHistory) => Warning | null;

const detectChangedIban: WarningRule = (input, { lastPaymentToName, wasNamePaidToIban }) => {
  if (!lastPaymentToName || wasNamePaidToIban) return null;
  return {
    kind: 'ibanChanged',
    level: 'critical',
    previousMaskedIban: maskIban(lastPaymentToName.beneficiaryIban),
    previousPaymentDate: lastPaymentToName.executionDate,
    previousCountry: lastPaymentToName.beneficiaryIban.slice(0, 2),
    currentCountry: input.beneficiaryIban.slice(0, 2),
  };
};

const detectDuplicate: WarningRule = (_input, { duplicateExecutionDate: otherExecutionDate }) =>
  otherExecutionDate ? { kind: 'possibleDuplicate', level: 'critical', otherExecutionDate } : null;

const detectMismatch: WarningRule = ({ beneficiaryVerification }) => {
  const { result, suggestedName = null } = beneficiaryVerification ?? {};
  if (result !== 'closeMatch' && result !== 'noMatch') return null;
  return { kind: 'beneficiaryMismatch', level: 'critical', result, suggestedName };
};

const detectNewBeneficiary: WarningRule = (_input, { lastPaymentToName, wasIbanPaid }) =>
  lastPaymentToName || wasIbanPaid ? null : { kind: 'newBeneficiary', level: 'info' };

const detectUnusualAmount: WarningRule = ({ amount }, { largestAmounts }) => {
  const [largestPreviousAmount] = largestAmounts;
  if (!largestPreviousAmount || largestAmounts.length < UNUSUAL_AMOUNT_MIN_PAYMENTS) return null;
  const threshold = multiplyAmount(largestPreviousAmount, UNUSUAL_AMOUNT_FACTOR);
  if (compareAmounts(amount, threshold) <= 0) return null;
  return { kind: 'unusualAmount', level: 'info', largestPreviousAmount };
};

const WARNING_RULES = [
  detectChangedIban,
  detectDuplicate,
  detectMismatch,
  detectNewBeneficiary,
  detectUnusualAmount,
];

/** Critical warnings come first. */
export function computeWarnings(input: OrderInput, history: PaymentHistory): Warning[] {
  return WARNING_RULES.flatMap(detectWarning => detectWarning(input, history) ?? []);
}
