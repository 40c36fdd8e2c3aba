import { randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Refusal, type IntegrationKey, type NewKey } from '@shelfround/domain';
import { DataSource, IsNull } from 'typeorm';
import { addToHistory } from '../history/add-to-history.ts';
import type { Caller } from '../auth/caller.ts';
import { hashToken } from '../auth/sessions.service.ts';
import { IntegrationKeyEntity } from './integration-key.entity.ts';

@Injectable()
export class IntegrationKeysService {
  constructor(private readonly database: DataSource) {}

  list(): Promise<IntegrationKey[]> {
    return this.database.manager.find(IntegrationKeyEntity, {
      order: { revokedAt: 'DESC', createdAt: 'DESC' },
    });
  }

  /** Only its hash is kept, so this is the one time that the key can be read. */
  async create(actor: Caller, { name, access }: NewKey): Promise<{ id: string; key: string }> {
    const [id, key] = [randomUUID(), `shelfround_${randomBytes(24).toString('hex')}`];
    await this.database.transaction(async (manager) => {
      await manager.insert(IntegrationKeyEntity, {
        id,
        name,
        access,
        keyHash: hashToken(key),
        userId: actor.id,
      });
      await addToHistory(manager, actor, 'keyAdded', name, { access });
    });
    return { id, key };
  }

  revoke(actor: Caller, id: string): Promise<void> {
    return this.database.transaction(async (manager) => {
      const { name, revokedAt } = await manager.findOneByOrFail(IntegrationKeyEntity, { id });
      if (revokedAt) return;
      await manager.update(IntegrationKeyEntity, { id }, { revokedAt: new Date().toISOString() });
      await addToHistory(manager, actor, 'keyRevoked', name);
    });
  }

  async identify(key: string): Promise<IntegrationKeyEntity> {
    const { manager } = this.database;
    const found = await manager.findOneBy(IntegrationKeyEntity, {
      keyHash: hashToken(key),
      revokedAt: IsNull(),
    });
    if (!found)
      throw new Refusal('unauthorized', 'This integration key is unknown or revoked.', 401);
    await manager.update(
      IntegrationKeyEntity,
      { id: found.id },
      { usedAt: new Date().toISOString() },
    );
    return found;
  }
}
