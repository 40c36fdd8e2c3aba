import { Refusal, type ImportError } from '@shelfround/domain';

/** Why one row is refused. The other rows go ahead. */
export class RowFault extends Error {
  constructor(
    readonly field: string | null,
    message: string,
    readonly option?: ImportError['option'],
  ) {
    super(message);
  }
}

export type RefusedRow = Pick<RowFault, 'field' | 'message' | 'option'> & { row: number };

export function toErrors(
  refused: RefusedRow[],
  columnOf: (field: string) => string,
): ImportError[] {
  return refused
    .toSorted((a, b) => a.row - b.row)
    .map(({ row, field, ...reason }) => ({ row, column: field && columnOf(field), ...reason }));
}

export function overLimit(limit: number, unit: string): Refusal {
  return new Refusal(
    'file_too_large',
    `A file can have at most ${limit.toLocaleString('en')} ${unit}. Split it into smaller ones.`,
    413,
  );
}

export function unreadable(message: string): Refusal {
  return new Refusal('unreadable_file', message);
}

/** A user's text inside a message. */
export function quote(text: string): string {
  return `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
}
