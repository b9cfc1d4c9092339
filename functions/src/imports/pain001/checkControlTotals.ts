import Big from 'big.js';
import type { FileErrorList } from '../FileErrorList';
import { isoDecimalSchema } from '../isoValues';
import type { XmlRecord } from '../xml/XmlRecord';
import { type CONTROL_FIELDS, controlFieldsSchema } from './paymentFields';

const decimalsSchema = isoDecimalSchema.array();

/**
 * Compares `NbOfTxs` and `CtrlSum` with the transfers as written. `amountTexts` includes invalid
 * transfers, so that their own errors cause no false mismatch.
 */
export function checkControlTotals<Field extends string>(
  record: XmlRecord<Field | keyof typeof CONTROL_FIELDS>,
  amountTexts: readonly (string | undefined)[],
  errors: FileErrorList,
): void {
  const { transferCount, controlSum } = record.parseFields(controlFieldsSchema) ?? {};
  if (transferCount && Number(transferCount) !== amountTexts.length) {
    const position = record.getPosition('transferCount');
    errors.addError(
      position,
      `${position.path} ${transferCount} differs from the transfer count ${amountTexts.length}`,
    );
  }
  const amounts = decimalsSchema.safeParse(amountTexts).data;
  const total = amounts?.reduce((sum, amount) => sum.plus(amount), new Big(0));
  if (controlSum && total && !total.eq(controlSum)) {
    const position = record.getPosition('controlSum');
    errors.addError(
      position,
      `${position.path} ${controlSum} differs from the sum of the amounts ${total.toFixed()}`,
    );
  }
}
