import type { EntityManager } from 'typeorm';
import type { Entry, Kind, Values } from '../kinds/kind.ts';
import { Directory } from '../kinds/references.ts';
import { inTurns } from '../sift.ts';

/** Loads a way to replace the codes and names of other records with their ids, in place. */
export async function referenceResolver(
  manager: EntityManager,
  kind: Kind,
  entries: Iterable<Entry>,
  defaults: Values,
): Promise<(values: Values) => void> {
  const references = Object.entries(kind.fields).flatMap(([field, { refersTo }]) =>
    refersTo ? { field, refersTo, named: new Set([defaults[field]]) } : [],
  );
  if (references.length > 0)
    await inTurns(entries, ({ values }) =>
      references.forEach(({ field, named }) => named.add(values[field])),
    );
  const directories = new Map<string, Directory>();
  for (const { field, refersTo, named } of references) {
    const texts = [...named].filter(Boolean).map(String);
    directories.set(field, await Directory.loadFor(manager, refersTo, texts));
  }
  return (values) => {
    for (const [field, directory] of directories) {
      if (values[field]) values[field] = directory.idOf(String(values[field]), field);
    }
  };
}
