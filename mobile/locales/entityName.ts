import { t } from '.';
import { entities } from './en';

/** What users call a kind of record, by its name on the wire. */
export function entityName(entity: string): string {
  return t(
    `entities.${Object.keys(entities).includes(entity) ? (entity as keyof typeof entities) : 'other'}`,
  );
}
