import { latitude, longitude, RADIANS_PER_DEGREE } from '@shelfround/domain';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { formatPoint } from '@/utils/format';
import { SIGNALS, useConditions } from './conditions';

const STEP_DEGREES = 100 / 111_195;
const STEPS = { North: [1, 0], South: [-1, 0], West: [0, -1], East: [0, 1] } as const;

function place(form: FormData): void {
  const [lat, lng] = String(form.get('position')).split(',').map(Number);
  const position = z.object({ lat: latitude, lng: longitude }).safeParse({ lat, lng }).data;
  useConditions.setState({ position: position ?? null });
}

function walk([north, east]: readonly [number, number]): void {
  useConditions.setState(({ position: from }) => ({
    position: from && {
      lat: from.lat + north * STEP_DEGREES,
      lng: from.lng + (east * STEP_DEGREES) / Math.cos(from.lat * RADIANS_PER_DEGREE),
    },
  }));
}

export function PositionControls(): ReactNode {
  const { position, signal } = useConditions();
  const shown = position ? formatPoint(position) : '';
  return (
    <fieldset>
      <legend>Position</legend>
      <form action={place}>
        <input
          key={shown}
          name="position"
          aria-label="Latitude, longitude"
          placeholder="lat, lng"
          pattern=" *-?[\d.]+ *, *-?[\d.]+ *"
          defaultValue={shown}
        />
        <button>Move</button>
      </form>
      <div>
        100 m
        {Object.entries(STEPS).map(([name, step]) => (
          <button key={name} disabled={!position} onClick={() => walk(step)}>
            {name}
          </button>
        ))}
      </div>
      <label>
        Signal
        <select
          value={signal}
          onChange={({ target }) =>
            useConditions.setState({ signal: SIGNALS[target.selectedIndex] })
          }
        >
          {SIGNALS.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
