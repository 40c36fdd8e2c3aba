import { expect, test } from 'vitest';
import { addFieldTeam, report } from '../support/fieldWork.ts';
import { minutesAgo } from '../support/records.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

/** A team whose territory has an area inside it, with a store of its own. */
async function addRegion() {
  const team = await addFieldTeam(server);
  const area = await server.admin.create('territory', { parentId: team.territory.id });
  return { ...team, area, inArea: await server.admin.create('customer', { territoryId: area.id }) };
}

test('a territory’s team includes those assigned to one above it', async () => {
  const { rep, driver, supervisor, customer, area, inArea, visit } = await addRegion();
  for (const store of [customer, inArea]) await visit(rep, store, minutesAgo(0));
  const asked = { territoryId: area.id };

  expect(await report(supervisor, 'progress', asked)).toMatchObject([
    { id: rep.id, done: 1, inTeam: true },
    { id: driver.id, stops: 0 },
  ]);
  expect(await report(supervisor, 'team-kpis', asked)).toContainEqual(
    expect.objectContaining({ userId: rep.id, visits: 2 }),
  );
  const local = await server.addUser('supervisor', [area]);
  expect(await report(local, 'team-kpis', asked)).toMatchObject([{ userId: local.id }]);
});

test('progress counts all work in the stores, and lists only the team’s phones', async () => {
  const { rep, customer, area, inArea, visit, order } = await addRegion();
  const local = await server.addUser('supervisor', [area]);
  await phoneOf(rep);
  for (const store of [customer, inArea])
    await order(rep, store, minutesAgo(0), [1], await visit(rep, store, minutesAgo(0)));
  await order(local, inArea, minutesAgo(0), [2]);

  expect(await report(local, 'progress')).toMatchObject([
    { id: rep.id, stops: 1, sales: 5, inTeam: false, phones: [] },
    { id: local.id, stops: 0, sales: 10, inTeam: true },
  ]);
});

test('a territory’s score covers the stores that it opens', async () => {
  const { rep, supervisor, territory, customer, area, inArea, visit, check } = await addRegion();
  for (const [store, compliant] of [
    [customer, 4],
    [inArea, 2],
  ]) {
    const call = await visit(rep, store, minutesAgo(0), 'planned');
    await check(rep, call, compliant);
    await rep.update('visit', call.id, { status: 'completed' });
  }

  const { territories } = await report(supervisor, 'stores');
  expect(territories).toMatchObject([
    { id: area.id, score: 50, stores: 1 },
    { id: territory.id, score: 75, stores: 2 },
  ]);
  for (const { id: territoryId, stores } of territories) {
    const opened = await report(supervisor, 'visits', { territoryId, kpi: 'perfect_store' });
    expect(opened).toHaveLength(stores);
  }
  expect(await report(await server.addUser('supervisor', [area]), 'stores')).toMatchObject({
    territories: [{ id: area.id }],
  });
});
