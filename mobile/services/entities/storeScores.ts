import {
  isVisitClosed,
  scoreStore,
  type StoreFindings,
  type StoreFix,
  type StoreScore,
  type Visit,
} from '@shelfround/domain';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import { stateValue, type StateValue } from '../core/localState';
import { getRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import { monitorings } from '../tables/monitorings';
import { planogramChecks } from '../tables/planograms';
import { visits, visitType } from '../tables/visits';
import { listVisitAnswers } from './answers';
import { listAssetAudits } from './assetAudits';
import { listStoreProducts } from './assortments';
import { listLocationAudits } from './locationAudits';
import { findPlanogram } from './planograms';
import { findProduct } from './products';
import { assetName, findAsset } from './tradeAssets';

export type VisitScore = Pick<StoreScore, 'score' | 'parts'> & {
  fixes: (StoreFix & { name: string })[];
  /** Since the store's last visit that has a score. Null if there is none. */
  change: number | null;
};

/** Null while the visit has found nothing. */
export async function getFindings(store: Store, visitId: string): Promise<StoreFindings | null> {
  const { db } = store;
  const work = {
    answers: await listVisitAnswers(store, visitId),
    checks: await db.select().from(planogramChecks).where(eq(planogramChecks.visitId, visitId)),
    locations: await listLocationAudits(store, visitId),
    assets: await listAssetAudits(store, visitId),
  };
  if (Object.values(work).every(({ length }) => length === 0)) return null;

  const { customerId } = await getRecord(store, visitType, visitId);
  const asked = await db.select({ questions: monitorings.questions }).from(monitorings);
  return {
    ...work,
    products: await listStoreProducts(store, customerId),
    questions: asked.flatMap(({ questions }) => questions),
  };
}

async function scoreVisit(store: Store, visitId: string): Promise<StoreScore | null> {
  const findings = await getFindings(store, visitId);
  return findings && scoreStore(findings);
}

type KeptScore = (StoreScore & { visitId: string }) | null;

function lastCheckOut(customerId: string): StateValue<KeptScore> {
  return stateValue<KeptScore>(`score ${customerId}`, null);
}

/** Scores a visit that is ending, and keeps its parts and fixes until the store's next check-out. */
export async function settleScore(tx: Store, { id, customerId }: Visit): Promise<number | null> {
  const scored = await scoreVisit(tx, id);
  if (scored) await lastCheckOut(customerId).set(tx.db, { ...scored, visitId: id });
  return scored?.score ?? null;
}

async function scoreInDetail(store: Store, visit: Visit): Promise<StoreScore | null> {
  if (!isVisitClosed(visit)) return scoreVisit(store, visit.id);
  const kept = await lastCheckOut(visit.customerId).get(store.db);
  return kept?.visitId === visit.id ? kept : null;
}

async function nameOf(store: Store, { part, subject }: StoreFix): Promise<string | undefined> {
  if (part === 'share') return subject;
  if (part === 'planogram') return (await findPlanogram(store, subject))?.name;
  if (part !== 'assets') return (await findProduct(store, subject))?.name;
  const asset = await findAsset(store, subject);
  return asset && assetName(asset);
}

async function scoreBefore(
  { db }: Store,
  { customerId, checkInAt }: Visit,
): Promise<number | null> {
  const [last] = await db
    .select({ score: visits.storeScore })
    .from(visits)
    .where(
      and(
        eq(visits.customerId, customerId),
        isNotNull(visits.storeScore),
        lt(visits.checkInAt, checkInAt ?? ''),
      ),
    )
    .orderBy(desc(visits.checkInAt))
    .limit(1);
  return last?.score ?? null;
}

/** A completed visit shows the score that it kept: its answers leave the phone as newer ones come. */
export async function getVisitScore(store: Store, visitId: string): Promise<VisitScore | null> {
  const visit = await getRecord(store, visitType, visitId);
  const detail = await scoreInDetail(store, visit);
  const score = visit.storeScore ?? detail?.score ?? null;
  if (score === null) return null;

  const before = await scoreBefore(store, visit);
  const named = detail?.fixes.map(async (fix) => ({
    ...fix,
    name: (await nameOf(store, fix)) ?? '',
  }));
  return {
    score,
    parts: detail?.parts ?? [],
    fixes: await Promise.all(named ?? []),
    change: before === null ? null : score - before,
  };
}
