import { randomUUID } from 'node:crypto';
import { foldText, type Customer } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { RowFault } from '../faults.ts';
import { inTurns } from '../sift.ts';
import { composeAddress } from './customer-parts.ts';
import type { Entry, Values } from './kind.ts';

type Known = Pick<Customer, 'code' | 'name' | 'address'>;

function placeOf(name: string, address: string): string {
  return [name, address]
    .map((text) =>
      foldText(text)
        .replace(/[\s,.]+/g, ' ')
        .trim(),
    )
    .join('\n');
}

/** Customers by code, as they will be after the rows that have one: a second run then sees the same. */
async function loadKnown(
  manager: EntityManager,
  entries: Iterable<Entry>,
): Promise<Map<string, Known>> {
  const known = new Map<string, Known>();
  await inTurns(
    await manager.query<Known[]>('SELECT code, name, address FROM customer WHERE NOT deleted'),
    (customer) => known.set(customer.code.toUpperCase(), customer),
  );
  const seen = new Set<string>();
  await inTurns(entries, ({ values }) => {
    const code = String(values.code ?? '');
    // The first row with a code is the one that counts.
    if (!code || seen.has(code.toUpperCase())) return;
    seen.add(code.toUpperCase());
    const stored = known.get(code.toUpperCase());
    const name = String(values.name ?? stored?.name ?? '');
    known.set(code.toUpperCase(), { code, name, address: composeAddress(values, stored) });
  });
  return known;
}

/** Finds a row's customer by name and address, or makes a code for a new one. */
export async function customerCodeFinder(
  manager: EntityManager,
  entries: Iterable<Entry>,
): Promise<(values: Values) => string> {
  const known = await loadKnown(manager, entries);
  const usedCodes = new Set(known.keys());
  /** Null marks a place that several customers share. */
  const codes = new Map<string, string | null>();
  await inTurns([...known.values()], ({ code, name, address }) => {
    const place = placeOf(name, address);
    codes.set(place, codes.has(place) ? null : code);
  });

  // Random, since a counted code could be one that the company's own system gives out later.
  function newCode(): string {
    const code = `C-${randomUUID().slice(0, 8).toUpperCase()}`;
    if (usedCodes.has(code)) return newCode();
    usedCodes.add(code);
    return code;
  }

  return (values) => {
    if (!values.name) throw new RowFault('name', 'A row needs a code or a name.');
    const place = placeOf(String(values.name), composeAddress(values));
    if (!codes.has(place)) codes.set(place, newCode());
    const code = codes.get(place);
    if (code) return code;
    throw new RowFault('code', 'Several customers have this name and address. Add the code.');
  };
}
