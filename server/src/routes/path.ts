import { distanceM, type Point } from '@shelfround/domain';

/**
 * An order of places, numbered as given, whose first and last never move. A place that is null
 * is no distance from anywhere, which leaves that end of the route free.
 */
export class Path {
  readonly last: number;
  private readonly places: Int16Array;
  private readonly positions: Int16Array;
  private readonly distances: Float64Array;

  constructor(points: readonly (Point | null)[]) {
    const count = points.length;
    this.last = count - 1;
    this.places = Int16Array.from(points.keys());
    this.positions = this.places.slice();
    this.distances = new Float64Array(count * count);
    points.forEach((from, a) => {
      for (let b = 0; b < a; b++) {
        const to = points[b];
        if (from && to)
          this.distances[a * count + b] = this.distances[b * count + a] = distanceM(from, to);
      }
    });
  }

  at(position: number): number {
    return this.places[position] as number;
  }

  positionOf(place: number): number {
    return this.positions[place] as number;
  }

  distance(place: number, other: number): number {
    return this.distances[place * (this.last + 1) + other] as number;
  }

  /** The distance between the places at two positions. */
  span(position: number, other: number): number {
    return this.distance(this.at(position), this.at(other));
  }

  length(): number {
    let sum = 0;
    for (let position = 0; position < this.last; position++)
      sum += this.span(position, position + 1);
    return sum;
  }

  reverse(from: number, to: number): void {
    for (; from < to; from++, to--) {
      const place = this.at(from);
      this.put(this.at(to), from);
      this.put(place, to);
    }
  }

  /** Exchanges the stretch `from`…`middle` with the one that follows it up to `to`. */
  exchange(from: number, middle: number, to: number): void {
    this.reverse(from, middle);
    this.reverse(middle + 1, to);
    this.reverse(from, to);
  }

  saveTo(copy: Int16Array): void {
    copy.set(this.places);
  }

  restore(copy: Int16Array): void {
    for (let position = 1; position < this.last; position++)
      this.put(copy[position] as number, position);
  }

  private put(place: number, position: number): void {
    this.places[position] = place;
    this.positions[place] = position;
  }
}
