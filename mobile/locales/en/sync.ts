export const sync = {
  title: 'Sync status',
  now: 'Sync now',
  running: 'Syncing…',
  upToDate: 'Everything is sent',
  last: 'Last synced {{when}}',
  queued_one: '{{count}} change waiting to be sent',
  queued_other: '{{count, number}} changes waiting to be sent',
  failed_one: '{{count}} change was refused',
  failed_other: '{{count, number}} changes were refused',
  offline: 'Offline. Your work is saved on this phone.',
  attempts_one: 'Tried once',
  attempts_other: 'Tried {{count}} times',
  states: { queued: 'Queued', failed: 'Failed' },
  ops: { create: '{{entity}} added', update: '{{entity}} changed', delete: '{{entity}} deleted' },
  emptyTitle: 'Nothing is waiting',
  emptyMessage: 'Work done without signal shows here until the server has it.',
  retry: 'Retry',
  discardTitle: 'Discard this work?',
  discardMessage:
    'It will be removed from this phone and will not take effect. This cannot be undone.',
  review: 'Review',
  firstTitle: 'Getting your data',
  firstMessage: 'This happens once. After it, Shelfround works without signal.',
} as const;

/** What the sync status calls each kind of record. */
export const entities = {
  other: 'Record',
  customer: 'Customer',
  invoice: 'Invoice',
  order: 'Order',
  product: 'Product',
  refusedOp: 'Refused work',
  setting: 'Setting',
  territory: 'Territory',
  visit: 'Visit',
} as const;
