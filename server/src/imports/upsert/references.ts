import type { EntityManager } from 'typeorm';
import type { Kind, Values } from '../kinds/kind.ts';

/** Loads a way to replace the codes and names of other records with their ids. */
export async function referenceResolver(
  manager: EntityManager,
  kind: Kind,
): Promise<(values: Values) => Values> {
  const finders = new Map<string, (text: string) => string>();
  for (const [field, { refersTo }] of Object.entries(kind.fields)) {
    if (refersTo) finders.set(field, await refersTo(manager, field));
  }
  return (given) => {
    let values = given;
    for (const [field, find] of finders) {
      if (values[field]) values = { ...values, [field]: find(String(values[field])) };
    }
    return values;
  };
}
