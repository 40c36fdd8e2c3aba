import { checkOneTemplate, type VisitTemplate } from '@shelfround/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import {
  createRecord,
  deleteRecord,
  findRecord,
  getRecord,
  updateRecord,
} from '../core/outbox/records';
import { isIn, matches, type ListRequest } from '../core/queries';
import type { Store } from '../core/store';
import { visitTemplates, visitTemplateType } from '../tables/steps';
import { territories } from '../tables/territories';

type TemplateValues = Omit<VisitTemplate, 'id' | 'updatedAt'>;

export function listTemplates(
  { db }: Store,
  { search, limit }: ListRequest,
): Promise<(VisitTemplate & { territoryName: string })[]> {
  return db
    .select({ ...getTableColumns(visitTemplates), territoryName: territories.name })
    .from(visitTemplates)
    .innerJoin(territories, eq(territories.id, visitTemplates.territoryId))
    .where(matches(visitTemplates.search, search))
    .orderBy(visitTemplates.search)
    .limit(limit);
}

export function findTemplate(store: Store, id: string): Promise<VisitTemplate | undefined> {
  return findRecord(store, visitTemplateType, id);
}

/** The template of the first of these territories that has one. */
export async function findNearestTemplate(
  { db }: Store,
  territoryIds: string[],
): Promise<VisitTemplate | undefined> {
  const found = await db
    .select()
    .from(visitTemplates)
    .where(isIn(visitTemplates.territoryId, territoryIds));
  return territoryIds.flatMap((id) => found.filter(({ territoryId }) => territoryId === id))[0];
}

export async function createTemplate(store: Store, values: TemplateValues): Promise<VisitTemplate> {
  const template = { ...values, id: store.newId() };
  checkOneTemplate(await store.db.select().from(visitTemplates), template);
  return createRecord(store, visitTemplateType, template, { label: values.name });
}

export async function updateTemplate(
  store: Store,
  id: string,
  changes: Partial<TemplateValues>,
): Promise<VisitTemplate> {
  const template = { ...(await getRecord(store, visitTemplateType, id)), ...changes };
  checkOneTemplate(await store.db.select().from(visitTemplates), template);
  return updateRecord(store, visitTemplateType, id, changes, { label: template.name });
}

export function deleteTemplate(store: Store, { id, name }: VisitTemplate): Promise<void> {
  return deleteRecord(store, visitTemplateType, id, { label: name });
}
