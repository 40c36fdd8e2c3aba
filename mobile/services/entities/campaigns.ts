import {
  checkCampaignDays,
  isInCampaign,
  type Campaign,
  type Monitoring,
} from '@shelfround/domain';
import { desc, eq, getTableColumns } from 'drizzle-orm';
import { deleteRecord, saveRecord, updateRecord } from '../core/outbox/records';
import { unsentState, type UnsentState } from '../core/outbox/status';
import { matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { campaigns, campaignType } from '../tables/campaigns';
import { monitoringType } from '../tables/monitorings';
import { listMonitorings } from './monitorings';
import { listBranches } from './territories';

export type CampaignDetail = Campaign & {
  unsent: UnsentState;
  monitorings: Monitoring[];
  /** Of those that this user covers. */
  territoryNames: string[];
};

export function listCampaigns({ db }: Store, { search, limit }: ListRequest): Promise<Campaign[]> {
  return db
    .select()
    .from(campaigns)
    .where(matches(campaigns.search, search))
    .orderBy(desc(campaigns.end), campaigns.search)
    .limit(limit);
}

async function monitoringsOf(store: Store, campaign: Campaign): Promise<Monitoring[]> {
  const all = await listMonitorings(store, { search: '', limit: -1 });
  return all.filter((monitoring) => isInCampaign(monitoring, campaign));
}

export async function findCampaign(store: Store, id: string): Promise<CampaignDetail | undefined> {
  const campaign = await store.db
    .select({ ...getTableColumns(campaigns), unsent: unsentState(campaigns.id) })
    .from(campaigns)
    .where(eq(campaigns.id, id))
    .get();
  if (!campaign) return undefined;
  const territories = (await listBranches(store)).filter((one) =>
    campaign.territoryIds.includes(one.id),
  );
  return {
    ...campaign,
    monitorings: await monitoringsOf(store, campaign),
    territoryNames: territories.map(({ name }) => name),
  };
}

/** A monitoring that names the campaign itself is let go when it is taken off the list. */
export function saveCampaign(
  store: Store,
  id: string | undefined,
  values: Omit<Campaign, 'id' | 'updatedAt'>,
): Promise<void> {
  return store.transaction(async (tx) => {
    checkCampaignDays(values);
    const campaign = await saveRecord(tx, campaignType, { ...values, id }, { label: values.name });
    for (const monitoring of await monitoringsOf(tx, campaign)) {
      if (!values.monitoringIds.includes(monitoring.id))
        await updateRecord(
          tx,
          monitoringType,
          monitoring.id,
          { campaignId: null },
          { label: monitoring.name },
        );
    }
  });
}

export function deleteCampaign(store: Store, { id, name }: Campaign): Promise<void> {
  return deleteRecord(store, campaignType, id, { label: name });
}
