import { territorySchema, type ImportField, type Territory } from '@shelfround/domain';
import { upsertRows } from '../../database/bulk.ts';
import { TerritoryEntity } from '../../territories/territory.entity.ts';
import type { Kind } from './kind.ts';
import { identifyTerritories } from './territory-tree.ts';

export const territories: Kind<Territory, ImportField<'territories'>> = {
  entity: TerritoryEntity,
  schema: territorySchema,
  key: 'code',
  identifiedBy: ['code', 'name'],
  fields: {
    code: { type: 'code', headings: [/^(territory|area|route|zone)(code|number|num|no|nr|#|id)$/] },
    name: { type: 'text', headings: [/^(sales)?territory(name)?$/, /^(area|route|zone)(name)?$/] },
    parentId: {
      type: 'code',
      headings: [/^parent(territory)?(code|id)$/, /^(parent(territory)?(name)?|partof)$/],
      keepsWhenEmpty: true,
    },
  },
  identify: identifyTerritories,
  async save(manager, changes) {
    await upsertRows(
      manager,
      TerritoryEntity,
      changes.map(({ record }) => record),
    );
    await manager.query(
      `WITH RECURSIVE tree AS (
         SELECT id, '[]'::jsonb AS above FROM territory WHERE "parentId" IS NULL
         UNION ALL SELECT child.id, to_jsonb(tree.id) || above FROM territory child JOIN tree ON child."parentId" = tree.id)
       UPDATE territory r SET "ancestorIds" = above FROM tree WHERE r.id = tree.id AND "ancestorIds" <> above`,
    );
  },
};
