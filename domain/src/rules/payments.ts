import { derivedId } from './ids.ts';
import { decimalPlaces, subtractMoney } from './money.ts';
import { Refusal } from './refusal.ts';

/** Why this amount cannot be taken, if it cannot. `open` is null where there is no invoice. */
export function paymentFault(amount: number, open: number | null, digits: number): Refusal | null {
  if (!(amount > 0)) return new Refusal('no_amount', 'Enter an amount above 0.');
  if (open !== null && amount > open) {
    const left = open.toFixed(Math.max(digits, decimalPlaces(open)));
    const rest = open > 0 ? ` ${left}` : ': nothing is left to pay';
    return new Refusal('exceeds_open_amount', `This exceeds open amount${rest}.`, 409);
  }
  // An imported invoice may itself end in part of a coin, and must still close.
  if (amount !== open && decimalPlaces(amount) > digits)
    return new Refusal('part_of_a_coin', 'This has more decimals than the currency.');
  return null;
}

export function checkPayment(amount: number, open: number | null, digits: number): void {
  const fault = paymentFault(amount, open, digits);
  if (fault) throw fault;
}

export function checkCreditUse(amount: number, unusedCredit: number, open: number): void {
  if (amount > unusedCredit)
    throw new Refusal('exceeds_credit', 'The customer no longer has this much credit.', 409);
  checkPayment(amount, open, Math.max(2, decimalPlaces(amount)));
}

/** Each debt's share of a sum, filling them in the order given. What is left over is in none. */
export function allocate(sum: number, debts: readonly number[]): number[] {
  let left = sum;
  return debts.map((debt) => {
    const share = Math.min(left, debt);
    left = subtractMoney(left, share);
    return share;
  });
}

/** Two supervisors who reverse one payment write one reversal. */
export function reversalIdOf(paymentId: string): string {
  return derivedId('reversal', paymentId);
}
