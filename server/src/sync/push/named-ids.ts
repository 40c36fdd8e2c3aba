import * as z from 'zod';

/** The ids that a batch names, by field. Those of one field are likely to be wanted together. */
export class NamedIds {
  private readonly byField = new Map<string, Set<string>>();

  note(record: object, depth = 0): void {
    for (const field in record) {
      const value = (record as Record<string, unknown>)[field];
      if (typeof value === 'object') {
        if (value && depth < 2) this.note(value, depth + 1);
      } else if (typeof value === 'string' && field.endsWith('Id')) {
        const ids = this.of(field);
        if (!ids.has(value) && z.regexes.guid.test(value)) ids.add(value.toLowerCase());
      }
    }
  }

  of(field: string): Set<string> {
    if (!this.byField.has(field)) this.byField.set(field, new Set());
    return this.byField.get(field) as Set<string>;
  }

  /** The id, and the others of its field. */
  alike(id: string): string[] {
    return [...([...this.byField.values()].find((ids) => ids.has(id)) ?? [id])];
  }
}
