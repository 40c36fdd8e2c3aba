import { awaitsOffice, groupBy, id as idSchema, type Fields } from '@shelfround/domain';
import { coversTerritory } from '../../auth/caller.ts';
import { loadRows } from '../../database/bulk.ts';
import { MAY_AWAIT_OFFICE, RefusedOpEntity } from '../../sync/push/refused-op.entity.ts';
import { UserEntity } from '../../users/user.entity.ts';
import type { Desk } from '../source.ts';
import { REFUSED_DOCUMENTS } from './refused-documents.ts';

export type OpenRefusal = Omit<RefusedOpEntity, 'payload'> & {
  payload: Fields;
  recordId: string | null;
  customerId: string | null;
};

type Home = { id: string; customerId: string; territoryId: string };

type Link = { entity: unknown; id: string };

/** The records that can lead to an op's customer, the surest first. */
function linksOf(ownEntity: string, payload: Fields): Link[] {
  return [
    [ownEntity, payload.id],
    ...['invoice', 'payment', 'order', 'customer', 'visit'].map((name) => [
      name,
      payload[`${name}Id`],
    ]),
    [payload.ownerType, payload.ownerId],
  ].flatMap(([entity, sent]) => {
    const id = sent ? idSchema.safeParse(sent).data : undefined;
    return id ? { entity, id } : [];
  });
}

/** The customer of each link that names a customer, or a stored record of one. */
async function findHomes({ manager, types }: Desk, links: Link[]): Promise<Map<string, Home>> {
  const byEntity = groupBy(links, ({ entity }) => entity);
  const idsOf = (name: string): string[] => [...new Set(byEntity.get(name)?.map(({ id }) => id))];
  const children = types.all.filter(
    ({ name, schema }) => byEntity.has(name) && 'customerId' in schema.shape,
  );
  const selects = children.map(
    ({ table }, at) =>
      `UNION ALL SELECT id, "customerId" FROM "${table}" WHERE id = ANY($${at + 2})`,
  );
  const homes = await manager.query<Home[]>(
    `SELECT named.*, (SELECT "territoryId" FROM customer WHERE id = named."customerId")
     FROM (SELECT id, id AS "customerId" FROM customer WHERE id = ANY($1) ${selects.join(' ')}) named
     WHERE "customerId" IS NOT NULL`,
    ['customer', ...children.map(({ name }) => name)].map(idsOf),
  );
  return new Map(homes.map((home) => [home.id, home]));
}

/**
 * The refused ops for the caller's customers, and their team's that are for no customer. Given an
 * op's id, only its author's.
 */
export async function listOpenRefusals(desk: Desk, opId?: string): Promise<OpenRefusal[]> {
  const { manager, caller } = desk;
  const query = manager
    .createQueryBuilder(RefusedOpEntity, 'r')
    .where(MAY_AWAIT_OFFICE)
    .orderBy('r.position');
  if (opId)
    query.andWhere('r."userId" = (SELECT "userId" FROM refused_op WHERE id = :opId)', { opId });
  const rows = await query.getMany();
  const ops = rows
    .map((row) => {
      const payload = JSON.parse(row.payload) as Fields;
      return {
        ...row,
        payload,
        links: linksOf(row.entity, payload),
        recordId: idSchema.safeParse(payload.id).data ?? null,
      };
    })
    .filter((op) => !op.withdrawn || awaitsOffice(op));
  const homes = await findHomes(
    desk,
    ops.flatMap(({ links }) => links),
  );
  const authors = await loadRows(manager, UserEntity, [
    ...new Set(ops.map(({ userId }) => userId)),
  ]);
  const territoriesOf = new Map(authors.map(({ id, territoryIds }) => [id, territoryIds]));
  const awaited = new Set(ops.flatMap(({ op, recordId }) => (op === 'create' && recordId) || []));

  return ops.flatMap((op) => {
    const isDocument = REFUSED_DOCUMENTS.has(op.entity);
    // What only waits for another refused op shares that op's fate.
    if ((!isDocument || op.waitsFor === op.recordId) && awaited.has(op.waitsFor ?? '')) return [];
    const home = op.links.map(({ id }) => homes.get(id)).find(Boolean);
    const territoryIds = home ? [home.territoryId] : territoriesOf.get(op.userId);
    const isTheirs =
      caller.role === 'admin' || territoryIds?.some((id) => coversTerritory(caller, id));
    // The same document has since been taken under another op id.
    const isTaken = op.op === 'create' && isDocument && home?.id === op.recordId;
    return isTheirs && !isTaken ? [{ ...op, customerId: home?.customerId ?? null }] : [];
  });
}
