import { groupBy, searchWords } from '@shelfround/domain';
import { TerritoryEntity } from '../../territories/territory.entity.ts';
import { quote, RowFault } from '../faults.ts';
import type { Reference } from './kind.ts';

function simplify(text: string | null): string {
  return searchWords(text ?? '').join(' ');
}

/** By id, then code, then name. */
export const territoryReference: Reference = async (manager, field) => {
  const all = await manager.find(TerritoryEntity, { select: { id: true, code: true, name: true } });
  const byExactCode = groupBy(all, ({ code }) => code);
  const indexes = (['id', 'code', 'name'] as const).map((key) =>
    groupBy(all, (territory) => simplify(territory[key])),
  );
  return (text) => {
    const wanted = simplify(text);
    const [found, another] =
      byExactCode.get(text) ?? indexes.find((index) => index.has(wanted))?.get(wanted) ?? [];
    if (!found) throw new RowFault(field, `There is no territory ${quote(text)}.`);
    if (another)
      throw new RowFault(field, `Several territories are called ${quote(text)}. Use its code.`);
    return found.id;
  };
};
