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
    const records = changes.map(({ record }) => record);
    await upsertRows(manager, TerritoryEntity, records);
    // Only these and the territories inside them can have other ancestors now.
    await manager.query(
      `WITH RECURSIVE moved AS (
         SELECT id, "parentId" FROM territory WHERE id = ANY($1)
         UNION SELECT child.id, child."parentId" FROM territory child JOIN moved ON child."parentId" = moved.id
       ), tree AS (
         SELECT top.id, coalesce(to_jsonb(parent.id) || parent."ancestorIds", '[]') AS above
         FROM moved top LEFT JOIN territory parent ON parent.id = top."parentId"
         WHERE NOT EXISTS (SELECT FROM moved WHERE id = top."parentId")
         UNION ALL SELECT child.id, to_jsonb(tree.id) || above FROM moved child JOIN tree ON child."parentId" = tree.id)
       UPDATE territory r SET "ancestorIds" = above FROM tree WHERE r.id = tree.id AND "ancestorIds" <> above`,
      [records.map(({ id }) => id)],
    );
  },
};
