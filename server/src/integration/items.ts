import { Refusal } from '@shelfround/domain';
import * as z from 'zod';
import { quote, type RefusedRow } from '../imports/faults.ts';
import { fieldOf, type Entry, type Kind, type Values } from '../imports/kinds/kind.ts';
import { readJsonValue } from '../imports/reading/cells.ts';
import type { RowList } from '../imports/row-list.ts';
import { sift } from '../imports/sift.ts';
import { CODES } from './codes.ts';

const MAX_ITEMS = 10_000;

export const upsertSchema = z.object({
  items: z.array(z.record(z.string(), z.union([z.string(), z.number()]).nullable())).max(MAX_ITEMS),
  dryRun: z.boolean().default(false),
});
export type UpsertRequest = z.infer<typeof upsertSchema>;

/** An import's `customerId` is `customerCode` here, as it is in the feeds. */
export function publicName(field: string): string {
  return CODES[field]?.name ?? field;
}

/** Items are numbered from 1. A field that we do not have refuses them all, as it may be misspelt. */
export function readItems(
  kind: Kind,
  items: UpsertRequest['items'],
  refused: RefusedRow[],
): Promise<RowList<Entry>> {
  const ours = Object.keys(kind.fields);
  const fields = new Map(
    ours.flatMap((field) => [
      [field, field],
      [publicName(field), field],
    ]),
  );
  const numbered = items.map((item, index) => ({ row: index + 1, item }));
  return sift(numbered, refused, ({ row, item }) => {
    const values: Values = {};
    for (const [name, value] of Object.entries(item)) {
      const field = fields.get(name);
      if (!field) {
        const known = ours.map(publicName).join(', ');
        throw new Refusal(
          'invalid',
          `Item ${row} has the unknown field ${quote(name)}. Use ${known}.`,
          400,
        );
      }
      values[field] = readJsonValue(value, field, fieldOf(kind, field));
    }
    return { row, values };
  });
}
