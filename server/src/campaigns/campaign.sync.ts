import {
  campaignSchema,
  checkCampaignDays,
  forbidden,
  OFFICE,
  SELLERS,
  type Campaign,
} from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { holdsTerritory } from '../territories/territory.sync.ts';
import { CampaignEntity } from './campaign.entity.ts';

export const campaignSync: RecordType<Campaign> = {
  name: 'campaign',
  entity: CampaignEntity,
  schema: campaignSchema,
  scopes: [COMPANY],
  pulledBy: SELLERS,
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    async authorize({ territoryIds }, op) {
      for (const id of territoryIds) {
        if (!(await holdsTerritory(op, id)))
          throw forbidden('This campaign runs outside your territories.');
      }
    },
    apply: checkCampaignDays,
  },
};
