import { ne } from 'drizzle-orm';
import type { Store } from '../core/store';
import { customers } from '../tables/customers';
import { products } from '../tables/products';
import { settings } from '../tables/settings';
import { territories } from '../tables/territories';
import { users } from '../tables/users';

export type SetupStep = 'company' | 'territories' | 'products' | 'customers' | 'users';

/** Which of the things that a first order needs exist, in the order to make them. */
export async function getSetup({ db }: Store): Promise<Record<SetupStep, boolean>> {
  return {
    company: Boolean(await db.select().from(settings).limit(1).get()),
    territories: Boolean(await db.select().from(territories).limit(1).get()),
    products: Boolean(await db.select().from(products).limit(1).get()),
    customers: Boolean(await db.select().from(customers).limit(1).get()),
    users: Boolean(await db.select().from(users).where(ne(users.role, 'admin')).limit(1).get()),
  };
}
