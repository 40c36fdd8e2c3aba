import {
  checkOneTemplate,
  forbidden,
  OFFICE,
  visitTemplateSchema,
  type VisitTemplate,
} from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { holdsTerritory } from '../territories/territory.sync.ts';
import { VisitTemplateEntity } from './visit-template.entity.ts';

export const visitTemplateSync: RecordType<VisitTemplate> = {
  name: 'visitTemplate',
  entity: VisitTemplateEntity,
  schema: visitTemplateSchema,
  // A rep also needs the template of a territory above their own.
  scopes: [COMPANY],
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    async authorize({ territoryId }, op) {
      if (!(await holdsTerritory(op, territoryId)))
        throw forbidden('It must be for one of your territories.');
    },
    apply: async (template, op) => checkOneTemplate(await op.all(VisitTemplateEntity), template),
  },
};
