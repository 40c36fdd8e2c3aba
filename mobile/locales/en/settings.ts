export const settings = {
  title: 'Settings',
  sync: 'Sync',
  account: 'Account',
  name: 'Name',
  role: 'Role',
  server: 'Server',
  version: 'Shelfround {{version}}',
} as const;
