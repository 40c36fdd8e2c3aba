export const map = {
  title: 'Map',
  nearest: 'Nearest customers',
  you: 'Your position',
  locate: 'Show my position',
  cluster: '{{total, number}} customers',
  denied: 'To see where you are, allow location in your phone’s settings.',
  emptyTitle: 'No pins yet',
  emptyMessage: 'Customers show here once they have coordinates.',
  metres: '{{value}} m',
  kilometres: '{{value}} km',
} as const;
