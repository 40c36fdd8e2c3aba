export const today = {
  title: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  previousDay: 'Previous day',
  nextDay: 'Next day',
  chooseDay: 'Choose a day',
  backToToday: 'Back to today',
  emptyTitle: 'No visits planned',
  emptyMessage: 'Plan this day, or open a customer and visit now.',
  plan: 'Plan',
} as const;
