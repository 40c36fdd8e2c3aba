import type { Role, User } from '@shelfround/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { findRecord } from '../core/outbox/records';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { users, userType } from '../tables/users';

export function findUser(store: Store, id: string): Promise<User | undefined> {
  return findRecord(store, userType, id);
}

export function listUsers(
  { db }: Store,
  { search, limit, roles }: ListRequest & { roles?: readonly Role[] },
): Promise<User[]> {
  return db
    .select()
    .from(users)
    .where(
      and(
        eq(users.active, true),
        roles && inArray(users.role, roles),
        matches(users.search, search),
      ),
    )
    .orderBy(users.search)
    .limit(limit);
}
