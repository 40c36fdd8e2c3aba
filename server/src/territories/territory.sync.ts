import {
  checkTerritoryParent,
  forbidden,
  OFFICE,
  Refusal,
  territorySchema,
  withDescendants,
  type Territory,
} from '@shelfround/domain';
import { ArrayContains } from 'typeorm';
import { coversTerritory } from '../auth/caller.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { territoryScope } from '../sync/scopes.ts';
import { UserEntity } from '../users/user.entity.ts';
import { TerritoryEntity } from './territory.entity.ts';

/** Also true of a territory that an earlier op of this push made inside the caller's. */
export async function holdsTerritory(op: OpContext, territoryId: string): Promise<boolean> {
  if (coversTerritory(op.caller, territoryId)) return true;
  return withDescendants(await op.all(TerritoryEntity), op.caller.territoryIds).includes(
    territoryId,
  );
}

/** Keeps `ancestorIds` true for a territory that is new or has moved, and for all below it. */
async function traceAncestors(territory: Territory, op: OpContext): Promise<void> {
  const parent = territory.parentId && (await op.need(TerritoryEntity, territory.parentId));
  territory.ancestorIds = parent ? [parent.id, ...parent.ancestorIds] : [];
  if (!op.stored) return;

  for (const { id, ancestorIds } of await op.all(TerritoryEntity)) {
    const kept = ancestorIds.slice(0, ancestorIds.indexOf(territory.id) + 1);
    if (kept.length === 0) continue;
    const manager = await op.database();
    await manager.update(TerritoryEntity, id, { ancestorIds: [...kept, ...territory.ancestorIds] });
  }
}

export const territorySync: RecordType<Territory> = {
  name: 'territory',
  entity: TerritoryEntity,
  schema: territorySchema,
  scopes: [territoryScope('id')],
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    serverFields: ({ stored }) => ({ ancestorIds: stored?.ancestorIds ?? [] }),
    // A supervisor keeps what lies inside their own territories, and so cannot widen their view.
    async authorize({ id, parentId }, op) {
      if (op.caller.role === 'admin') return;
      const within = op.stored && op.stored.parentId === parentId ? id : parentId;
      if (!within || !(await holdsTerritory(op, within)))
        throw forbidden('It must be part of one of your territories.');
    },
    async apply(territory, op) {
      if (op.kind === 'delete') {
        const manager = await op.database();
        if (await manager.existsBy(UserEntity, { territoryIds: ArrayContains([territory.id]) })) {
          throw new Refusal('in_use', 'Users are still assigned to this territory.', 409);
        }
      } else if (op.stored?.parentId !== territory.parentId) {
        if (op.stored) checkTerritoryParent(await op.all(TerritoryEntity), territory);
        await traceAncestors(territory, op);
      }
    },
  },
};
