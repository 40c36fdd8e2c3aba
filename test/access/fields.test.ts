import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addCompany, draftAt, sendDrafts } from '../support/company.ts';
import { lineOf, minutesAgo } from '../support/records.ts';
import { SAMPLES } from '../support/samples.ts';
import { makeOp } from '../support/server.ts';
import { serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();
const { users, sites, near, far } = await addCompany(server);
const { R, D, W, S, A } = users;
const { product, warehouse } = near;

async function attempt(user, draft, entity, kind, payload) {
  await sendDrafts([draft]);
  const [{ status, message, records }] = await user.push(
    makeOp(entity, kind, { ...payload, updatedAt: minutesAgo(0) }),
  );
  return { status, message, record: records?.[entity]?.[0] };
}

/** Creates or updates a sample at the user's own site, with these fields. */
function write(user, entity, kind, fields, storedWith?) {
  const [own] = Object.values(sites).find(([site]) => site.user === user);
  const draft = draftAt(own);
  const base =
    kind === 'create' ? draft.fresh(entity) : { id: draft.stored(entity, storedWith).id };
  return attempt(user, draft, entity, kind, { ...base, ...fields });
}

async function storedAt(site, entity) {
  const draft = draftAt(site);
  const record = draft.stored(entity);
  await sendDrafts([draft]);
  return record;
}

describe('a payload with only the published fields', () => {
  /** Other programs are written against these. A field that is added needs a default. */
  const PUBLISHED = {
    territory: 'id name parentId? polygon?',
    customer: 'id code name address lat? lng? territoryId creditLimit? assortmentId? deleted',
    product: 'id sku barcode? name price unit',
    assortmentItem: 'assortmentId productId status',
    visit:
      'id customerId userId plannedAt order status checkInAt? checkOutAt? checkInLat? checkInLng? skipReason?',
    activityStep: 'id visitId type mandatory monitoringId? status',
    monitoring: 'id name campaignId? questions',
    answer: 'id visitId questionId productId userId value photoIds createdAt lat? lng?',
    planogram: 'id customerId? imageId slots',
    planogramCheck: 'id visitId planogramId slotResults score',
    tradeAsset: 'id customerId barcode type serial condition lastAuditAt?',
    order: 'id customerId visitId? lines total status',
    delivery: 'id orderId driverId deliveredLines signatureId? status',
    return: 'id customerId productId qty reason invoiceId?',
    invoice: 'id customerId number amount paid dueDate',
    payment: 'id invoiceId amount method receivedAt userId',
    location: 'id code name kind userId?',
    stockMove: 'id from to productId qty type',
    driverLogEntry: 'id userId date odoStart odoEnd? fuelLitres? notes',
    campaign: 'id name start end territoryIds monitoringIds',
    target: 'id userId metric goal period',
    task: 'id customerId? assigneeId title dueDate status',
    attachment: 'id ownerType ownerId storageKey mime uploaded lat? lng?',
    setting: 'key value',
  };

  test.each(Object.entries(PUBLISHED))(
    'is taken for %s, with the optional ones given, null or absent',
    async (entity, names) => {
      for (const optional of [(value) => value, () => null, () => undefined]) {
        const draft = draftAt(near);
        const sample = draft.fresh(entity);
        const fields = names.split(' ').map((name) => {
          const field = name.replace('?', '');
          return [field, field === name ? sample[field] : optional(sample[field])];
        });

        expect(
          await attempt(
            near[SAMPLES[entity].by ?? 'admin'],
            draft,
            entity,
            'create',
            Object.fromEntries(fields),
          ),
        ).toMatchObject({
          message: undefined,
          record: Object.fromEntries(fields.map(([field, value]) => [field, value ?? null])),
        });
      }
    },
  );

  const vanId = sites.D[0].van.id;
  const handedOver = (qty) => ({
    deliveredLines: [{ productId: product.id, qty }],
    signatureId: randomUUID(),
  });
  test.each([
    [
      'completes a visit',
      R,
      'visit',
      'update',
      {
        status: 'completed',
        checkInAt: minutesAgo(9),
        checkOutAt: minutesAgo(1),
        checkInLat: 1,
        checkInLng: 2,
      },
    ],
    ['skips a visit', R, 'visit', 'update', { status: 'skipped', skipReason: 'Closed' }],
    ['delivers in full', D, 'delivery', 'update', { status: 'delivered', ...handedOver(2) }],
    ['delivers in part', D, 'delivery', 'update', { status: 'partial', ...handedOver(1) }],
    ['fails a delivery', D, 'delivery', 'update', { status: 'failed', deliveredLines: [] }],
    ['counts stock', W, 'stockMove', 'create', { type: 'count', from: warehouse.id, to: null }],
    ['adjusts stock', W, 'stockMove', 'create', { type: 'adjust', from: null, to: warehouse.id }],
    ['returns stock', W, 'stockMove', 'create', { type: 'return', from: null, to: vanId }],
    ['sells from a van', D, 'stockMove', 'create', { type: 'sale', from: vanId, to: null }],
  ])('%s', async (_, user, entity, kind, fields) => {
    expect(await write(user, entity, kind, fields)).toMatchObject({
      message: undefined,
      record: fields,
    });
  });
});

describe('forged fields', () => {
  const userId = near.seller.id;
  const customerId = far.customer.id;
  const own = { userId: R.id, customerId: near.customer.id };

  test.each([
    [
      'customer',
      'create',
      { creditLimit: 9000, paymentTermsDays: 365 },
      { creditLimit: null, paymentTermsDays: 0 },
    ],
    [
      'order',
      'create',
      { userId, total: 1, status: 'confirmed', deliveredTotal: 1, invoiceNumber: 'F1' },
      { ...own, total: 10, status: 'submitted', deliveredTotal: null, invoiceNumber: null },
    ],
    [
      'order',
      'create',
      { lines: [{ ...lineOf(product), price: 1 }], flags: [] },
      { flags: ['off_list_price'] },
    ],
    ['order', 'update', { status: 'confirmed' }, { status: 'submitted' }],
    [
      'order',
      'update',
      { userId, customerId, status: 'delivered', total: 1, lines: [lineOf(product, 9)] },
      { ...own, status: 'submitted', total: 10, lines: [{ qty: 2 }] },
    ],
    ['payment', 'create', { userId, customerId }, own],
    ['creditUse', 'create', { userId, customerId }, own],
    [
      'return',
      'create',
      { userId, sellerId: userId, amount: 900, status: 'approved' },
      { ...own, sellerId: null, amount: 5, status: 'pending' },
    ],
    ['visit', 'create', { userId, storeScore: 100 }, { ...own, storeScore: null }],
    ['visit', 'update', { userId, customerId, storeScore: 100 }, { ...own, storeScore: null }],
    ['activityStep', 'create', { userId, customerId }, own],
    ['activityStep', 'update', { userId, mandatory: false }, { ...own, mandatory: true }],
    ['answer', 'create', { userId, customerId }, own],
    ['answer', 'update', { userId, customerId }, own],
    ['locationAudit', 'create', { userId, customerId }, own],
    [
      'assetAudit',
      'create',
      { userId, customerId, finding: 'unknown' },
      { ...own, finding: 'expected' },
    ],
    ['planogramCheck', 'create', { userId, customerId, score: 100 }, { ...own, score: 50 }],
    ['planogramCheck', 'update', { score: 100 }, { score: 50 }],
    ['task', 'create', { userId: S.id }, own],
    [
      'task',
      'update',
      { assigneeId: userId, userId, title: 'Rest' },
      { assigneeId: R.id, userId: A.id, title: 'Hang the poster' },
    ],
    [
      'attachment',
      'create',
      { userId, customerId, storageKey: '../x', uploaded: true },
      { ...own, storageKey: '', uploaded: false },
    ],
    ['driverLogEntry', 'create', { userId }, { userId: R.id }],
    ['driverLogEntry', 'update', { userId }, { userId: R.id }],
    [
      'dayClose',
      'create',
      { userId, status: 'checked', checkerId: W.id, cashReceived: 9 },
      { userId: R.id, status: 'declared', checkerId: null, cashReceived: null },
    ],
    [
      'stockMove',
      'create',
      { type: 'sale', from: sites.R[0].van.id, to: null, userId, source: 'correction' },
      { userId: R.id, source: null },
    ],
  ])('are ignored in a rep’s %s %s (%#)', async (entity, kind, forged, record) => {
    expect(await write(R, entity, kind, forged)).toMatchObject({ message: undefined, record });
  });

  test('cannot change what a driver was given to deliver', async () => {
    const forged = {
      customerId,
      driverId: near.driver.id,
      lines: [{ ...lineOf(product, 2), price: 0 }],
    };

    expect(
      (await write(D, 'delivery', 'update', { ...forged, status: 'delivered' })).record,
    ).toMatchObject({
      status: 'delivered',
      customerId: near.customer.id,
      driverId: D.id,
      lines: [{ price: 5 }],
    });
  });

  test('cannot ride on a rep’s one edit of a customer, which sets a missing pin', async () => {
    const [pin, none] = [
      { lat: 1, lng: 2 },
      { lat: null, lng: null },
    ];

    expect((await write(R, 'customer', 'update', pin, none)).record).toMatchObject(pin);
    expect((await write(R, 'customer', 'update', pin)).record).not.toMatchObject(pin);
    expect((await write(R, 'customer', 'update', { ...pin, creditLimit: 9 }, none)).status).toBe(
      403,
    );
  });

  test.each([
    ['a sale from a colleague’s van', 'stockMove', { type: 'sale', from: near.van.id, to: null }],
    ['a van sale from a colleague’s van', 'order', { vanId: near.van.id }],
    ['a return into a colleague’s van', 'return', { reason: 'wrong_item', vanId: near.van.id }],
    ['a picture for the catalogue', 'attachment', { ownerType: 'product', ownerId: product.id }],
  ])('cannot make %s', async (_, entity, forged) => {
    expect((await write(R, entity, 'create', forged)).status).toBe(403);
  });

  test.each(['order', 'payment', 'return'])(
    'cannot put a rep’s %s into a visit outside their territory',
    async (entity) => {
      const visit = await storedAt(far, 'visit');

      await write(R, entity, 'create', { visitId: visit.id });

      expect((await far.seller.call('GET', `/reports/visits/${visit.id}`)).documents).toEqual([]);
    },
  );
});

describe('a supervisor', () => {
  const PLACED_BY = {
    customer: ({ territory }) => ({ territoryId: territory.id }),
    territory: ({ territory }) => ({ parentId: territory.id }),
    visitTemplate: ({ territory }) => ({ territoryId: territory.id }),
    campaign: ({ territory }) => ({ territoryIds: [territory.id] }),
    tradeAsset: ({ customer }) => ({ customerId: customer.id }),
    planogram: ({ customer }) => ({ customerId: customer.id }),
    task: ({ customer }) => ({ customerId: customer.id }),
    target: ({ user }) => ({ userId: user.id }),
  };

  test.each(Object.entries(PLACED_BY))(
    'moves no %s into or out of their territory',
    async (entity, at) => {
      const outside = await storedAt(far, entity);

      const results = [
        await write(S, entity, 'update', at(far)),
        await S.attempt(entity, 'update', { id: outside.id, ...at(near) }),
        await S.attempt(entity, 'create', { ...outside, ...at(near) }),
      ];

      expect(results.map(({ status }) => status)).toEqual([403, 403, 403]);
    },
  );

  test.each([
    ['visit', { userId: far.seller.id }],
    ['task', { assigneeId: far.seller.id }],
    ['task', { assigneeId: far.seller.id, customerId: null }],
  ])('gives no %s to someone outside their team (%#)', async (entity, fields) => {
    expect((await write(S, entity, 'create', fields)).status).toBe(403);
  });
});

test('the id of another territory’s op or record reveals nothing of it', async () => {
  const draft = draftAt(far);
  const order = draft.stored('order');
  await sendDrafts([draft]);

  const results = await R.push(
    draft.steps.at(-1).op,
    makeOp('order', 'create', { ...order, customerId: near.customer.id }),
  );

  expect(results.map(({ records = {} }) => records)).toEqual([{}, {}]);
});
