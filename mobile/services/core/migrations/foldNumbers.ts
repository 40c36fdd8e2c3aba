import { foldText } from '@shelfround/domain';
import type { Db } from '../database';

/** SQLite keeps in memory every page that one statement changes. */
const ROWS_PER_UPDATE = 2000;

const NUMBERS = {
  order: 'number',
  invoice: 'number',
  return: 'number',
  payment: `format('%s %s', number, "chequeNumber")`,
};

/** Fills the `search` column of the documents that a phone holds. SQLite itself folds ASCII only. */
export async function foldNumbers({ raw }: Db): Promise<void> {
  for (const [table, text] of Object.entries(NUMBERS)) {
    const after = async (rowid: number): Promise<[number, string | null][]> =>
      (await raw(`select rowid, ${text} from "${table}" where rowid > ? order by 1 limit ?`, [
        rowid,
        ROWS_PER_UPDATE,
      ])) as [number, string | null][];
    for (let rows = await after(0); rows.length > 0; rows = await after(Number(rows.at(-1)?.[0])))
      await raw(
        `update "${table}" set search = value ->> 1 from json_each(?) where "${table}".rowid = value ->> 0`,
        [JSON.stringify(rows.map(([rowid, number]) => [rowid, foldText(number ?? '')]))],
      );
  }
}
