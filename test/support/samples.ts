import { randomUUID } from 'node:crypto';
import { assortmentItemId, creditIdOf, reversalIdOf, stockItemId } from '@shelfround/domain';
import dayjs from 'dayjs';
import { lineOf, minutesAgo } from './records.ts';

export const VAN_STOCK = 5000;

const PLACE = { lat: 41.5, lng: -93.6 };
const TRIANGLE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];

let months = 0;
const unusedMonth = () => dayjs('2030-01-01').add(months++, 'month').format('YYYY-MM');

/**
 * One record of every entity, at a site of `addCompany`.
 *
 * - `fields` is a create's payload, and `by` who at the site sends it: by default the admin.
 * - `arises` makes a record that no op may create, and gives what identifies it.
 * - `change` is an update's payload.
 */
export const SAMPLES = {
  user: { arises: ({ user }) => ({ id: user.id }), change: { role: 'admin' } },
  territory: {
    fields: ({ territory }) => ({
      parentId: territory.id,
      polygon: { type: 'Polygon', coordinates: [TRIANGLE] },
    }),
    change: { name: 'Renamed' },
  },
  customer: {
    fields: ({ territory, assortment }) => ({
      ...PLACE,
      territoryId: territory.id,
      creditLimit: 500,
      assortmentId: assortment.id,
      deleted: false,
    }),
    change: { name: 'Renamed' },
  },
  product: { fields: () => ({ barcode: '036602301467' }), change: { price: 1.2345 } },
  assortment: { fields: () => ({ name: randomUUID() }), change: { name: 'Renamed' } },
  assortmentItem: {
    fields({ stored, product }) {
      const { id } = stored('assortment');
      return {
        id: assortmentItemId(id, product.id),
        assortmentId: id,
        productId: product.id,
        status: 'mandatory',
      };
    },
    change: { status: 'delisted' },
  },
  setting: {
    fields: () => ({ id: undefined, key: 'proximityRadiusM', value: '150' }),
    change: { value: '300' },
  },
  location: {
    fields: () => ({ code: randomUUID(), name: 'Depot', kind: 'warehouse' }),
    change: { name: 'Renamed' },
  },
  monitoring: {
    fields: ({ stored }) => ({
      name: 'Prices',
      campaignId: stored('campaign').id,
      questions: [
        {
          id: randomUUID(),
          label: 'Label',
          type: 'choice',
          options: ['Right', 'Wrong'],
          perProduct: true,
        },
      ],
    }),
    change: { name: 'Renamed' },
  },
  planogram: {
    fields: ({ customer, slots }) => ({ customerId: customer.id, imageId: randomUUID(), slots }),
    change: { name: 'Renamed' },
  },
  tradeAsset: {
    fields: ({ customer }) => ({
      customerId: customer.id,
      barcode: randomUUID(),
      type: 'Cooler',
      serial: 'S1',
      condition: 'ok',
      lastAuditAt: minutesAgo(60),
    }),
    change: { serial: 'S2' },
  },
  visitTemplate: {
    fields: ({ stored }) => ({
      name: 'Usual',
      territoryId: stored('territory').id,
      steps: [{ type: 'order' }],
    }),
    change: { name: 'Renamed' },
  },
  campaign: {
    fields: ({ territory, monitoring }) => ({
      name: 'Spring',
      start: '2027-03-01',
      end: '2027-03-31',
      territoryIds: [territory.id],
      monitoringIds: [monitoring.id],
    }),
    change: { name: 'Renamed' },
  },
  target: {
    fields: ({ user }) => ({ userId: user.id, metric: 'visits', goal: 40, period: unusedMonth() }),
    change: { goal: 1 },
  },
  task: {
    fields: ({ customer, user }) => ({
      customerId: customer.id,
      assigneeId: user.id,
      title: 'Hang the poster',
      dueDate: '2027-03-01',
      status: 'open',
    }),
    change: { status: 'done' },
  },
  visit: {
    by: 'seller',
    fields: ({ customer, seller }) => ({ customerId: customer.id, userId: seller.id }),
    change: { order: 7 },
  },
  activityStep: {
    by: 'seller',
    fields: ({ stored, monitoring }) => ({
      visitId: stored('visit').id,
      type: 'monitoring',
      mandatory: true,
      monitoringId: monitoring.id,
      status: 'todo',
    }),
    change: { status: 'done' },
  },
  answer: {
    by: 'seller',
    fields: ({ stored, monitoring, seller }) => ({
      ...PLACE,
      visitId: stored('visit').id,
      questionId: monitoring.questions[0].id,
      productId: stored('product').id,
      userId: seller.id,
      value: 'false',
      photoIds: [],
      createdAt: minutesAgo(0),
    }),
    change: { value: 'true' },
  },
  planogramCheck: {
    by: 'seller',
    fields: ({ stored, slots }) => ({
      visitId: stored('visit').id,
      planogramId: stored('planogram').id,
      slotResults: slots.map(({ id }, at) => ({
        slotId: id,
        compliant: at === 0,
        photoId: randomUUID(),
      })),
      score: 50,
    }),
    change: { finished: false },
  },
  locationAudit: {
    by: 'seller',
    fields: ({ stored, product }) => ({
      visitId: stored('visit').id,
      productId: product.id,
      place: 'cooler',
    }),
    change: { facings: 3 },
  },
  assetAudit: {
    by: 'seller',
    fields({ stored }) {
      const { id: assetId, barcode } = stored('tradeAsset');
      return { visitId: stored('visit').id, assetId, barcode, condition: 'ok', method: 'scanned' };
    },
    change: { method: 'typed' },
  },
  attachment: {
    by: 'user',
    fields: ({ customer }) => ({
      ...PLACE,
      ownerType: 'customer',
      ownerId: customer.id,
      storageKey: '',
      mime: 'image/png',
      uploaded: false,
    }),
    change: { name: 'Renamed' },
  },
  order: {
    by: 'seller',
    fields: ({ stored, customer, product }) => ({
      customerId: customer.id,
      visitId: stored('visit').id,
      lines: [lineOf(product, 2)],
      total: 10,
      status: 'submitted',
    }),
    change: { status: 'cancelled' },
  },
  delivery: {
    fields({ stored, send, admin, driver }) {
      const { id } = send(admin, 'order', 'update', {
        id: stored('order').id,
        status: 'confirmed',
      }).payload;
      return { orderId: id, driverId: driver.id, deliveredLines: [], status: 'assigned' };
    },
    change: { position: 7 },
  },
  return: {
    by: 'seller',
    fields: ({ stored, customer, product }) => ({
      customerId: customer.id,
      productId: product.id,
      qty: 1,
      reason: 'damaged',
      invoiceId: stored('invoice').id,
    }),
    change: { status: 'approved' },
  },
  invoice: {
    fields: ({ customer }) => ({ customerId: customer.id, paid: 40, dueDate: '2020-01-31' }),
    change: { paid: 100 },
  },
  payment: {
    by: 'seller',
    fields: ({ stored, seller }) => ({
      invoiceId: stored('invoice').id,
      amount: 35.6,
      method: 'cash',
      receivedAt: minutesAgo(0),
      userId: seller.id,
    }),
    change: { amount: 1 },
  },
  paymentReversal: {
    fields({ stored }) {
      const { id } = stored('payment');
      return { id: reversalIdOf(id), paymentId: id, reason: 'Counted twice' };
    },
    change: { amount: 1 },
  },
  credit: {
    arises({ stored, customer }) {
      stored('payment', { invoiceId: null, customerId: customer.id });
      return { id: creditIdOf(customer.id) };
    },
    change: { amount: 900 },
  },
  creditUse: {
    by: 'seller',
    fields({ stored }) {
      stored('credit');
      return { invoiceId: stored('invoice').id, amount: 5 };
    },
    change: { amount: 1 },
  },
  stockItem: {
    arises: ({ van, product }) => ({ id: stockItemId(van.id, product.id) }),
    change: { qty: 9 },
  },
  stockMove: {
    fields: ({ warehouse, van, product }) => ({
      from: warehouse.id,
      to: van.id,
      productId: product.id,
      qty: 1,
      type: 'load',
    }),
    change: { qty: 9 },
  },
  driverLogEntry: {
    by: 'seller',
    fields: ({ seller }) => ({
      userId: seller.id,
      date: `${unusedMonth()}-01`,
      odoStart: 100,
      odoEnd: 180,
      fuelLitres: 9.5,
      notes: 'Rain',
    }),
    change: { odoEnd: 190 },
  },
  dayClose: {
    by: 'seller',
    fields: () => ({
      date: `${unusedMonth()}-01`,
      openedAt: minutesAgo(600),
      documents: [],
      cash: 0,
      cheques: 0,
    }),
    change: ({ product }) => ({
      reason: 'Counted twice',
      vanCount: [{ productId: product.id, qty: VAN_STOCK }],
    }),
  },
  refusedOp: {
    arises: ({ send, user }) => ({ id: send(user, 'unknown', 'create', {}, 400).id }),
    change: { withdrawn: true },
  },
  decision: {
    by: 'seller',
    arises({ stored, finish, admin }) {
      const { id } = stored('return');
      finish(() => admin.call('POST', `/attention/return/${id}`, { action: 'reject' }));
      return { recordId: id };
    },
    change: { note: 'Mine' },
  },
};
