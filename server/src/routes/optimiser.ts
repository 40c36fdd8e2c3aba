import { setImmediate } from 'node:timers/promises';
import type { RouteReply, RouteRequest } from '@shelfround/domain';
import { LEAST_GAIN_M, LocalSearch } from './local-search.ts';
import { Path } from './path.ts';

/** Effort is counted in shakes, never in time, so that the same input gives the same answer. */
const SHAKES_PER_STOP = 16;
const LONGEST_SHAKEN_STRETCH = 30;
/** How long other requests wait for their turn. */
const SLICE_MS = 1;

/** The Park–Miller generator, from a fixed seed. */
function seededRandom(): () => number {
  let state = 20_240_229;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** With no start, every stop ties for first, and the one given first wins. */
function goToNearest(path: Path): void {
  for (let next = 1; next < path.last; next++) {
    let nearest = next;
    for (let other = next + 1; other < path.last; other++) {
      if (path.span(next - 1, other) < path.span(next - 1, nearest)) nearest = other;
    }
    path.exchange(next, nearest - 1, nearest);
  }
}

/** Exchanges two stretches at random, which single improvements cannot simply undo. */
function shake(path: Path, search: LocalSearch, random: () => number): void {
  const stops = path.last - 1;
  const upTo = (most: number): number => 1 + Math.floor(random() * most);
  const first = upTo(Math.min(stops - 1, LONGEST_SHAKEN_STRETCH));
  const second = upTo(Math.min(stops - first, LONGEST_SHAKEN_STRETCH));
  const before = upTo(stops - first - second + 1) - 1;
  for (const cut of [before, before + first, before + first + second]) search.disturb(cut);
  path.exchange(before + 1, before + first, before + first + second);
}

/** Iterated local search. It leaves the shortest order that it met in `path`, pausing often. */
function* shorten(path: Path): Generator<void> {
  const search = new LocalSearch(path);
  for (let position = 0; position < path.last; position++) {
    search.disturb(position);
    yield search.settle();
  }

  const random = seededRandom();
  const [best, kept] = [new Int16Array(path.last + 1), new Int16Array(path.last + 1)];
  path.saveTo(best);
  path.saveTo(kept);
  let bestLength = path.length();
  let keptLength = bestLength;
  const shakes = SHAKES_PER_STOP * (path.last - 1);
  for (let left = shakes; left > 0; left--) {
    shake(path, search, random);
    yield search.settle();
    const length = path.length();
    if (length < bestLength - LEAST_GAIN_M) {
      path.saveTo(best);
      bestLength = length;
    }
    // Early on it goes on from routes up to one average leg longer, to get out of dead ends.
    const slack = (bestLength / path.last) * (left / shakes) * random();
    if (length <= keptLength + slack) {
      path.saveTo(kept);
      keptLength = length;
    } else {
      path.restore(kept);
    }
  }
  path.restore(best);
}

/** A nearest-neighbour pass on haversine distance, then shortened. It is never longer than that pass. */
export async function optimiseRoute({ start, end, stops }: RouteRequest): Promise<RouteReply> {
  const path = new Path([start ?? null, ...stops, end ?? null]);
  goToNearest(path);

  if (stops.length > 1) {
    const work = shorten(path);
    let sliceEnd = 0;
    while (!work.next().done) {
      if (performance.now() < sliceEnd) continue;
      await setImmediate();
      sliceEnd = performance.now() + SLICE_MS;
    }
  }
  return {
    order: stops.map((_, index) => stops[path.at(index + 1) - 1]?.id as string),
    distanceM: Math.round(path.length()),
  };
}
