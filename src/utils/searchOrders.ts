import { foldText, type OrderSummary } from '@paraphe/schema';

const AMOUNT_QUERY = /^[\s€$£¥]*\d[\d\s.,'’]*[\s€$£¥]*$/;

function normaliseSearchText(text: string): string {
  return foldText(text).replace(/['’-]/g, ' ');
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns a filter over `orders` that matches every word of a query in the beneficiary, reference
 * and preparer, or its digits in the amount, so that "18 640,00" and "18,640.00" are equivalent.
 */
export function createOrderSearch(
  orders: readonly OrderSummary[],
): (query: string) => OrderSummary[] {
  const index = orders.map(order => ({
    order,
    text: normaliseSearchText(`${order.beneficiaryName} ${order.reference} ${order.preparerName}`),
    amountDigits: extractDigits(order.amount),
  }));
  return query => {
    const terms = query.split(/\s+/).map(normaliseSearchText);
    const queryDigits = AMOUNT_QUERY.test(query) ? extractDigits(query) : null;
    return index
      .filter(
        ({ text, amountDigits }) =>
          terms.every(term => text.includes(term)) ||
          (queryDigits !== null && amountDigits.includes(queryDigits)),
      )
      .map(({ order }) => order);
  };
}
