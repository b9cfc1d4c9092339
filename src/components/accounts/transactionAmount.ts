import { compareAmounts, type AccountTransaction, type Money } from '@paraphe/schema';
import type { ColorName } from '../../constants/colors';

interface AmountProps {
  money: Money;
  prefix?: string;
  color?: ColorName;
}

/** A credit has a plus sign as well as its colour. */
export function getAmountProps({ amount }: AccountTransaction, currency: string): AmountProps {
  const money = { amount, currency };
  return compareAmounts(amount, '0') > 0 ? { money, prefix: '+', color: 'success' } : { money };
}
