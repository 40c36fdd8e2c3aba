// Who may do what, as the business states it. Change it when the rules change, never to fit the code.
//
// A letter is a role: Rep, Driver, Warehouse clerk, Supervisor, Admin. The three columns are
//
//   their own | a colleague's, in their territory | outside their territory
//
// A clerk sells nothing and only a driver delivers, so there "their own" is a colleague's too.

export const NOBODY = '- | - | -';
const EVERYONE = 'RDWSA | RDWSA | RDWSA';
const ADMIN = 'A | A | A';
const OFFICE = 'SA | SA | SA';
const SELLERS = 'RDSA | RDSA | RDSA';
const LOCAL_STAFF = 'RDWSA | RDWSA | A';
const LOCAL_SELLERS = 'RDSA | RDSA | A';
const LOCAL_OFFICE = 'SA | SA | A';
const SELLER_OR_OFFICE = 'RDSA | SA | A';
const USER_OR_OFFICE = 'RDWSA | SA | A';
const AUTHOR = 'RDSA | - | -';

const keptBy = (who) => ({ create: who, update: who, delete: who });
const VISIT_WORK = { create: SELLER_OR_OFFICE, update: AUTHOR };

/** An op that is not listed is nobody's: money and stock documents are never edited. */
export const ENTITIES = {
  user: { pull: EVERYONE },
  setting: { pull: EVERYONE, ...keptBy(ADMIN) },
  product: { pull: EVERYONE, ...keptBy(ADMIN) },
  location: { pull: EVERYONE, ...keptBy(ADMIN) },

  assortment: { pull: EVERYONE, ...keptBy(OFFICE) },
  assortmentItem: { pull: EVERYONE, ...keptBy(OFFICE) },
  monitoring: { pull: SELLERS, ...keptBy(OFFICE) },
  campaign: { pull: SELLERS, ...keptBy(LOCAL_OFFICE) },
  visitTemplate: { pull: EVERYONE, ...keptBy(LOCAL_OFFICE) },
  territory: { pull: LOCAL_STAFF, ...keptBy(LOCAL_OFFICE) },
  tradeAsset: { pull: LOCAL_STAFF, ...keptBy(LOCAL_OFFICE) },
  planogram: { pull: LOCAL_SELLERS, ...keptBy(LOCAL_OFFICE) },
  target: { pull: USER_OR_OFFICE, ...keptBy(LOCAL_OFFICE) },
  customer: { pull: LOCAL_STAFF, ...keptBy(LOCAL_OFFICE), create: 'RSA | RSA | A' },
  task: { pull: USER_OR_OFFICE, ...keptBy(USER_OR_OFFICE), delete: LOCAL_OFFICE },

  // Drivers and clerks get nobody else's visits or answers. The office asks for answers.
  visit: { pull: 'RDSA | RSA | A', ...keptBy(SELLER_OR_OFFICE), create: LOCAL_SELLERS },
  activityStep: { pull: SELLER_OR_OFFICE, create: SELLER_OR_OFFICE, update: SELLER_OR_OFFICE },
  answer: { pull: 'RDSA | R | -', ...VISIT_WORK },
  locationAudit: { pull: AUTHOR, ...VISIT_WORK },
  planogramCheck: { pull: 'RDSA | RSA | A', ...VISIT_WORK },
  assetAudit: { pull: SELLER_OR_OFFICE, ...VISIT_WORK },
  attachment: { pull: LOCAL_STAFF, create: LOCAL_STAFF, delete: USER_OR_OFFICE },

  order: { pull: LOCAL_STAFF, create: LOCAL_SELLERS, update: SELLER_OR_OFFICE },
  // Clerks pick for every open delivery.
  delivery: { pull: 'RDWSA | RDWSA | WA', create: LOCAL_OFFICE, update: 'DSA | SA | A' },
  return: { pull: LOCAL_STAFF, create: LOCAL_SELLERS, update: LOCAL_OFFICE },
  invoice: { pull: LOCAL_STAFF, create: ADMIN },
  payment: { pull: LOCAL_SELLERS, create: LOCAL_SELLERS },
  paymentReversal: { pull: LOCAL_SELLERS, create: LOCAL_OFFICE },
  credit: { pull: LOCAL_STAFF },
  creditUse: { pull: LOCAL_SELLERS, create: LOCAL_SELLERS },

  // Clerks see all stock, and a van's holder that van's.
  stockItem: { pull: 'RDWSA | WA | WA' },
  stockMove: { pull: 'RDWSA | WA | WA', create: 'WA | WA | WA' },
  driverLogEntry: { pull: SELLER_OR_OFFICE, create: SELLERS, update: AUTHOR },
  // A clerk or the office checks a day, and never its collector.
  dayClose: { pull: 'RDWSA | WSA | WA', create: SELLERS, update: 'W | WSA | WA' },

  refusedOp: { pull: 'RDWSA | A | A', update: 'RDWSA | - | -' },
  decision: { pull: 'RDSA | A | A' },
};

/** Besides the roles, `r` is a key that reads, `w` one that writes, and `?` a stranger. */
export const ROUTES = {
  'GET /health': 'RDWSArw?',
  'POST /auth/login': 'RDWSArw?',
  'POST /auth/refresh': 'RDWSArw?',
  'POST /auth/logout': 'RDWSArw?',

  'POST /auth/password': 'RDWSA',
  'GET /sync': 'RDWSA',
  'POST /sync/ops': 'RDWSA',
  'POST /media': 'RDWSA',
  'GET /media/{storageKey}': 'RDWSA',
  'POST /routes/optimise': 'RDWSA',
  'POST /telemetry': 'RDWSA',
  'GET /exports/{kind}': 'RDWSA',
  'GET /day-closes/{id}/review': 'RDWSA',
  'POST /attention/seals': 'RDWSA',

  'GET /reports/kpis': 'RDWSA',
  'GET /reports/documents/{id}': 'RDWSA',
  'GET /reports/sales': 'RDSA',
  'GET /reports/distribution': 'RDSA',
  'GET /reports/distribution/summary': 'RDSA',
  'GET /reports/visits': 'RDSA',
  'GET /reports/visits/{id}': 'RDSA',
  'GET /reports/team-kpis': 'SA',
  'GET /reports/progress': 'SA',
  'GET /reports/stops': 'SA',
  'GET /reports/sales/days': 'SA',
  'GET /reports/sales/products': 'SA',
  'GET /reports/stores': 'SA',
  'GET /reports/overdue': 'SA',
  'GET /reports/answers': 'SA',
  'GET /reports/answers/summary': 'SA',
  'GET /reports/photos': 'SA',
  'GET /reports/empty-shelves': 'SA',
  'GET /reports/empty-shelves/causes': 'SA',
  'GET /reports/campaigns/{id}': 'SA',
  'GET /answers/latest': 'SA',
  'GET /attention': 'SA',
  'POST /attention/{kind}/{id}': 'SA',

  'GET /users': 'A',
  'POST /users': 'A',
  'GET /users/{id}': 'A',
  'PATCH /users/{id}': 'A',
  'GET /users/{id}/phones': 'A',
  'DELETE /users/{id}/phones/{prefix}': 'A',
  'GET /integration-keys': 'A',
  'POST /integration-keys': 'A',
  'DELETE /integration-keys/{id}': 'A',
  'GET /history': 'A',
  'GET /telemetry': 'A',
  'POST /imports/{kind}': 'A',
  'POST /imports/{kind}/outline': 'A',
  'GET /imports/{kind}/template': 'A',
  'GET /imports/progress': 'A',

  'GET /integration/v1/{kind}': 'rw',
  'POST /integration/v1/{kind}': 'w',
  'POST /integration/v1/orders/{action}': 'w',
  'POST /integration/v1/orders/{id}/{action}': 'w',
};

/** Writes `{letter, column, isAllowed}` cells as the table does. */
export function asRow(cells) {
  const lettersIn = (at) =>
    cells.flatMap(({ letter, column, isAllowed }) => (column === at && isAllowed ? letter : []));
  return [0, 1, 2].map((at) => lettersIn(at).join('') || '-').join(' | ');
}

/** One cell for each role at each of its sites. */
export function cellsOf({ users, sites }) {
  return Object.entries(users).flatMap(([letter, user]) =>
    sites[letter].map((site, column) => ({ letter, user, site, column })),
  );
}
