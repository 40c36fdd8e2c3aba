import { readCompany, type Company } from '@shelfround/domain';
import type { OpContext } from '../sync/record-type.ts';
import { SettingEntity } from './setting.entity.ts';

const companies = new WeakMap<SettingEntity[], Company>();

/** The company's settings as an op sees them, worked out once for its whole batch. */
export async function companyOf(op: OpContext): Promise<Company> {
  const rows = await op.all(SettingEntity);
  const company = companies.get(rows) ?? readCompany(rows);
  companies.set(rows, company);
  return company;
}
