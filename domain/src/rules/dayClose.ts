import type { DayClose, DayReview, HandIn, VAN_FIGURES, VanLine } from '../models/dayClose.ts';
import type { Payment } from '../models/payment.ts';
import type { StockMove } from '../models/stock.ts';
import type { Role } from '../models/user.ts';
import { OFFICE } from './access.ts';
import { groupBy } from './collections.ts';
import { subtractMoney, sumMoney } from './money.ts';
import { forbidden, Refusal } from './refusal.ts';
import { changeAt, sumByProduct, type Quantity } from './stock.ts';

export const DAY_CHECKERS: readonly Role[] = ['warehouse', ...OFFICE];

export type Takings = Pick<DayReview, 'cash' | 'cheques'>;

export function takings(payments: readonly Pick<Payment, 'amount' | 'method'>[]): Takings {
  const sumOf = (method: Payment['method']): number =>
    sumMoney(payments.filter((payment) => payment.method === method).map(({ amount }) => amount));
  return { cash: sumOf('cash'), cheques: sumOf('cheque') };
}

function figureOf(vanId: string, { type, source, to }: StockMove): (typeof VAN_FIGURES)[number] {
  if (type === 'load') return to === vanId ? 'loaded' : 'unloaded';
  if (type === 'sale') return source === 'delivery' ? 'delivered' : 'sold';
  return type === 'return' ? 'returned' : 'adjusted';
}

/** How each product on a van came to what is expected at `until`. Takes the levels now, and every move since the opening. */
export function vanLines(
  vanId: string,
  levels: Map<string, number>,
  moves: readonly StockMove[],
  until: string,
): VanLine[] {
  const movesOf = groupBy(moves, ({ productId }) => productId);
  return [...levels].flatMap(([productId, level]) => {
    const figures: VanLine['figures'] = {};
    let [opening, expected] = [level, level];
    for (const move of movesOf.get(productId) ?? []) {
      const [change, figure] = [changeAt(vanId, move), figureOf(vanId, move)];
      opening -= change;
      if (move.movedAt > until) expected -= change;
      else figures[figure] = (figures[figure] ?? 0) + change;
    }
    return expected !== 0 || Object.keys(figures).length > 0
      ? [{ productId, expected, figures: { ...figures, opening } }]
      : [];
  });
}

/** Found less expected, so a shortage is below 0. */
export type Differences = { cash: number; cheques: number; stock: Quantity[]; isBalanced: boolean };

export function differencesOf(handIn: HandIn, review: DayReview): Differences {
  const cash = subtractMoney(handIn.cashReceived ?? 0, review.cash);
  const cheques = subtractMoney(handIn.chequesReceived ?? 0, review.cheques);
  const expected = new Map(review.van.map((line) => [line.productId, line.expected]));
  const stock = [...sumByProduct(handIn.vanCount)]
    .map(([productId, counted]) => ({ productId, qty: counted - (expected.get(productId) ?? 0) }))
    .filter(({ qty }) => qty !== 0);
  return { cash, cheques, stock, isBalanced: cash === 0 && cheques === 0 && stock.length === 0 };
}

export function checkHandIn(
  { userId }: Pick<DayClose, 'userId'>,
  checkerId: string,
  handIn: HandIn,
  review: DayReview,
): void {
  if (userId === checkerId) throw forbidden('Someone else must check your day.');
  const counted = sumByProduct(handIn.vanCount);
  if (review.van.some(({ productId, expected }) => expected > 0 && !counted.has(productId)))
    throw new Refusal(
      'count_unfinished',
      'The van holds a product that was not counted. Count it too.',
    );
  if (!differencesOf(handIn, review).isBalanced && !handIn.reason)
    throw new Refusal('reason_needed', 'A difference needs a reason.');
}
