import { forbidden, isOffice, Refusal, type Customer } from '@shelfround/domain';
import { coversTerritory } from '../auth/caller.ts';
import type { OpContext } from '../sync/record-type.ts';
import { idsAmong, type Scope } from '../sync/scopes.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';
import { holdsTerritory } from '../territories/territory.sync.ts';
import { requireTeamMember } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { CustomerEntity } from './customer.entity.ts';

/** The territory of the record's customer, wherever that customer moves. */
export const CUSTOMER_SCOPE: Scope = {
  sql: `SELECT 'territory:' || c."territoryId" FROM customer c WHERE c.id = r."customerId"`,
  isAmong: (scopes) =>
    `EXISTS (SELECT FROM customer WHERE id = r."customerId" AND "territoryId" = ANY(${idsAmong('territory', scopes)}))`,
  follows: { table: 'customer', column: 'customerId' },
};

export async function requireTerritory(op: OpContext, { territoryId }: Customer): Promise<void> {
  if (op.overriddenBy && coversTerritory(op.overriddenBy, territoryId)) return;
  if (await holdsTerritory(op, territoryId)) return;
  throw new Refusal('outside_territory', 'This customer is not in your territories.', 403);
}

/** The customer that a piece of work is for, if the caller may still do work for it. */
export async function requireCustomer(op: OpContext, customerId: string): Promise<Customer> {
  const customer = await op.need(CustomerEntity, customerId);
  await requireTerritory(op, customer);
  if (customer.deleted && !op.stored && !op.overridden) {
    throw new Refusal('customer_deleted', 'This customer has been deleted.', 409);
  }
  return customer;
}

/** Field users touch only their own work. */
export function requireOwner({ caller }: OpContext, userId: string): void {
  if (userId !== caller.id && !isOffice(caller)) throw forbidden('This belongs to another user.');
}

/** Work at a customer goes to one of the caller's team, or to someone who covers it from above. */
export async function requireAssignable(
  op: OpContext,
  userId: string,
  customerId: string,
): Promise<void> {
  if (userId === op.caller.id) return;
  const user = await op.need(UserEntity, userId);
  const { territoryId } = await op.need(CustomerEntity, customerId);
  const { ancestorIds } = await op.need(TerritoryEntity, territoryId);
  if (user.role === 'admin' || user.territoryIds.some((id) => ancestorIds.includes(id))) return;
  requireTeamMember(op.overriddenBy ?? op.caller, user);
}
