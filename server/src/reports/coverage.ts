import {
  dayEndInZone,
  dayStartInZone,
  inPeriodSql,
  isInCampaign,
  Refusal,
  type CampaignCoverage,
} from '@shelfround/domain';
import { CampaignEntity } from '../campaigns/campaign.entity.ts';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { IN_TERRITORIES, LINEAGE, PAGE } from './fragments.ts';
import type { Report } from './report.ts';

/** A store is covered once any of the campaign's monitorings has an answer there, within its dates. */
export async function campaignCoverage(
  { database: { manager }, company: { timeZone }, rows }: Report,
  id: string,
): Promise<CampaignCoverage> {
  const campaign = await manager.findOneBy(CampaignEntity, { id });
  if (!campaign) throw new Refusal('not_found', 'This campaign is not on the server.', 404);
  const monitorings = (await manager.find(MonitoringEntity)).filter((one) =>
    isInCampaign(one, campaign),
  );
  const [coverage] = await rows<CampaignCoverage>(
    `WITH store AS MATERIALIZED (
       SELECT c.id, c.name, c."territoryId", (
         SELECT true FROM answer a
         WHERE a."customerId" = c.id AND a."monitoringId" = ANY(:monitoringIds)
           AND ${inPeriodSql('a."createdAt"')} AND (a.value <> '' OR a."photoIds" <> '{}') LIMIT 1) AS covered
       FROM customer c WHERE NOT c.deleted AND ${IN_TERRITORIES}
         AND c."territoryId" IN (SELECT id FROM ${LINEAGE} WHERE "topId" = ANY(:runsIn)))
     SELECT
       ARRAY(SELECT json_build_object('id', id, 'name', name, 'stores', stores, 'covered', covered)
         FROM (SELECT "territoryId" AS id, count(*) AS stores, count(covered) AS covered FROM store GROUP BY 1) counted
         JOIN territory USING (id) ORDER BY covered::float / stores, name) AS territories,
       ARRAY(SELECT json_build_object('id', id, 'name', name)
         FROM (SELECT id, name FROM store WHERE covered IS NULL ORDER BY name, id ${PAGE}) shown
         ORDER BY name, id) AS waiting`,
    {
      monitoringIds: monitorings.map((one) => one.id),
      runsIn: campaign.territoryIds,
      start: dayStartInZone(campaign.start, timeZone),
      end: dayEndInZone(campaign.end, timeZone),
    },
  );
  return coverage as CampaignCoverage;
}
