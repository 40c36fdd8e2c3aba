import { randomUUID } from 'node:crypto';
import { attachPng, makePng } from './media.ts';
import { makeRecord, minutesAgo } from './records.ts';
import { makeOp } from './server.ts';

export function question(label, type, more = {}) {
  return { id: randomUUID(), label, type, perProduct: true, ...more };
}

/** Makes products from `[name, status, category]`, and gives the customer an assortment of them. */
export async function stock({ admin }, customer, rows) {
  const { id: assortmentId } = await admin.create('assortment', { name: 'Core range' });
  const products = rows.map(([name, , category = 'Drinks']) =>
    makeRecord('product', { name, category }),
  );
  await admin.apply([
    ...products.map((product) => makeOp('product', 'create', product)),
    ...products.map(({ id: productId }, at) =>
      makeOp('assortmentItem', 'create', { assortmentId, productId, status: rows[at][1] }),
    ),
    makeOp('customer', 'update', { id: customer.id, assortmentId }),
  ]);
  return products;
}

/** A visit completed some days ago, with these answers. */
export async function pastVisit(user, customer, answers, daysAgo = 7) {
  const updatedAt = minutesAgo(daysAgo * 1440);
  const { id } = await user.create('visit', {
    customerId: customer.id,
    userId: user.id,
    plannedAt: updatedAt,
    checkInAt: updatedAt,
    status: 'in_progress',
    updatedAt,
  });
  await user.apply(
    answers.map((answer) =>
      makeOp('answer', 'create', { id: randomUUID(), visitId: id, updatedAt, ...answer }),
    ),
  );
  await user.update('visit', id, { status: 'completed', checkOutAt: updatedAt, updatedAt });
  return id;
}

/** A planogram of six shelves of ten, with its image. */
export async function addPlanogram(user, products, fields = {}) {
  const slots = Array.from({ length: 60 }, (_, at) => ({
    id: randomUUID(),
    productId: products[at % products.length].id,
    x: (at % 10) / 10,
    y: Math.floor(at / 10) / 6,
    w: 1 / 10,
    h: 1 / 6,
  }));
  const planogram = await user.create('planogram', {
    name: 'Drinks bay',
    imageId: randomUUID(),
    slots,
    ...fields,
  });
  await attachPng(user, 'planogram', planogram.id, {
    id: planogram.imageId,
    bytes: shelfPicture(),
  });
  return planogram;
}

export function shelfPicture() {
  const packs = [
    [200, 60, 50],
    [240, 170, 40],
    [60, 130, 190],
    [80, 160, 90],
  ];
  return makePng(600, 540, (x, y) => {
    if (y % 90 > 82) return [110, 100, 90];
    const isPack = x % 60 > 9 && x % 60 < 51 && y % 90 > 20;
    return isPack ? packs[(Math.floor(x / 120) + Math.floor(y / 90)) % 4] : [235, 232, 226];
  });
}

export async function startVisit(phone, customer) {
  await phone.tap('Customers', new RegExp(customer.name), 'Visit now');
  await phone.sees('In progress');
}

/** Taps one choice of a question or a card. */
export function choose(phone, group, name) {
  const exact = { name: group, exact: true };
  const within = phone.page.getByRole('group', exact).or(phone.page.getByRole('radiogroup', exact));
  return within.last().getByRole('radio', { name, exact: true }).click();
}

/** Many products and five questions, one of each type. */
export async function addLargeMonitoring(server, customer, size = 500) {
  const rows = Array.from({ length: size }, (_, at) => [
    `Product ${1001 + at}`,
    'mandatory',
    `Aisle ${Math.floor(at / 50)}`,
  ]);
  const questions = [
    question('On shelf', 'bool', { availability: true }),
    question('Price', 'number'),
    question('Label', 'choice', { options: ['Right', 'Wrong', 'None'] }),
    question('Space', 'share_of_shelf', { goal: 40 }),
    question('Facing', 'photo'),
  ];
  await server.admin.create('monitoring', { name: 'Full survey', questions });
  return { questions, products: await stock(server, customer, rows) };
}
