import { randomUUID } from 'node:crypto';
import { lineOf } from './records.ts';
import { question, stock } from './shelf.ts';

/** A team with two stores, three mandatory products and one that is not, and ways to do dated work there. */
export async function addFieldTeam(server) {
  const team = await server.addTeam();
  const { admin } = server;
  const { territory, supervisor, customer } = team;
  const driver = await server.addUser('driver', [territory]);
  const products = await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Water', 'mandatory'],
    ['Juice', 'mandatory'],
    ['Tea', 'recommended'],
  ]);
  const [{ assortmentId }] = await server.sql('SELECT * FROM customer WHERE id = $1', [
    customer.id,
  ]);
  const stores = [
    customer,
    await admin.create('customer', { territoryId: territory.id, assortmentId }),
  ];
  const onShelf = question('On shelf', 'bool', { availability: true });
  const monitoring = await admin.create('monitoring', {
    name: 'Shelf check',
    questions: [onShelf],
  });
  const slots = [0, 1, 2, 3].map((at) => ({
    id: `s${at}`,
    productId: products[at].id,
    x: at / 4,
    y: 0,
    w: 0.25,
    h: 1,
  }));
  const planogram = await admin.create('planogram', { imageId: randomUUID(), slots });

  async function dispatch(order) {
    await supervisor.update('order', order.id, { status: 'confirmed' });
    return supervisor.create('delivery', { orderId: order.id, driverId: driver.id });
  }

  // Each payload has only the fields that every writer must send.
  return {
    ...team,
    driver,
    products,
    stores,
    monitoring,
    onShelf,
    dispatch,
    visit: (user, store, at, status = 'completed') =>
      user.create('visit', {
        customerId: store.id,
        userId: user.id,
        plannedAt: at,
        status,
        checkInAt: status === 'completed' ? at : undefined,
        updatedAt: at,
      }),
    order: (user, store, at, quantities, visit?) =>
      user.create('order', {
        customerId: store.id,
        visitId: visit?.id,
        lines: quantities.flatMap((qty, index) => (qty ? [lineOf(products[index], qty)] : [])),
        updatedAt: at,
      }),
    answer: (user, visit, product, value, previous?) =>
      user.create('answer', {
        visitId: visit.id,
        questionId: onShelf.id,
        productId: product.id,
        value: String(value),
        createdAt: visit.plannedAt,
        previousValue: previous?.value,
        previousAt: previous?.createdAt,
      }),
    check: (user, visit, compliant) =>
      user.create('planogramCheck', {
        visitId: visit.id,
        planogramId: planogram.id,
        slotResults: slots.map(({ id }, index) => ({ slotId: id, compliant: index < compliant })),
        updatedAt: visit.plannedAt,
      }),
    async deliver(order, at, quantities = order.lines.map(({ qty }) => qty)) {
      const deliveredLines = order.lines.map(({ productId }, index) => ({
        productId,
        qty: quantities[index],
      }));
      await driver.update('delivery', (await dispatch(order)).id, {
        status: 'delivered',
        deliveredLines,
        updatedAt: at,
      });
      const [invoice] = await server.sql('SELECT id FROM invoice WHERE "orderId" = $1', [order.id]);
      return invoice;
    },
    async takeBack(user, store, at, fields, status = 'approved') {
      const { id } = await user.create('return', {
        customerId: store.id,
        productId: products[0].id,
        qty: 1,
        reason: 'damaged',
        updatedAt: at,
        ...fields,
      });
      await supervisor.update('return', id, { status });
    },
  };
}

export function report(user, name, query = {}) {
  return user.call('GET', `/reports/${name}?${new URLSearchParams(query)}`);
}
