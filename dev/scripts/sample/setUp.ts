import { addMonths, assortmentItemId, gridBoxes, monthOf } from '@shelfround/domain';
import { TEST_TERRITORY } from '../testLogins.ts';
import { sampleId, type Actor, type Cast } from './actor.ts';
import { dayAt, timeAt, weekdayAt, WORKDAYS } from './calendar.ts';
import {
  AREA_REACH,
  AREAS,
  BAY,
  BAY_PRODUCTS,
  CORE,
  IDS,
  LAUNCH_AGO,
  NAMES,
  PRODUCTS,
  STORES,
} from './catalogue.ts';
import { pick } from './chance.ts';
import { drawBay } from './pictures.ts';

const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

export function addTerritories(admin: Actor): Promise<void> {
  for (const { id, name, lat, lng } of AREAS) {
    const ring = CORNERS.map(([east, north]) => [
      lng + east * AREA_REACH.lng,
      lat + north * AREA_REACH.lat,
    ]);
    admin.create('territory', {
      id,
      name,
      parentId: TEST_TERRITORY.id,
      polygon: { type: 'Polygon', coordinates: [ring] },
    });
  }
  return admin.sync();
}

export function setUpCompany({ admin, driver }: Cast): Promise<void> {
  const settings = {
    companyName: 'Riverbend Beverage Co.',
    receiptFooter: 'Thank you for your business.',
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  for (const [key, value] of Object.entries(settings)) admin.create('setting', { key, value });

  admin.create('location', { id: IDS.depot, code: 'DEPOT', name: 'Main depot', kind: 'warehouse' });
  admin.create('location', {
    id: IDS.van,
    code: 'VAN-12',
    name: 'Van 12',
    kind: 'van',
    userId: driver.id,
  });

  const { assortment: assortmentId } = IDS;
  admin.create('assortment', { id: assortmentId, name: 'Neighbourhood range' });
  for (const product of PRODUCTS) {
    admin.create('product', product);
    admin.create('assortmentItem', {
      id: assortmentItemId(assortmentId, product.id),
      assortmentId,
      productId: product.id,
      status: CORE.includes(product) ? 'mandatory' : 'recommended',
    });
  }

  for (const [at, { area, turn, habit, owner, cooler, ...store }] of STORES.entries()) {
    admin.create('customer', {
      ...store,
      assortmentId,
      territoryId: area.id,
      paymentTermsDays: habit === 'cash' ? 0 : 14,
      creditLimit: habit === 'cash' ? null : 8000,
      visitWeekdays: [weekdayAt(turn)],
      visitEveryWeeks: 1,
      contacts: [{ name: owner, phone: `515-555-0${100 + at}` }],
    });
    if (cooler)
      admin.create('tradeAsset', {
        ...cooler,
        customerId: store.id,
        type: 'Cooler',
        serial: `SN-${88_200 + at}`,
      });
  }
  return admin.sync();
}

function addShelfWork(supervisor: Actor): void {
  const updatedAt = timeAt(WORKDAYS, 8);
  supervisor.create('monitoring', {
    id: IDS.shelfCheck,
    name: NAMES.shelfCheck,
    questions: [
      { id: 'on-shelf', label: 'On shelf', type: 'bool', perProduct: true, availability: true },
      { id: 'space', label: 'Soft drinks space', type: 'share_of_shelf', goal: 35 },
      { id: 'cola-price', label: 'Price of a cola can', type: 'number' },
    ],
  });
  supervisor.create('monitoring', {
    id: IDS.launch,
    name: NAMES.launch,
    questions: [
      {
        id: 'display',
        label: 'Where is the display?',
        type: 'choice',
        options: ['Entrance', 'Checkout', 'Drinks aisle', 'Not up'],
      },
      { id: 'display-photo', label: 'Photo of the display', type: 'photo' },
    ],
  });
  supervisor.create('campaign', {
    id: sampleId('campaign'),
    name: 'Kestrel Mango launch',
    start: dayAt(LAUNCH_AGO),
    end: dayAt(-15),
    territoryIds: [TEST_TERRITORY.id],
    monitoringIds: [IDS.launch],
  });

  const imageId = sampleId('planogram image');
  const slots = gridBoxes(BAY.shelves, BAY.across).map((box, at) => ({
    ...box,
    id: `slot-${at}`,
    productId: pick(BAY_PRODUCTS, at).id,
  }));
  supervisor.create('planogram', {
    id: IDS.planogram,
    name: NAMES.planogram,
    imageId,
    slots,
    updatedAt,
  });
  supervisor.attach({ id: imageId, ownerType: 'planogram', ownerId: IDS.planogram }, drawBay());

  for (const { id: territoryId, name } of AREAS) {
    supervisor.create('visitTemplate', {
      id: sampleId('template', name),
      name: `${name} weekly call`,
      territoryId,
      steps: [
        { type: 'monitoring', monitoringId: IDS.shelfCheck, mandatory: true },
        ...['planogram', 'location_audit', 'asset_audit'].map((type) => ({ type })),
        { type: 'order', mandatory: true },
        ...['return', 'collection'].map((type) => ({ type })),
      ],
    });
  }
}

const TASKS: [title: string, dueAgo: number, status: string][] = [
  ['Put up the mango launch poster', 0, 'open'],
  ['Collect the signed price agreement', 2, 'open'],
  ['Rotate short-dated juice', 6, 'done'],
];

export function setUpTeam({ admin, supervisor, reps, driver, clerk }: Cast): Promise<void> {
  addShelfWork(supervisor);

  for (const [at, { id: userId }] of reps.entries()) {
    const area = pick(AREAS, at);
    const goals = {
      sales_value: area.stores * 1200,
      visits: area.stores * 4,
      compliance: 80,
      numeric_distribution: 85,
    };
    for (const back of [0, 1]) {
      for (const [metric, goal] of Object.entries(goals))
        supervisor.create('target', {
          id: sampleId('target', at, back, metric),
          userId,
          metric,
          goal,
          period: addMonths(monthOf(dayAt(0)), -back),
        });
    }
    const stops = STORES.filter((store) => store.area === area && store.turn === 0).reverse();
    for (const [place, [title, dueAgo, status]] of TASKS.entries()) {
      supervisor.create('task', {
        id: sampleId('task', at, place),
        customerId: pick(stops, place).id,
        assigneeId: userId,
        dueDate: dayAt(dueAgo),
        title,
        status,
        updatedAt: timeAt(dueAgo + 1, 8),
      });
    }
  }
  supervisor.create('task', {
    id: sampleId('task', 'van'),
    assigneeId: driver.id,
    title: 'Book Van 12’s tyre check',
    dueDate: dayAt(-2),
  });
  supervisor.create('task', {
    id: sampleId('task', 'depot'),
    assigneeId: clerk.id,
    title: 'Count the juice aisle',
    dueDate: dayAt(0),
  });
  supervisor.create('task', {
    id: sampleId('task', 'prices'),
    assigneeId: admin.id,
    title: 'Import next quarter’s price list',
    dueDate: dayAt(-3),
  });
  for (const [order, store] of STORES.slice(22, 24).entries())
    supervisor.create('visit', {
      id: sampleId('spot check', order),
      customerId: store.id,
      userId: supervisor.id,
      plannedAt: timeAt(0, 8),
      order,
    });
  return supervisor.sync();
}
