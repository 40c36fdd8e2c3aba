import { openAmount } from '@shelfround/domain';
import { createCustomer, listCustomers } from '@/services/entities/customers';
import { deliver, listDueDeliveries } from '@/services/entities/deliveries';
import {
  assignOrders,
  decideOrders,
  listDispatch,
  listDriversFor,
} from '@/services/entities/dispatch';
import { listOpenInvoices } from '@/services/entities/invoices';
import { getDraft, saveDraft, submitDraft } from '@/services/entities/orderDrafts';
import { collect } from '@/services/entities/payments';
import { takeReturn } from '@/services/entities/returns';
import { levelsAt } from '@/services/entities/stock';
import { postSheet, saveSheet, transferStock } from '@/services/entities/stockSheets';

// What users do, through the app's own services. Each gives the documents that it made.

const signature = {
  mime: 'image/jpeg',
  bytes: Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0]),
};

async function someCustomer({ store, roll }) {
  return roll.pick(await listCustomers(store, { search: '', limit: 60 }))?.id ?? '';
}

async function order(turn, fromVan = false) {
  const { store, roll, world } = turn;
  const customerId = await someCustomer(turn);
  const lines = [...new Set([roll.pick(world.products), roll.pick(world.products)])].map(
    ({ id, price }) => ({ productId: id, price, qty: roll.upTo(4) }),
  );
  await saveDraft(store, { ...(await getDraft(store, customerId)), lines });
  return [['order', (await submitDraft(store, customerId, { fromVan })).id]];
}

const vanSale = (turn) => order(turn, true);

async function takeCash(turn) {
  const { store, roll } = turn;
  const customerId = await someCustomer(turn);
  const [invoice] = await listOpenInvoices(store, [customerId]);
  if (!invoice) return;
  const amount = roll.chance(0.6) ? openAmount(invoice) : Math.min(openAmount(invoice), 0.35);
  return [
    [
      'collection',
      await collect(store, {
        customerId,
        tender: { method: 'cash' },
        shares: [{ invoiceId: invoice.id, amount }],
      }),
    ],
  ];
}

async function takeBack(turn) {
  const { store, roll, world } = turn;
  const values = {
    customerId: await someCustomer(turn),
    productId: roll.pick(world.products).id,
    qty: 1,
    reason: roll.pick(['wrong_item', 'damaged']),
    invoiceId: null,
    note: '',
  };
  return [['return', (await takeReturn(store, values)).id]];
}

async function addCustomer({ store, roll, territories }) {
  if (roll.chance(0.2))
    return [
      [
        'customer',
        (
          await createCustomer(store, {
            name: `Store ${roll.upTo(1e6)}`,
            territoryId: roll.pick(territories).id,
          })
        ).id,
      ],
    ];
}

async function makeDelivery({ store, roll }) {
  const stop = roll.pick(
    (await listDueDeliveries(store, '2099-01-01', store.userId)).filter(({ unsent }) => !unsent),
  );
  if (!stop) return;
  const deliveredLines = stop.lines.map(({ productId, qty }) => ({
    productId,
    qty: roll.upTo(qty),
  }));
  return [
    [
      'signature',
      (
        await deliver(store, stop.id, {
          deliveredLines,
          signerName: '',
          reason: 'Refused',
          signature,
        })
      ).signatureId,
    ],
  ];
}

async function decide({ store, roll }) {
  const isCancelling = roll.chance(0.15);
  const orders = await listDispatch(store, {
    stage: isCancelling ? 'assigned' : 'toConfirm',
    limit: isCancelling ? 1 : 4,
  });
  await decideOrders(
    store,
    orders.map(({ id }) => id),
    isCancelling ? 'cancelled' : 'confirmed',
  );
}

async function assign({ store, roll }) {
  for (const chosen of await listDispatch(store, {
    stage: roll.chance(0.15) ? 'assigned' : 'toAssign',
    limit: 2,
  })) {
    await assignOrders(
      store,
      [chosen],
      roll.pick(await listDriversFor(store, [chosen.territoryId])).id,
      '2027-01-08',
    );
  }
}

async function load({ store, roll, world }) {
  await transferStock(store, world.warehouse.id, roll.pick(world.vans).id, [
    { productId: roll.pick(world.products).id, qty: roll.upTo(14) },
  ]);
}

async function receiveOrCount({ store, roll, world }) {
  const key = roll.chance(0.6)
    ? { kind: 'receipt', locationId: world.warehouse.id }
    : { kind: 'count', locationId: roll.pick([world.warehouse, ...world.vans]).id };
  const productId = roll.pick(world.products).id;
  const book = (await levelsAt(store, key.locationId, [productId])).get(productId);
  await saveSheet(store, {
    ...key,
    lines: [
      {
        productId,
        book,
        qty: key.kind === 'count' ? Math.max(0, book - 1) : 60,
        at: store.clock.now(),
      },
    ],
  });
  await postSheet(store, key, { reason: 'Supplier' });
}

export const ACTIONS = {
  rep: [order, order, takeCash, takeCash, takeBack, addCustomer],
  driver: [makeDelivery, makeDelivery, makeDelivery, vanSale, takeCash, takeBack],
  supervisor: [decide, assign],
  warehouse: [load, load, load, receiveOrCount],
};
