import { readCompany, settingSchema, type Setting } from '@shelfround/domain';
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
    apply: (setting) => readCompany([setting]),
  },
};
