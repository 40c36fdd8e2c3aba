import { IMPORT_LIMITS, MAX_IMPORT_BYTES } from '@shelfround/domain';
import { overLimit } from '../faults.ts';
import { HEADING_SEARCH_ROWS } from './table.ts';

/** Counts what a reader has taken in, and refuses the file as soon as that passes a limit. */
export class SheetSize {
  private rows = 0;
  private cells = 0;
  private characters = 0;

  add(cells: number, characters = 0): void {
    this.cells += cells;
    this.characters += characters;
    if (this.cells > IMPORT_LIMITS.cells) throw overLimit(IMPORT_LIMITS.cells, 'cells');
    if (this.characters > MAX_IMPORT_BYTES) throw overLimit(IMPORT_LIMITS.megabytes, 'MB of text');
  }

  addRow(): void {
    if (++this.rows > IMPORT_LIMITS.rows + HEADING_SEARCH_ROWS)
      throw overLimit(IMPORT_LIMITS.rows, 'rows');
  }
}
