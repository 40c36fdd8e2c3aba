import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { Refusal, type NewUser, type UserAccount, type UserChange } from '@shelfround/domain';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { SessionEntity } from '../auth/session.entity.ts';
import { TerritoryEntity } from '../territories/territory.entity.ts';
import { UserEntity } from './user.entity.ts';

async function checkTerritories(manager: EntityManager, ids: string[] = []): Promise<void> {
  if ((await manager.countBy(TerritoryEntity, { id: Any(ids) })) < new Set(ids).size) {
    throw new Refusal('unknown_territory', 'One of the territories does not exist.');
  }
}

@Injectable()
export class UsersService {
  constructor(private readonly database: DataSource) {}

  list(): Promise<UserAccount[]> {
    return this.database.manager.find(UserEntity, { order: { name: 'ASC' } });
  }

  async create({ password, ...fields }: NewUser): Promise<UserAccount> {
    const { manager } = this.database;
    await checkTerritories(manager, fields.territoryIds);
    const user = { ...fields, id: randomUUID(), active: true, updatedAt: new Date().toISOString() };
    await manager.insert(UserEntity, { ...user, passwordHash: await hash(password) });
    return user;
  }

  async update(id: string, { password, ...fields }: UserChange): Promise<UserAccount> {
    const passwordHash = password && (await hash(password));
    return this.database.transaction(async (manager) => {
      // One change at a time, or two admins could demote each other and leave none.
      await manager.query("SELECT pg_advisory_xact_lock(hashtext('shelfround users'))");
      await checkTerritories(manager, fields.territoryIds);
      await manager.update(
        UserEntity,
        { id },
        { ...fields, passwordHash, updatedAt: new Date().toISOString() },
      );
      if (!(await manager.existsBy(UserEntity, { role: 'admin', active: true }))) {
        throw new Refusal('last_admin', 'The last admin cannot be deactivated or demoted.', 409);
      }
      if (password || fields.active === false) await manager.delete(SessionEntity, { userId: id });
      return manager.findOneByOrFail(UserEntity, { id });
    });
  }
}
