import type { Path } from './path.ts';

const NEIGHBOURS = 10;
const LONGEST_MOVED_STRETCH = 3;
/** Smaller gains are rounding, and taking them could go round in circles. */
export const LEAST_GAIN_M = 1e-4;

/** Shortens a path by 2-opt and Or-opt. It looks only where the path has just changed. */
export class LocalSearch {
  private readonly neighbours: number[][] = [];
  private readonly pending: number[] = [];
  private readonly isPending: Uint8Array;

  constructor(private readonly path: Path) {
    this.isPending = new Uint8Array(path.last + 1);
  }

  /** Marks both ends of the leg that leaves a position for another look. */
  disturb(position: number): void {
    for (let end = position; end <= position + 1; end++) {
      const place = this.path.at(end);
      if (!this.isPending[place]) this.pending.push(place);
      this.isPending[place] = 1;
    }
  }

  settle(): void {
    for (let place = this.pending.pop(); place !== undefined; place = this.pending.pop()) {
      this.isPending[place] = 0;
      if (!this.improve(place, 1)) this.improve(place, -1);
    }
  }

  private nearestTo(place: number): number[] {
    const { path } = this;
    return (this.neighbours[place] ??= [...this.isPending.keys()]
      .filter((other) => other !== place)
      .sort((a, b) => path.distance(place, a) - path.distance(place, b))
      .slice(0, NEIGHBOURS));
  }

  /** Tries to replace the leg on one `side` of a place with a shorter one to a neighbour. */
  private improve(place: number, side: number): boolean {
    const { path } = this;
    const here = path.positionOf(place);
    if (!this.holds(here + side)) return false;
    const leg = path.span(here, here + side);
    for (const neighbour of this.nearestTo(place)) {
      const gain = leg - path.distance(place, neighbour);
      if (gain <= 0) break;
      const there = path.positionOf(neighbour);
      if (this.uncross(here, there, side, gain) || this.relocate(here, there, side, gain))
        return true;
    }
    return false;
  }

  /** 2-opt: joins the two positions by reversing what lies between them. */
  private uncross(here: number, there: number, side: number, gain: number): boolean {
    const { path } = this;
    if (!this.holds(there + side)) return false;
    const rest = path.span(there, there + side) - path.span(here + side, there + side);
    if (gain + rest < LEAST_GAIN_M) return false;

    const shift = Math.min(side, 0);
    const first = Math.min(here, there) + shift;
    const second = Math.max(here, there) + shift;
    this.disturb(first);
    this.disturb(second);
    path.reverse(first + 1, second);
    return true;
  }

  /** Or-opt: moves a short stretch that starts `here` to either side of `there`. */
  private relocate(here: number, there: number, side: number, gain: number): boolean {
    const { path } = this;
    for (let size = 0; size < LONGEST_MOVED_STRETCH; size++) {
      const tail = here - side * size;
      const from = Math.min(here, tail);
      const to = Math.max(here, tail);
      if (from < 1 || to >= path.last || tail === there) break;
      const freed = gain + path.span(tail, tail - side) - path.span(from - 1, to + 1);

      for (let beside = there - 1; beside <= there + 1; beside += 2) {
        if (!this.holds(beside) || (beside >= from && beside <= to)) continue;
        if (freed + path.span(there, beside) - path.span(tail, beside) < LEAST_GAIN_M) continue;

        const gap = Math.min(there, beside);
        this.disturb(from - 1);
        this.disturb(to);
        this.disturb(gap);
        if ((gap === there) !== (from === here)) path.reverse(from, to);
        if (gap < from) path.exchange(gap + 1, from - 1, to);
        else path.exchange(from, to, gap);
        return true;
      }
    }
    return false;
  }

  private holds(position: number): boolean {
    return position >= 0 && position <= this.path.last;
  }
}
