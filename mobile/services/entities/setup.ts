import type { Role } from '@shelfround/domain';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { products } from '../tables/products';
import { settings } from '../tables/settings';
import { locations } from '../tables/stock';
import { territories } from '../tables/territories';
import { users } from '../tables/users';

export type SetupStep =
  'company' | 'territories' | 'products' | 'customers' | 'users' | 'locations';

/** Which of the things that a first order needs exist, in the order to make them. */
export async function getSetup({ db }: Store): Promise<Partial<Record<SetupStep, boolean>>> {
  const has = async (table: SQLiteTable, where?: SQL): Promise<boolean> =>
    Boolean(await db.select().from(table).where(where).limit(1).get());
  const employs = (role: Role): Promise<boolean> =>
    has(users, and(eq(users.role, role), eq(users.active, true)));

  const steps = {
    company: await has(settings),
    territories: await has(territories),
    products: await has(products),
    customers: await has(customers),
    users: await has(users, ne(users.role, 'admin')),
  };
  // A company with no clerk may keep its stock elsewhere.
  if (!(await employs('warehouse'))) return steps;
  const lacksVan = (await employs('driver')) && !(await has(locations, eq(locations.kind, 'van')));
  return {
    ...steps,
    locations: (await has(locations, eq(locations.kind, 'warehouse'))) && !lacksVan,
  };
}
