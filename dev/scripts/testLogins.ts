import { ROLES, type Role } from '@shelfround/domain';

export const TEST_PASSWORD = 'try-shelfround';

export const TEST_TERRITORY = { id: '00000000-0000-4000-8000-000000000100', name: 'Central' };

const NAMES: Record<Role, string> = {
  rep: 'Rita Moreno',
  driver: 'Dan Okafor',
  warehouse: 'Wen Li',
  supervisor: 'Sara Novak',
  admin: 'Alex Berg',
};

/** One for each role, named after it. */
export const TEST_LOGINS = ROLES.map((role) => ({
  login: role,
  name: NAMES[role],
  role,
  territoryIds: [TEST_TERRITORY.id],
}));
