import type { Territory } from '../models/territory.ts';
import { groupBy } from './collections.ts';
import { Refusal } from './refusal.ts';

type Branch = Pick<Territory, 'id' | 'parentId'>;

/** The given territories and all below them. */
export function withDescendants(all: readonly Branch[], rootIds: readonly string[]): string[] {
  const children = groupBy(all, (territory) => territory.parentId);
  const ids = new Set(rootIds);
  for (const id of ids) children.get(id)?.forEach((child) => ids.add(child.id));
  return [...ids];
}

export function checkTerritoryParent(all: readonly Branch[], { id, parentId }: Branch): void {
  if (parentId && withDescendants(all, [id]).includes(parentId)) {
    throw new Refusal(
      'territory_loop',
      'A territory cannot be part of itself or of one inside it.',
    );
  }
}
