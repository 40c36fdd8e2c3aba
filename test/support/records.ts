import { randomUUID } from 'node:crypto';

const unique = () => randomUUID().slice(0, 8);

/** The fields that a test rarely cares about, by entity. Other entities need all theirs given. */
const defaults = {
  territory: () => ({ name: `Territory ${unique()}` }),
  customer: () => ({ code: `C-${unique()}`, name: `Store ${unique()}`, address: '1 High Street' }),
  product: () => ({ sku: `P-${unique()}`, name: `Product ${unique()}`, price: 5, unit: 'case' }),
  visit: () => ({ plannedAt: new Date().toISOString(), order: 0, status: 'planned' }),
  order: () => ({ status: 'queued' }),
  invoice: () => ({ number: `I-${unique()}`, amount: 100, paid: 0, dueDate: '2030-01-31' }),
};

export function makeRecord(entity, fields = {}) {
  return { id: randomUUID(), ...defaults[entity]?.(), ...fields };
}

export function lineOf(product, qty = 1) {
  return { productId: product.id, qty, price: product.price };
}

export function minutesAgo(minutes) {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}
