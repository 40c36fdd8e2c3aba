import { readCompany, settingSchema, type Company, type CompanySettings } from '@shelfround/domain';
import { t } from '@/locales';
import { createRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { settings, settingType } from '../tables/settings';

export async function getCompany({ db }: Store): Promise<Company> {
  return readCompany(await db.select().from(settings));
}

export function saveSettings(store: Store, changes: Partial<CompanySettings>): Promise<void> {
  return store.transaction(async (tx) => {
    for (const key of settingSchema.shape.key.options.filter((one) => one in changes)) {
      const setting = { key, value: String(changes[key]) };
      await createRecord(tx, settingType, setting, { label: t('company.title') });
    }
  });
}
