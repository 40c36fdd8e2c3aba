import {
  assortmentItemId,
  assortmentItemSchema,
  assortmentSchema,
  type Assortment,
  type AssortmentItem,
  type ImportField,
} from '@shelfround/domain';
import * as z from 'zod';
import { AssortmentItemEntity } from '../../assortments/assortment-item.entity.ts';
import { AssortmentEntity } from '../../assortments/assortment.entity.ts';
import { upsertRows } from '../../database/bulk.ts';
import { sift } from '../sift.ts';
import { identifyBy, idMaker, needed } from '../upsert/identify.ts';
import { checked, withDefaults } from '../upsert/merge.ts';
import type { Kind } from './kind.ts';
import { ASSORTMENT, Directory, PRODUCT_FIELD, simplify } from './references.ts';

const naming = z.object({ assortmentId: assortmentSchema.shape.name });

/** A row is one product of an assortment. A name that is not yet known makes a new assortment. */
export const assortments: Kind<AssortmentItem, ImportField<'assortments'>> = {
  entity: AssortmentItemEntity,
  schema: assortmentItemSchema.extend({
    status: assortmentItemSchema.shape.status.default('recommended'),
  }),
  key: 'productId',
  identifiedBy: ['productId'],
  fields: {
    assortmentId: { type: 'text', headings: [/^(assortment|range|listing|list)(name)?$/] },
    productId: PRODUCT_FIELD,
    status: { type: 'choice', headings: [/^(listing|assortment)status$/], keepsWhenEmpty: true },
  },
  async identify(manager, rows) {
    const stored = await Directory.load(manager, ASSORTMENT);
    const newId = idMaker();
    const entries = await sift(rows.entries, rows.refused, ({ row, values }) => {
      const given = withDefaults(values, rows.defaults);
      const { assortmentId: name } = checked(naming, given, given);
      const assortment = stored.matches(name).length
        ? { assortmentId: stored.idOf(name, 'assortmentId') }
        : { assortmentId: newId(simplify(name)), newName: name };
      return { row, values: { ...values, ...assortment } };
    });
    return identifyBy({ ...rows, entries }, (values) =>
      assortmentItemId(needed(values, 'assortmentId'), needed(values, 'productId')),
    );
  },
  async save(manager, changes) {
    const added = new Map<string, Assortment>();
    for (const {
      record: { assortmentId: id, updatedAt },
      values,
    } of changes) {
      if (values.newName && !added.has(id))
        added.set(id, { id, updatedAt, name: String(values.newName), deleted: false });
    }
    await upsertRows(manager, AssortmentEntity, [...added.values()]);
    await upsertRows(
      manager,
      AssortmentItemEntity,
      changes.map(({ record }) => record),
    );
  },
};
