import { checkCustomerDeletable, type Customer } from '@shelfround/domain';
import { and, eq } from 'drizzle-orm';
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  updateRecord,
} from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { isIn, matches, type ListRequest } from '../core/queries';
import { nextNumber, type Store } from '../core/store';
import { customers, customerType } from '../tables/customers';
import { balancesOf, listOpenInvoices } from './invoices';
import { findTerritory, territoryWithChildren } from './territories';

export type CustomerValues = Omit<Customer, 'id' | 'updatedAt' | 'deleted'>;
export type CustomerSummary = Pick<Customer, 'id' | 'name' | 'code' | 'address'> & {
  balance: number;
  unsent: UnsentState;
};
export type CustomerProfile = Customer & { balance: number; territoryName: string | undefined };

export async function listCustomers(
  store: Store,
  { search, limit, territoryId }: ListRequest & { territoryId?: string | null },
): Promise<CustomerSummary[]> {
  const { id, name, code, address } = customers;
  const inTerritory = territoryId
    ? isIn(customers.territoryId, await territoryWithChildren(store, territoryId))
    : undefined;
  const rows = await store.db
    .select({ id, name, code, address, unsent: unsentState(id) })
    .from(customers)
    .where(and(matches(customers.search, search), eq(customers.deleted, false), inTerritory))
    .orderBy(customers.search)
    .limit(limit);
  const balances = await balancesOf(
    store,
    rows.map((row) => row.id),
  );
  return rows.map((row) => ({ ...row, balance: balances.get(row.id) ?? 0 }));
}

export function findCustomer(store: Store, id: string): Promise<Customer | undefined> {
  return findRecord(store, customerType, id);
}

export async function getCustomerProfile(store: Store, id: string): Promise<CustomerProfile> {
  const customer = await getRecord(store, customerType, id);
  const [balances, territory] = await Promise.all([
    balancesOf(store, [id]),
    findTerritory(store, customer.territoryId),
  ]);
  return { ...customer, balance: balances.get(id) ?? 0, territoryName: territory?.name };
}

/** How the sync status names a piece of work for a customer. */
export async function workLabel(
  store: Store,
  customerId: string,
  number?: string | null,
): Promise<string> {
  return [number, (await findCustomer(store, customerId))?.name].filter(Boolean).join(' · ');
}

/** With no code given, the customer gets one that no other phone can make. */
export function createCustomer(
  store: Store,
  values: Partial<CustomerValues> & Pick<Customer, 'name' | 'territoryId'>,
): Promise<Customer> {
  return store.transaction(async (tx) =>
    createRecord(
      tx,
      customerType,
      { ...values, code: values.code || (await nextNumber(tx, 'C')) },
      { label: values.name },
    ),
  );
}

export async function updateCustomer(
  store: Store,
  id: string,
  changes: Partial<CustomerValues>,
): Promise<Customer> {
  return updateRecord(store, customerType, id, changes, { label: await workLabel(store, id) });
}

export async function deleteCustomer(store: Store, { id, name }: Customer): Promise<void> {
  checkCustomerDeletable(await listOpenInvoices(store, [id]));
  await deleteRecord(store, customerType, id, { label: name });
}
