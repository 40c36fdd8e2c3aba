import { groupBy, territorySchema, withDescendants, type Territory } from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { quote, RowFault, type RefusedRow } from '../faults.ts';
import type { RowList } from '../row-list.ts';
import { sift } from '../sift.ts';
import { identifyBy, idMaker, needed } from '../upsert/identify.ts';
import { checked } from '../upsert/merge.ts';
import type { Identified, Rows, Values } from './kind.ts';
import { Directory, simplify, TERRITORY } from './references.ts';

type Branch = Pick<Territory, 'id' | 'code' | 'name' | 'parentId'>;
type Placed = Identified & { branch: Branch };

const naming = territorySchema.pick({ code: true, name: true });

function byId(branches: Branch[]): Map<string, Branch> {
  return new Map(branches.map((branch) => [branch.id, branch]));
}

function overlay(stored: Branch[], rows: Placed[]): Branch[] {
  return [...byId([...stored, ...rows.map(({ branch }) => branch)]).values()];
}

/** By code, or else by name. A new code goes to the territory of that name that has none yet. */
function matcher(stored: Branch[]): (values: Values) => string {
  const byCode = groupBy(stored, ({ code }) => code?.toLowerCase());
  const byName = groupBy(stored, ({ name }) => simplify(name));
  const newId = idMaker();
  return (values) => {
    const code = String(values.code ?? '').toLowerCase();
    const [coded] = byCode.get(code) ?? [];
    if (coded) return coded.id;
    const name = needed(values, 'name');
    const [named, another] = (byName.get(simplify(name)) ?? []).filter((one) => !code || !one.code);
    if (another)
      throw new RowFault(
        'name',
        `Several territories are called ${quote(name)}. Give each a code in the app, and use it here.`,
      );
    return named?.id ?? newId(code ? `code ${code}` : `name ${simplify(name)}`);
  };
}

/** Puts each row after its parent's, so that the tree is whole wherever the import stops. */
function topDown(
  stored: Branch[],
  rows: Placed[],
  refused: RefusedRow[],
): Promise<RowList<Placed>> {
  const wanted = overlay(stored, rows);
  const rootIds = wanted.filter(({ parentId }) => !parentId).map(({ id }) => id);
  const ranks = new Map(withDescendants(wanted, rootIds).map((id, rank) => [id, rank]));
  const rankOf = ({ branch }: Placed): number => ranks.get(branch.id) ?? ranks.size;

  const tree = byId(stored);
  return sift(
    rows.toSorted((a, b) => rankOf(a) - rankOf(b)),
    refused,
    (row) => {
      const { id, parentId } = row.branch;
      if (parentId && parentId !== tree.get(id)?.parentId) {
        const isLoop = tree.has(id)
          ? withDescendants([...tree.values()], [id]).includes(parentId)
          : !ranks.has(id);
        if (isLoop)
          throw new RowFault(
            'parentId',
            'A territory cannot be part of itself or of one inside it.',
          );
        if (!tree.has(parentId))
          throw new RowFault('parentId', 'The row of the territory above this one was skipped.');
      }
      tree.set(id, row.branch);
      return row;
    },
  );
}

/** A row's parent may be stored, or anywhere in the same file. */
export async function identifyTerritories(
  manager: EntityManager,
  rows: Rows,
): Promise<RowList<Identified>> {
  const { refused, defaults } = rows;
  const stored = await manager.query<Branch[]>('SELECT id, code, name, "parentId" FROM territory');
  const before = byId(stored);
  const named = await sift(await identifyBy(rows, matcher(stored)), refused, (row): Placed => {
    const { id, values } = row;
    const { code, name, parentId = null } = before.get(id) ?? {};
    const names = checked(naming, { name, ...values, code: code ?? values.code }, values);
    return { ...row, branch: { id, parentId, ...names } };
  });

  const directory = new Directory(TERRITORY, overlay(stored, [...named]));
  const placed = await sift(named, refused, (row) => {
    const parent = row.values.parentId ?? (before.has(row.branch.id) ? null : defaults.parentId);
    if (!parent) return row;
    const parentId = directory.idOf(String(parent), 'parentId');
    return { ...row, values: { ...row.values, parentId }, branch: { ...row.branch, parentId } };
  });
  return topDown(stored, [...placed], refused);
}
