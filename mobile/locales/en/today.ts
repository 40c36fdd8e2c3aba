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
  tasks: 'Tasks',
  dueToday: 'Due today',
  due: 'Due {{day}}',
  overdue: 'Overdue',
} as const;

export const calendar = {
  title: 'Calendar',
  toggle: 'Show my events on Today',
  private: 'They never leave this phone.',
  hint: 'Allow calendar access to see your own events here.',
  allow: 'Allow',
  untitled: 'Busy',
  allDay: 'All day',
  between: '{{start}} – {{end}}',
  from: 'From {{start}}',
  until: 'Until {{end}}',
} as const;
