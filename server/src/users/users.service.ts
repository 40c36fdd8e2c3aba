import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import {
  Refusal,
  type HistoryEntry,
  type NewUser,
  type UserAccount,
  type UserChange,
} from '@shelfround/domain';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { addToHistory } from '../history/add-to-history.ts';
import type { Caller } from '../auth/caller.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';
import { UserEntity } from './user.entity.ts';

async function territoryNames(manager: EntityManager, ids: string[]): Promise<string> {
  const found = await manager.find(TerritoryEntity, {
    where: { id: Any(ids) },
    select: { id: true, name: true },
  });
  if (found.length < new Set(ids).size)
    throw new Refusal('unknown_territory', 'One of the territories does not exist.');
  return found
    .map(({ name }) => name)
    .sort()
    .join(', ');
}

/** The fields that differ from before, as the change history shows them. */
async function describe(
  manager: EntityManager,
  { password, ...fields }: UserChange,
  before?: UserAccount,
): Promise<HistoryEntry['changes']> {
  const changes: HistoryEntry['changes'] = password ? { password: '' } : {};
  for (const [field, value] of Object.entries(fields)) {
    if (String(value) === String(before?.[field as keyof typeof fields])) continue;
    changes[field] = Array.isArray(value) ? await territoryNames(manager, value) : String(value);
  }
  return changes;
}

@Injectable()
export class UsersService {
  constructor(private readonly database: DataSource) {}

  list(): Promise<UserAccount[]> {
    return this.database.manager.find(UserEntity, { order: { active: 'DESC', name: 'ASC' } });
  }

  get(id: string): Promise<UserAccount> {
    return this.database.manager.findOneByOrFail(UserEntity, { id });
  }

  async create(actor: Caller | null, { password, ...fields }: NewUser): Promise<UserAccount> {
    const user = { ...fields, id: randomUUID(), active: true, updatedAt: new Date().toISOString() };
    const passwordHash = await hash(password);
    await this.database.transaction(async (manager) => {
      await addToHistory(manager, actor, 'userAdded', user.name, await describe(manager, fields));
      await manager.insert(UserEntity, { ...user, passwordHash });
    });
    return user;
  }

  async update(actor: Caller, id: string, change: UserChange): Promise<UserAccount> {
    const { password, ...fields } = change;
    const passwordHash = password && (await hash(password));
    await this.database.transaction(async (manager) => {
      // One change at a time, or two admins could demote each other and leave none.
      await manager.query("SELECT pg_advisory_xact_lock(hashtext('shelfround users'))");
      const before = await manager.findOneByOrFail(UserEntity, { id });
      const changes = await describe(manager, change, before);
      if (Object.keys(changes).length > 0)
        await addToHistory(manager, actor, 'userChanged', before.name, changes);

      await manager.update(
        UserEntity,
        { id },
        { ...fields, passwordHash, updatedAt: new Date().toISOString() },
      );
      if (!(await manager.existsBy(UserEntity, { role: 'admin', active: true }))) {
        throw new Refusal('last_admin', 'The last admin cannot be deactivated or demoted.', 409);
      }
      if (password || fields.active === false) await manager.delete(SessionEntity, { userId: id });
    });
    return this.get(id);
  }
}
