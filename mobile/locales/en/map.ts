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
  directions: 'Directions',
  inRange: 'In range · {{distance}}',
  othersInRange_one: '{{count}} other store in range',
  othersInRange_other: '{{count, number}} other stores in range',
} as const;

export const pins = {
  here: 'Use my position',
  onMap: 'Pick on map',
  noPosition: 'Your position is not known. Allow location, or try again outdoors.',
  tapPlace: 'Tap where the store is',
  chosen: 'Chosen place',
  usePlace: 'Use this place',
  liesIn: 'This pin lies in {{name}}.',
  useTerritory: 'Move there',
} as const;
