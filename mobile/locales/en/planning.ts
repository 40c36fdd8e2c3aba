export const planner = {
  title: 'Route planner',
  add: 'Add stops',
  empty: 'No stops yet. Tap pins on the map, or add stops by name.',
  emptyNoMap: 'No stops yet. Add the stores to visit on this day.',
  onRoute: 'On the route',
  for: 'For {{name}}',
  chooseUser: 'Plan for',
  due_one: '{{count}} store due',
  due_other: '{{count, number}} stores due',
  late_one: '{{count}} day late',
  late_other: '{{count, number}} days late',
  addAll: 'Add all',
  addFirst: 'Add first {{total}}',
  showMore: 'Show more',
  saveDays: 'Save {{days}} days',
  saved: 'Plan saved',
} as const;

export const routes = {
  optimise: 'Optimise',
  fromHere: 'Start from here',
  total_one: '{{count}} stop · {{distance}}',
  total_other: '{{count}} stops · {{distance}}',
  numbered: '{{number}}. {{name}}',
  stop: 'Stop {{number}}',
  noPin: 'No pin',
  full: 'A day can have at most {{max}} stops.',
  shortened: 'The route is now {{distance}} shorter',
  shortest: 'No shorter route was found',
  noReply: 'The server did not answer, so the order stays as it is.',
} as const;

export const reorder = {
  menu: 'Options for {{name}}',
  first: 'Move to the start',
  up: 'Move up',
  down: 'Move down',
  last: 'Move to the end',
} as const;

export const schedule = {
  title: 'Visits',
  weekdays: 'Visit days',
  frequency: 'How often',
  none: 'No schedule',
  every_one: 'Weekly',
  every_other: 'Every {{count}} weeks',
  hint: 'The planner proposes the store when it is due.',
} as const;
