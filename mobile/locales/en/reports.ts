export const reports = {
  periods: { today: 'Today', week: '7 days', month: 'This month', lastMonth: 'Last month' },
  day: 'Pick a day',
  everyone: 'Everyone',
  allProducts: 'All products',
  person: 'Person',
  refresh: 'Refresh',
  showMore: 'Show more',
  showLess: 'Show less',
  emptyMessage: 'Try another period, or fewer filters.',
  counted: '{{name}} ({{count, number}})',
  stores_one: '{{count, number}} store',
  stores_other: '{{count, number}} stores',
} as const;

export const dashboard = {
  title: 'Team dashboard',
  noTeam: 'Nobody works in these territories yet.',
  stops: '{{done}} of {{stops}} done',
  salesToday: 'Sales today',
  stopsDone: 'Stops done',
  stopsMissed: 'Missed',
  outOf: '{{done, number}} of {{stops, number}}',
  noStops: 'Nothing planned',
  missed: '{{count}} missed',
  nowAt: 'At {{name}}',
  synced: 'Synced {{when}}',
  neverSynced: 'Has never synced',
  noSales: 'No sales in this period',
  chart: 'Sales by day',
  products: 'Ordered by product',
  units_one: '{{count, number}} unit',
  units_other: '{{count, number}} units',
  behind: 'Behind target',
  noneBehind: 'Nobody is behind this month.',
  worstStores: 'Lowest-scoring stores',
  noScores: 'No store was scored in this period.',
  overdue: 'Overdue receivables',
  invoices_one: '{{count, number}} invoice',
  invoices_other: '{{count, number}} invoices',
  late_one: 'Oldest is {{count, number}} day late',
  late_other: 'Oldest is {{count, number}} days late',
  noneOverdue: 'Nothing is overdue.',
} as const;

export const teamStops = {
  title: 'Today’s stops',
  kinds: { visit: 'Visit', delivery: 'Delivery' },
  outcomes: { done: 'Done', missed: 'Missed', open: 'To do' },
  emptyTitle: 'No stops here',
  emptyMessage: 'Try fewer filters.',
} as const;

export const distribution = {
  presences: {
    missing: 'Missing',
    unchecked: 'Not checked',
    on_shelf: 'On shelf',
    delivered: 'Delivered',
  },
  emptyTitle: 'No products here',
  emptyMessage: 'Distribution counts the mandatory products of each store’s assortment.',
} as const;

export const review = {
  title: 'Visit review',
  open: 'Review what was found',
  emptyTitle: 'No visits here',
  score: 'Score {{score}}',
  ordered: 'Ordered',
  noOrder: 'No order',
  documents: 'Documents',
  date: 'Date',
  deliveredValue: 'Value delivered',
  kinds: { order: 'Order', return: 'Return', payment: 'Collection' },
  away: '{{distance}} from the store',
  wrongSlots: 'Wrong: {{names}}',
  unfinished: 'Not finished',
  categoryTotal: 'Whole shelf: {{name}}',
  sources: { scanned: 'Scanned', carried: 'Carried over' },
} as const;

export const answers = {
  title: 'Answers',
  allMonitorings: 'All monitorings',
  allQuestions: 'All questions',
  emptyTitle: 'No answers here',
  count_one: '{{count, number}} answer',
  count_other: '{{count, number}} answers',
  average: 'Average {{value}}',
} as const;

export const gallery = {
  title: 'Photos',
  emptyTitle: 'No photos here',
  photoAt: 'Photo at {{name}}',
} as const;

export const gaps = {
  title: 'Empty shelves',
  emptyTitle: 'No empty shelves',
  emptyMessage: 'Mandatory products that reps find missing show here, with the reason.',
  seen: 'Missing {{day}}, seen by {{name}}',
  ordered: '{{ordered, number}} ordered {{day}}',
  delivered: '{{delivered, number}} of {{ordered, number}} delivered {{day}}',
  makeTask: 'Task for {{name}}',
  taskMade: '{{name}} has the task',
  causes: {
    not_ordered: 'Not ordered',
    awaiting_confirmation: 'Awaiting confirmation',
    not_delivered: 'Not yet delivered',
    delivered_short: 'Delivered short',
    not_shelved: 'Delivered, not shelved',
  },
  tasks: {
    not_ordered: 'Take an order for {{product}}',
    awaiting_confirmation: 'Confirm the order of {{product}}',
    not_delivered: 'Get {{product}} delivered',
    delivered_short: 'Reorder what was short of {{product}}',
    not_shelved: 'Get {{product}} on the shelf',
  },
} as const;
