import Big from 'big.js';

// Amounts travel as JSON numbers, but every sum and product is taken here, in exact decimals.

type Priced = { qty: number; price: number };

export function decimalPlaces(amount: number): number {
  const { c: digits, e: exponent } = new Big(amount);
  return Math.max(0, digits.length - exponent - 1);
}

/** With no currency set, amounts have two decimals. */
export function currencyDigits(currency: string): number {
  if (!currency) return 2;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits ?? 2;
}

export function sumMoney(amounts: readonly number[]): number {
  return amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toNumber();
}

export function subtractMoney(amount: number, less: number): number {
  return new Big(amount).minus(less).toNumber();
}

export function lineTotal({ qty, price }: Priced, digits: number): number {
  return new Big(price).times(qty).round(digits, Big.roundHalfUp).toNumber();
}

export function linesTotal(lines: readonly Priced[], digits: number): number {
  return sumMoney(lines.map((line) => lineTotal(line, digits)));
}
