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
       ), climb AS (
         SELECT id, "parentId" AS next, '[]'::jsonb AS above FROM moved
         UNION ALL SELECT climb.id, parent."parentId", above || to_jsonb(next)
         FROM climb JOIN territory parent ON parent.id = next AND NOT above ? next::text)
       UPDATE territory r SET "ancestorIds" = above FROM climb
       WHERE r.id = climb.id AND next IS NULL AND "ancestorIds" <> above`,
      [records.map(({ id }) => id)],
    );
  },
};
