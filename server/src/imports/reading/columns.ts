import { foldText, IMPORT_LIMITS, Refusal, type ImportOptions } from '@shelfround/domain';
import { quote } from '../faults.ts';
import { fieldOf, type FieldRule, type Kind } from '../kinds/kind.ts';

type Column = {
  index: number;
  heading: string;
  rule: FieldRule;
  /** Another heading that fits the field just as well. */
  rival?: string;
};

/** The column of each field that the file has. */
export type Columns = Map<string, Column>;

/** "Unit_Price (EUR)" becomes "unitprice". */
function simplify(heading: string): string {
  return foldText(heading.slice(0, 200)).replace(/\([^()]*\)|[^\p{L}\p{N}#]/gu, '');
}

/** Takes the columns that the mapping names, and matches the other fields by their headings. */
export function matchColumns(
  kind: Kind,
  headings: string[],
  { mapping, defaults }: ImportOptions,
): Columns {
  const all = headings
    .slice(0, IMPORT_LIMITS.columns)
    .map((heading, index) => ({ heading, index, simple: simplify(heading) }));
  const rules = Object.entries(kind.fields);
  const columns: Columns = new Map();

  for (const [field, rule] of rules) {
    const wanted = mapping[field]?.trim();
    if (!wanted) continue;
    const column =
      all.find(({ heading }) => heading === wanted) ??
      all.find(({ heading }) => foldText(heading.trim()) === foldText(wanted));
    if (column) columns.set(field, { ...column, rule });
  }

  const taken = new Set([...columns.values()].map(({ index }) => index));
  // Naming the address, or one part of it, settles all its parts. The contact is the same.
  const settled = new Set(Object.keys(mapping).map((field) => kind.fields[field]?.partOf ?? field));
  for (const [field, rule] of rules) {
    if (field in mapping || (rule.partOf && settled.has(rule.partOf))) continue;
    const free = all.filter(({ index }) => rule.partOf ?? !taken.has(index));
    const lastResort = rule.lastResort && !defaults[field] ? [rule.lastResort] : [];
    const [column, rival] =
      [new RegExp(`^${field}$`, 'i'), ...rule.headings, ...lastResort]
        .map((pattern) => free.filter(({ simple }) => pattern.test(simple)))
        .find((found) => found.length > 0) ?? [];
    if (column) columns.set(field, { ...column, rule, rival: rival?.heading });
  }
  return columns;
}

/** Refuses a file whose columns leave a doubt about every row. */
export function checkColumns(
  kind: Kind,
  columns: Columns,
  headings: string[],
  { mapping }: ImportOptions,
): void {
  const found = `Its headings are ${headings.slice(0, 20).map(quote).join(', ')}.`;
  for (const [field, heading] of Object.entries(mapping)) {
    fieldOf(kind, field);
    if (heading && !columns.has(field))
      throw new Refusal('column_missing', `The file has no column ${quote(heading)}. ${found}`);
  }
  if (!kind.identifiedBy.some((field) => columns.has(field))) {
    throw new Refusal(
      'column_missing',
      `No column of the file is matched to ${kind.identifiedBy.join(' or ')}. ${found}`,
    );
  }
  for (const [field, { heading, rival }] of columns) {
    if (!rival) continue;
    throw new Refusal(
      'column_unclear',
      `Both ${quote(heading)} and ${quote(rival)} could be the column for ${field}. Name one in the mapping.`,
    );
  }
}
