import { awaitsOffice, id as idSchema, type Fields } from '@shelfround/domain';
import { coversTerritory } from '../../auth/caller.ts';
import { loadRows } from '../../database/bulk.ts';
import { RefusedOpEntity } from '../../sync/push/refused-op.entity.ts';
import { UserEntity } from '../../users/user.entity.ts';
import type { Desk } from '../source.ts';
import { REFUSED_DOCUMENTS } from './refused-documents.ts';

export type OpenRefusal = Omit<RefusedOpEntity, 'payload'> & {
  payload: Fields;
  recordId: string | null;
  customerId: string | null;
};

type Home = { id: string; customerId: string; territoryId: string };

/** The fields that can lead to an op's customer, the surest first. */
const LINKS = ['id', 'invoiceId', 'paymentId', 'orderId', 'customerId', 'visitId', 'ownerId'];

function linksOf(payload: Fields): string[] {
  return LINKS.flatMap((field) =>
    payload[field] ? (idSchema.safeParse(payload[field]).data ?? []) : [],
  );
}

/** The customer of each id that names a customer, or a stored record of one. */
async function findHomes({ manager, types }: Desk, ids: string[]): Promise<Map<string, Home>> {
  const children = types.all
    .filter(({ schema }) => 'customerId' in schema.shape)
    .map(({ table }) => `UNION ALL SELECT id, "customerId" FROM "${table}" WHERE id = ANY($1)`);
  const homes = await manager.query<Home[]>(
    `SELECT named.*, c."territoryId"
     FROM (SELECT id, id AS "customerId" FROM customer WHERE id = ANY($1) ${children.join(' ')}) named
     JOIN customer c ON c.id = named."customerId"`,
    [[...new Set(ids)]],
  );
  return new Map(homes.map((home) => [home.id, home]));
}

/** The refused ops for the caller's customers, and their team's that are for no customer. */
export async function listOpenRefusals(desk: Desk): Promise<OpenRefusal[]> {
  const { manager, caller } = desk;
  const rows = await manager.find(RefusedOpEntity, {
    where: { status: 'open' },
    order: { position: 'ASC' },
  });
  const ops = rows
    .map((row) => {
      const payload = JSON.parse(row.payload) as Fields;
      return {
        ...row,
        payload,
        links: linksOf(payload),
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
    const home = op.links.map((id) => homes.get(id)).find(Boolean);
    const territoryIds = home ? [home.territoryId] : territoriesOf.get(op.userId);
    const isTheirs =
      caller.role === 'admin' || territoryIds?.some((id) => coversTerritory(caller, id));
    // The same document has since been taken under another op id.
    const isTaken = op.op === 'create' && isDocument && home?.id === op.recordId;
    return isTheirs && !isTaken ? [{ ...op, customerId: home?.customerId ?? null }] : [];
  });
}
