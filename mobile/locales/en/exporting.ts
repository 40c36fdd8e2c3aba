export const exporting = {
  title: 'Export',
  offline: 'Exporting needs a connection to the server.',
  hint: 'Tap one to share it as a CSV file, which any spreadsheet opens.',
  lists: 'As of now',
  history: 'By period',
  periods: { today: 'Today', thisMonth: 'This month', lastMonth: 'Last month', all: 'All' },
  kinds: {
    customers: 'Customers',
    products: 'Products',
    stock: 'Stock levels',
    orders: 'Orders',
    invoices: 'Invoices',
    payments: 'Payments',
    returns: 'Returns',
    visits: 'Visits',
    answers: 'Monitoring answers',
  },
} as const;
