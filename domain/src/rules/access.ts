import type { Role } from '../models/user.ts';

export const OFFICE: readonly Role[] = ['supervisor', 'admin'];

/** Those who visit customers and take orders. */
export const SELLERS: readonly Role[] = ['rep', 'driver', ...OFFICE];

export const CUSTOMER_CREATORS: readonly Role[] = ['rep', ...OFFICE];

export function isOffice({ role }: { role: Role }): boolean {
  return OFFICE.includes(role);
}
