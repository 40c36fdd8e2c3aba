export const common = {
  appName: 'Shelfround',
  all: 'All',
  cancel: 'Cancel',
  choose: 'Choose',
  clear: 'Clear {{name}}',
  clearSearch: 'Clear search',
  close: 'Close',
  delete: 'Delete',
  deleteTitle: 'Delete {{name}}?',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  none: 'None',
  optional: 'Optional',
  remove: 'Remove',
  retry: 'Try again',
  save: 'Save',
  search: 'Search',
  seeAll: 'See all',
  noMatches: 'Nothing matches “{{search}}”',
  noMatchesHint: 'Check the spelling, or try fewer words.',
  nothingToChoose: 'There is nothing to choose from yet',
  less: 'Less {{name}}',
  more: 'More {{name}}',
  quantityOf: 'Quantity of {{name}}',
  quantityRange: 'Whole number up to {{max, number}}',
  unsavedTitle: 'Discard your changes?',
  unsavedMessage: 'What you entered here has not been saved.',
  keepEditing: 'Keep editing',
} as const;

export const errors = {
  noReply: 'The server cannot be reached. Check your connection.',
  foreign: 'Something other than your Shelfround server answered. This Wi-Fi may need a sign-in.',
  busy: 'The server cannot answer just now.',
  unexpected: 'Something went wrong: {{detail}}',
  loadTitle: 'This could not be loaded',
  needsConnectionTitle: 'This needs a connection',
  goneTitle: 'No longer here',
  goneMessage: 'It was removed, or moved out of your territories.',
} as const;

export const validation = {
  required: 'This is required',
  number: 'Enter a number, such as 12.50',
  wholeNumber: 'Enter a whole number',
  invalid: 'This is not valid',
  too_small: {
    text: 'Use at least {{limit}} characters',
    list: 'Add at least {{limit}}',
    number: 'Enter {{limit, number}} or more',
    exclusive: 'Enter more than {{limit, number}}',
  },
  too_big: {
    text: 'Use at most {{limit, number}} characters',
    list: 'Add at most {{limit, number}}',
    number: 'Enter {{limit, number}} or less',
    exclusive: 'Enter less than {{limit, number}}',
  },
} as const;

export const roles = {
  rep: 'Sales rep',
  driver: 'Driver',
  warehouse: 'Warehouse clerk',
  supervisor: 'Supervisor',
  admin: 'Admin',
} as const;

export const menu = {
  title: 'Menu',
  toDecide: '{{total, number}} to decide',
  toDispatch: '{{total, number}} to send out',
  toLoad_one: '{{count, number}} van to load',
  toLoad_other: '{{count, number}} vans to load',
  toCheck: '{{total, number}} to check',
  sections: {
    own: 'My work',
    sales: 'Sales',
    logistics: 'Stock and delivery',
    team: 'Team',
    reports: 'Reports',
    stores: 'Store set-up',
    company: 'Company',
    system: 'System',
  },
} as const;
