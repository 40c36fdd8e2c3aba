const ROWS_PER_PACK = 500;

/**
 * A long list of plain rows, kept as JSON outside the heap. As objects, a large file's rows cost
 * several times their size, because the heap grows in proportion to what it holds.
 */
export class RowList<T> implements Iterable<T> {
  private readonly packs: Buffer[] = [];
  private readonly unpacked: T[] = [];

  get length(): number {
    return this.packs.length * ROWS_PER_PACK + this.unpacked.length;
  }

  push(row: T): void {
    if (this.unpacked.push(row) < ROWS_PER_PACK) return;
    this.packs.push(Buffer.from(JSON.stringify(this.unpacked.splice(0))));
  }

  *[Symbol.iterator](): Iterator<T> {
    for (const pack of this.packs) yield* JSON.parse(pack.toString()) as T[];
    yield* this.unpacked;
  }

  *chunks(size: number): Generator<T[]> {
    const chunk: T[] = [];
    for (const row of this) if (chunk.push(row) === size) yield chunk.splice(0);
    if (chunk.length > 0) yield chunk;
  }

  first(count: number): T[] {
    const [rows = []] = this.chunks(count);
    return rows;
  }

  every(test: (row: T) => unknown): boolean {
    for (const row of this) if (!test(row)) return false;
    return true;
  }
}
