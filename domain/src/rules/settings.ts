import { companySettingsSchema, type CompanySettings, type Setting } from '../models/setting.ts';
import { currencyDigits } from './money.ts';
import { parseOrRefuse } from './refusal.ts';

/** The company's settings, with the number of decimals that its currency has. */
export type Company = CompanySettings & { digits: number };

export function readCompany(rows: readonly Pick<Setting, 'key' | 'value'>[]): Company {
  const stored = Object.fromEntries(rows.map(({ key, value }) => [key, value]));
  const settings = parseOrRefuse(companySettingsSchema, stored);
  return { ...settings, digits: currencyDigits(settings.currency) };
}
