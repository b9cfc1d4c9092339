import { calendarDateSchema, normaliseAccountNumber } from '@paraphe/schema';
import { z } from 'zod';

/** An unsigned xs:decimal, which may also be written `+5`, `5.` or `.5`. */
export const isoDecimalSchema = z
  .string()
  .regex(/^\+?(\d{1,40}(\.\d{0,40})?|\.\d{1,40})$/, 'expected an unsigned decimal such as 1250.00')
  .overwrite(decimal => {
    const digits = decimal.slice(
      decimal[0] === '+' ? 1 : 0,
      decimal.at(-1) === '.' ? -1 : undefined,
    );
    return digits[0] === '.' ? `0${digits}` : digits;
  });

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const TIME_AND_OFFSET = /T[\d:.]+|(Z|[+-]\d\d:?\d\d)$/g;

/** An xs:date or xs:dateTime. The calendar date is taken as written, whatever the offset. */
export const isoDateSchema = z
  .string()
  .overwrite(date => (date.length > DATE_LENGTH ? date.replace(TIME_AND_OFFSET, '') : date))
  .pipe(calendarDateSchema);

export const isoIdentifierSchema = z.string().max(140);

export const isoAccountNumberSchema = isoIdentifierSchema.overwrite(normaliseAccountNumber);

export const REMITTANCE_FIELDS = {
  unstructuredRemittance: ['RmtInf/Ustrd'],
  structuredRemittance: [
    'RmtInf/Strd/RfrdDocInf/Nb',
    'RmtInf/Strd/CdtrRefInf/Ref',
    'RmtInf/Strd/AddtlRmtInf',
  ],
};

export function getRemittanceText(
  texts: Partial<Record<keyof typeof REMITTANCE_FIELDS, string>>,
): string | undefined {
  return texts.unstructuredRemittance ?? texts.structuredRemittance;
}

const PLAIN_LINE = /^[!-~¡-ſ]+( [!-~¡-ſ]+)*$/;
const SPACING = /[\s\p{Cc}\u202A-\u202E\u2066-\u2069]+/gu;

/** Fits free text on one line of `maxLength` characters, without control or direction characters. */
export function formatLine(text: string, maxLength: number): string {
  if (text.length <= maxLength && PLAIN_LINE.test(text)) return text;
  const line = text.replace(SPACING, ' ').trim().normalize();
  const characters = Array.from(line.slice(0, 2 * maxLength + 1));
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : line;
}
