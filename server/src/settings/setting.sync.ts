import { readCompany, settingSchema, type Setting } from '@shelfround/domain';
import { addToHistory } from '../history/add-to-history.ts';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { SettingEntity } from './setting.entity.ts';

export const settingSync: RecordType<Setting> = {
  name: 'setting',
  entity: SettingEntity,
  schema: settingSchema,
  scopes: [COMPANY],
  writes: {
    roles: { create: ['admin'], update: ['admin'], delete: ['admin'] },
    async apply(setting, op) {
      const value = String(readCompany(op.kind === 'delete' ? [] : [setting])[setting.key]);
      if (value !== op.stored?.value)
        await addToHistory(await op.database(), op.caller, 'settingChanged', setting.key, {
          value,
        });
    },
  },
};
