import { readCompany, type Company } from '@shelfround/domain';
import type { Store } from '../core/store';
import { settings } from '../tables/settings';

export async function getCompany({ db }: Store): Promise<Company> {
  return readCompany(await db.select().from(settings));
}
