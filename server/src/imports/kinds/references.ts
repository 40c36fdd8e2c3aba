import { groupBy, searchWords } from '@shelfround/domain';
import { CustomerEntity } from '../../customers/customer.entity.ts';
import { TerritoryEntity } from '../../territories/territory.entity.ts';
import { quote, RowFault } from '../faults.ts';
import type { Reference } from './kind.ts';

type Named = { id: string; code: string | null; name: string };

const select = { id: true, code: true, name: true };

function simplify(text: string | null): string {
  return searchWords(text ?? '').join(' ');
}

/** By id, then code, then name. */
function finder(
  all: Named[],
  field: string,
  [one, many]: [string, string],
): (text: string) => string {
  const byExactCode = groupBy(all, ({ code }) => code);
  const indexes = (['id', 'code', 'name'] as const).map((key) =>
    groupBy(all, (record) => simplify(record[key])),
  );
  return (text) => {
    const wanted = simplify(text);
    const [found, another] =
      byExactCode.get(text) ?? indexes.find((index) => index.has(wanted))?.get(wanted) ?? [];
    if (!found) throw new RowFault(field, `There is no ${one} ${quote(text)}.`);
    if (another)
      throw new RowFault(field, `Several ${many} are called ${quote(text)}. Use its code.`);
    return found.id;
  };
}

export const territoryReference: Reference = async (manager, field) =>
  finder(await manager.find(TerritoryEntity, { select }), field, ['territory', 'territories']);

export const customerReference: Reference = async (manager, field) =>
  finder(await manager.find(CustomerEntity, { select, where: { deleted: false } }), field, [
    'customer',
    'customers',
  ]);
