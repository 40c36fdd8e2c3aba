import { sampleId } from './actor.ts';
import { chance, pick } from './chance.ts';

export type Colour = [red: number, green: number, blue: number];

const RANGE: [name: string, category: string, price: number, colour: Colour][] = [
  ['Brightwell Cola 12 oz', 'Soft drinks', 16.8, [176, 38, 42]],
  ['Brightwell Cola Zero 12 oz', 'Soft drinks', 16.8, [44, 44, 50]],
  ['Brightwell Lemon Lime 12 oz', 'Soft drinks', 15.6, [112, 176, 62]],
  ['Clearbrook Still Water 17 oz', 'Water', 8.4, [104, 176, 222]],
  ['Sunfold Orange Juice 32 oz', 'Juice', 26.4, [242, 150, 36]],
  ['Kestrel Energy 16 oz', 'Energy', 34.8, [58, 76, 168]],
  ['Brightwell Ginger Ale 12 oz', 'Soft drinks', 15.6, [200, 164, 74]],
  ['Brightwell Root Beer 12 oz', 'Soft drinks', 15.6, [112, 66, 40]],
  ['Clearbrook Sparkling 17 oz', 'Water', 11.4, [52, 150, 160]],
  ['Sunfold Apple Juice 32 oz', 'Juice', 23.4, [186, 196, 70]],
  ['Kestrel Energy Mango 16 oz', 'Energy', 34.8, [236, 108, 60]],
  ['Porchlight Peach Iced Tea 18 oz', 'Tea', 19.2, [232, 156, 130]],
  ['Furrow Sea Salt Chips 5 oz', 'Snacks', 21.6, [238, 204, 84]],
  ['Furrow Honey Pretzels 8 oz', 'Snacks', 18.9, [168, 112, 52]],
];

/** An EAN-13 in the range kept for in-store use, so that it is no real product's. */
function barcodeOf(number: number): string {
  const digits = String(200_000_000_000 + number);
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export const PRODUCTS = RANGE.map(([name, category, price, colour], at) => ({
  id: sampleId('product', at),
  sku: `RB-${101 + at}`,
  barcode: barcodeOf(101 + at),
  unit: 'case',
  name,
  category,
  price,
  colour,
}));

/** Those that every store must carry. */
export const CORE = PRODUCTS.slice(0, 6);

/** One for each rep, in the order of the cast. `care` is how often its shelves are right. */
export const AREAS = [
  { name: 'Old Town', lat: 41.6, lng: -93.6, stores: 20, care: 0.91 },
  { name: 'Riverside', lat: 41.56, lng: -93.6, stores: 10, care: 0.78 },
  { name: 'Northgate', lat: 41.64, lng: -93.6, stores: 10, care: 0.94 },
].map((area) => ({ ...area, id: sampleId('area', area.name) }));

/** Half an area's height and width, in degrees. */
export const AREA_REACH = { lat: 0.02, lng: 0.03 };

export const EXTRA_REPS = ['Marco Bianchi', 'Priya Nair'].map((name, at) => ({
  login: `rep${at + 2}`,
  name,
  role: 'rep' as const,
  territoryIds: [pick(AREAS, at + 1).id],
}));

const PLACES = [
  'Alder',
  'Millrace',
  'Juniper',
  'Foundry',
  'Larkspur',
  'Tannery',
  'Bluestem',
  'Quarry',
  'Hawthorn',
  'Ferry Lane',
  'Cobbler',
  'Sycamore',
  'Depot Square',
];
const KINDS = ['Market', 'Corner Store', 'Deli', 'Grocery', 'Fuel & Food', 'Pantry', 'Mini Mart'];
const OWNERS = ['Ana Duarte', 'Tom Weller', 'Mei Tanaka', 'Omar Haddad', 'Grace Obi', 'Lars Holm'];

export const STORES = AREAS.flatMap((area) =>
  Array.from({ length: area.stores }, (_, place) => ({ area, place })),
).map(({ area, place }, at) => ({
  id: sampleId('store', at),
  code: `C${1001 + at}`,
  name: `${pick(PLACES, at)} ${pick(KINDS, at)}`,
  address: `${100 + Math.floor(chance('door', at) * 1800)} ${pick(PLACES, at * 5 + 3).split(' ')[0]} Street`,
  lat: area.lat + (chance('lat', at) - 0.5) * 1.8 * AREA_REACH.lat,
  lng: area.lng + (chance('lng', at) - 0.5) * 1.8 * AREA_REACH.lng,
  owner: pick(OWNERS, at),
  area,
  /** It was last visited this many workdays ago, and is visited every fifth. */
  turn: place % 5,
  habit: pick(['onTerms', 'cash', 'onTerms', 'late', 'onTerms', 'cash', 'onTerms'] as const, at),
  cooler: at % 3 === 0 ? { id: sampleId('cooler', at), barcode: `CL-${4100 + at}` } : null,
}));
export type Store = (typeof STORES)[number];

export const IDS = {
  assortment: sampleId('assortment'),
  shelfCheck: sampleId('shelf check'),
  launch: sampleId('launch'),
  planogram: sampleId('planogram'),
  depot: sampleId('depot'),
  van: sampleId('van'),
};

export const NAMES = {
  shelfCheck: 'Shelf check',
  launch: 'Mango launch display',
  planogram: 'Drinks bay',
};

/** The campaign began this many workdays ago. */
export const LAUNCH_AGO = 3;

export const BAY = { shelves: 3, across: 4 };
export const BAY_PRODUCTS = PRODUCTS.slice(0, BAY.shelves * BAY.across);
