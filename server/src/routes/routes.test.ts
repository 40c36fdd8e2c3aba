import { expect, test } from 'vitest';
import { serverForSuite } from '../../../test/support/suite.ts';

const server = await serverForSuite();
const rep = await server.addUser('rep');
const stop = (id, lat) => ({ id: String(id), lat, lng: 2 });

async function optimise(body) {
  const response = await fetch(`${server.url}/routes/optimise`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${rep.tokens.accessToken}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  return { status: response.status, ...(await response.json()) };
}

test('stops come back in order, with the distance', async () => {
  const stops = [stop('far', 41.03), stop('near', 41.01), stop('middle', 41.02)];
  expect(await optimise({ start: { lat: 41, lng: 2 }, stops })).toEqual({
    status: 200,
    order: ['near', 'middle', 'far'],
    distanceM: 3336,
  });
});

test.each([
  [Array.from({ length: 251 }, (_, n) => stop(n, 41)), 'at most 250 stops'],
  [[stop(1, 41), stop(2, 91)], 'stops.1.lat'],
  [[stop(1, null)], 'stops.0.lat'],
  [[stop(1, 41), stop(1, 42)], 'an id of its own'],
])('a bad request is refused with its cause (%#)', async (stops, cause) => {
  expect(await optimise({ stops })).toMatchObject({
    status: 400,
    message: expect.stringContaining(cause),
  });
});
