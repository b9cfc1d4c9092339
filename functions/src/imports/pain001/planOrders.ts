import type { Account, OrderInput, PaymentImportQuery } from '@paraphe/schema';
import { deriveId } from '../deriveId';
import type { FileErrorList, FilePosition } from '../FileErrorList';
import { findAccount } from '../findAccount';
import type { PaymentFile } from './parsePaymentFile';

export interface PlannedOrder {
  orderId: string;
  endToEndId: string;
  input: OrderInput;
  position: FilePosition;
}

/** Turns each transfer into the input of an order, and reports unknown debit accounts. */
export function planOrders(
  { messageId, blocks }: PaymentFile,
  accounts: readonly Account[],
  query: PaymentImportQuery,
  errors: FileErrorList,
): PlannedOrder[] {
  return blocks
    .flatMap(block => block.transfers.map(transfer => ({ block, ...transfer })))
    .flatMap(({ block, endToEndId, position, ...fields }, transferIndex) => {
      const account = findAccount(accounts, block, errors, fields.currency);
      if (!account) return [];
      return {
        orderId: deriveId(account.orgId, messageId, transferIndex),
        endToEndId,
        input: {
          ...fields,
          ...query,
          debitAccountId: account.id,
          executionDate: block.executionDate,
        },
        position,
      };
    });
}
