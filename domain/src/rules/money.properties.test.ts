import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesTotal, lineTotal, subtractMoney, sumMoney } from './money.ts';
import { allocate, paymentFault } from './payments.ts';
import { openAmount } from './receivables.ts';
import { returnValue } from './returns.ts';

// Each is held against whole-number arithmetic.
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 20_270_108, numRuns: 500 });
const cents = fc.integer({ min: 1, max: 1e11 });
const tenThousandths = fc.integer({ min: 0, max: 1e10 });
const qty = fc.integer({ min: 1, max: 9999 });
const sum = (values) => values.reduce((all, value) => all + value, 0);

test('sums and differences are exact', () => {
  holds(cents, cents, (a, b) => {
    expect(sumMoney([a / 100, b / 100])).toBe((a + b) / 100);
    expect(subtractMoney((a + b) / 100, b / 100)).toBe(a / 100);
  });
});

test('a line rounds half up in any currency', () => {
  holds(qty, tenThousandths, fc.constantFrom(0, 2, 3), (count, price, digits) => {
    const coin = 10n ** BigInt(4 - digits);
    const coins = (BigInt(count) * BigInt(price) + coin / 2n) / coin;
    expect(lineTotal({ qty: count, price: price / 1e4 }, digits)).toBe(
      Number(coins) / 10 ** digits,
    );
  });
});

test("a total does not depend on its lines' order", () => {
  holds(
    fc.array(fc.record({ qty, price: tenThousandths.map((price) => price / 1e4) })),
    (lines) => {
      expect(linesTotal([...lines].reverse(), 2)).toBe(linesTotal(lines, 2));
    },
  );
});

test('instalments close an invoice exactly, and one cent more is refused', () => {
  holds(fc.array(cents, { minLength: 1, maxLength: 12 }), (parts) => {
    const invoice = { amount: sum(parts) / 100, paid: 0 };
    for (const [index, part] of parts.entries()) {
      const tooMuch = (sum(parts.slice(index)) + 1) / 100;
      expect(paymentFault(tooMuch, openAmount(invoice), 2).message).toContain(
        'exceeds open amount',
      );
      expect(paymentFault(part / 100, openAmount(invoice), 2)).toBeNull();
      invoice.paid = sumMoney([invoice.paid, part / 100]);
    }
    expect(invoice.paid).toBe(invoice.amount);
  });
});

test('a sum spread over debts fills each before the next, and loses no cent', () => {
  holds(cents, fc.array(cents, { maxLength: 12 }), (total, debts) => {
    const shares = allocate(
      total / 100,
      debts.map((debt) => debt / 100),
    );
    expect(shares).toEqual(
      debts.map(
        (debt, index) => Math.min(debt, Math.max(0, total - sum(debts.slice(0, index)))) / 100,
      ),
    );
  });
});

test('a line returned in any number of parts is credited exactly what it was charged', () => {
  holds(
    fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 12 }),
    tenThousandths,
    (parts, price) => {
      const sale = {
        lines: [{ productId: 'p', qty: sum(parts), price: price / 1e4 }],
        returns: [],
      };
      const values = parts.map((part) => {
        const value = returnValue({ id: 'p', price: 99 }, part, sale, 2);
        sale.returns.push({ productId: 'p', qty: part, status: 'pending' });
        return value;
      });
      expect(sumMoney(values)).toBe(linesTotal(sale.lines, 2));
      expect(() => returnValue({ id: 'p', price: 99 }, 1, sale, 2)).toThrow('none of this product');
    },
  );
});
