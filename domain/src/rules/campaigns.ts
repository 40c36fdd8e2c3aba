import type { Campaign } from '../models/campaign.ts';
import type { Monitoring } from '../models/monitoring.ts';
import { Refusal } from './refusal.ts';

export function checkCampaignDays({ start, end }: Pick<Campaign, 'start' | 'end'>): void {
  if (end < start) throw new Refusal('campaign_days', 'A campaign cannot end before it starts.');
}

/** `lineage` is a customer's territory and those above it. */
export function isCampaignRunning(
  campaign: Campaign,
  day: string,
  lineage: readonly string[],
): boolean {
  const { start, end, territoryIds } = campaign;
  return start <= day && day <= end && territoryIds.some((id) => lineage.includes(id));
}

/** Either record may name the other. */
export function isInCampaign(
  monitoring: Pick<Monitoring, 'id' | 'campaignId'>,
  campaign: Campaign,
): boolean {
  return monitoring.campaignId === campaign.id || campaign.monitoringIds.includes(monitoring.id);
}
