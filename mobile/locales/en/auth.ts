export const auth = {
  tagline: 'Field sales, with or without signal',
  server: 'Server address',
  serverExample: 'sales.example.com',
  badAddress: 'Enter an address, such as sales.example.com',
  importSettings: 'Import connection settings',
  login: 'Login',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  noAccount: 'No account? Ask your administrator.',
  ended: 'Your session has ended. Sign in again: your unsent work is kept.',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutClean: 'All your work has reached the server.',
  signOutUnsent_one:
    '{{count}} piece of work is unsent. It stays on this phone until you sign in here again.',
  signOutUnsent_other:
    '{{count}} pieces of work are unsent. They stay on this phone until you sign in here again.',
} as const;
