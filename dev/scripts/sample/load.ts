import { addMissingLogins } from '../addTestLogins.ts';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins.ts';
import { Actor, type Cast } from './actor.ts';
import { EXTRA_REPS } from './catalogue.ts';
import { deliverOrders } from './deliveries.ts';
import { collectAndReturn } from './money.ts';
import { addTerritories, setUpCompany, setUpTeam } from './setUp.ts';
import { makeVisits } from './visits.ts';

/**
 * Loads an invented distributor through the public API. The login `admin` must take the password,
 * which any test login that is missing gets too. A second run replays the same ops, and so changes nothing.
 */
export async function loadSample(serverUrl: string, password = TEST_PASSWORD): Promise<void> {
  const enter = (login: string): Promise<Actor> => Actor.enter(serverUrl, login, password);
  const admin = await enter('admin');
  await addMissingLogins(admin.client, TEST_LOGINS, password);
  await addTerritories(admin);
  await addMissingLogins(admin.client, EXTRA_REPS, password);

  const cast: Cast = {
    admin,
    supervisor: await enter('supervisor'),
    driver: await enter('driver'),
    clerk: await enter('warehouse'),
    reps: await Promise.all(['rep', ...EXTRA_REPS.map(({ login }) => login)].map(enter)),
  };
  await setUpCompany(cast);
  await setUpTeam(cast);
  const orders = await makeVisits(cast);
  await collectAndReturn(cast, await deliverOrders(cast, orders));
}
