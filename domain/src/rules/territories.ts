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

/** The territories above one, nearest first. Where `all` ends, the topmost one's own list goes on. */
export function ancestorsOf(
  all: readonly (Branch & Pick<Territory, 'ancestorIds'>)[],
  territory: Pick<Territory, 'parentId' | 'ancestorIds'>,
): string[] {
  const found = new Set<string>();
  let top = territory;
  while (top.parentId && !found.has(top.parentId)) {
    const { parentId } = top;
    found.add(parentId);
    const parent = all.find(({ id }) => id === parentId);
    if (!parent) return [...new Set([...found, ...top.ancestorIds])];
    top = parent;
  }
  return [...found];
}

export function checkTerritoryParent(all: readonly Branch[], { id, parentId }: Branch): void {
  if (parentId && withDescendants(all, [id]).includes(parentId)) {
    throw new Refusal(
      'territory_loop',
      'A territory cannot be part of itself or of one inside it.',
    );
  }
}
