import type { EntityManager } from 'typeorm';
import type { Kind, Values } from '../kinds/kind.ts';
import { Directory } from '../kinds/references.ts';

/** Loads a way to replace the codes and names of other records with their ids, in place. */
export async function referenceResolver(
  manager: EntityManager,
  kind: Kind,
): Promise<(values: Values) => void> {
  const directories = new Map<string, Directory>();
  for (const [field, { refersTo }] of Object.entries(kind.fields)) {
    if (refersTo) directories.set(field, await Directory.load(manager, refersTo));
  }
  return (values) => {
    for (const [field, directory] of directories) {
      if (values[field]) values[field] = directory.idOf(String(values[field]), field);
    }
  };
}
