import type { Role, User } from '../models/user.ts';

export const OFFICE: readonly Role[] = ['supervisor', 'admin'];

/** Those who visit customers and take orders. */
export const SELLERS: readonly Role[] = ['rep', 'driver', ...OFFICE];

export const CUSTOMER_CREATORS: readonly Role[] = ['rep', ...OFFICE];

export function isOffice({ role }: { role: Role }): boolean {
  return OFFICE.includes(role);
}

/** An admin sees every territory, and a clerk's stock belongs to none. */
export function lacksTerritory({
  role,
  territoryIds,
}: Pick<User, 'role' | 'territoryIds'>): boolean {
  return role !== 'admin' && role !== 'warehouse' && territoryIds.length === 0;
}
