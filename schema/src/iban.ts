import { validateIBAN, ValidationErrorsIBAN } from 'ibantools';
import { z } from 'zod';

export function normaliseAccountNumber(accountNumber: string): string {
  return accountNumber.replace(/\s/g, '').toUpperCase();
}

/** Checks country, length and mod-97. The national format is the bank's responsibility. */
function isValidIban(iban: string): boolean {
  return (
    /^[A-Z]{2}\d{2}[A-Z\d]{1,30}$/.test(iban) &&
    validateIBAN(iban).errorCodes.every(
      errorCode =>
        errorCode === ValidationErrorsIBAN.WrongAccountBankBranchChecksum ||
        errorCode === ValidationErrorsIBAN.WrongBBANFormat,
    )
  );
}

export const ibanSchema = z
  .string()
  .overwrite(normaliseAccountNumber)
  .refine(isValidIban, 'expected an IBAN with a valid country, length and check digits');

/** Groups an IBAN in blocks of four characters. */
export function formatIban(iban: string): string {
  return iban.replace(/(.{4})(?=.)/g, '$1 ');
}

export function maskIban(iban: string): string {
  return `${iban.slice(0, 4)} •••• ${iban.slice(-4)}`;
}

/** Shows the last four characters, and never more than half of a short number. */
export function maskAccountNumber(accountNumber: string): string {
  const visibleCount = Math.min(4, Math.floor(accountNumber.length / 2));
  return `•••• ${accountNumber.slice(accountNumber.length - visibleCount)}`;
}
