import { expect, test } from 'vitest';
import { copyLastMonth, listTargets, setTargets } from '@/services/entities/targets';
import { handOutTask } from '@/services/entities/teamTasks';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

test('copying last month keeps the goals already set, and setting one again replaces it', async () => {
  const { rep, supervisor, territory } = await server.addTeam();
  const colleague = await server.addUser('rep', [territory]);
  await supervisor.create('target', {
    userId: rep.id,
    metric: 'visits',
    goal: 1,
    period: '2027-01',
  });
  const phone = await phoneOf(supervisor);
  await setTargets(phone.store, {
    userIds: [rep.id, colleague.id],
    metric: 'visits',
    goal: 80,
    period: '2026-12',
  });
  await setTargets(phone.store, {
    userIds: [rep.id],
    metric: 'visits',
    goal: 90,
    period: '2027-01',
  });
  expect([
    await copyLastMonth(phone.store, '2027-01'),
    await copyLastMonth(phone.store, '2027-01'),
  ]).toEqual([1, 0]);
  await phone.sync();

  const goalsOf = async (user) =>
    (await listTargets((await phoneOf(user)).store, '2027-01')).map(({ goal }) => goal);
  expect([await goalsOf(rep), await goalsOf(colleague)]).toEqual([[90], [80]]);
});

test('targets and tasks are given only within one’s own team', async () => {
  const [{ rep }, other] = [await server.addTeam(), await server.addTeam()];
  const target = { userId: rep.id, metric: 'visits', goal: 1, period: '2027-01' };
  const task = { assigneeId: rep.id, title: 'Call in', dueDate: '2027-01-01' };
  expect((await rep.attempt('target', 'create', target)).status).toBe(403);
  expect((await other.supervisor.attempt('target', 'create', target)).status).toBe(403);
  expect((await other.supervisor.attempt('task', 'create', task)).status).toBe(403);
});

test('a task for many stores goes to each store’s rep, or to nobody if one has none', async () => {
  const { admin } = server;
  const region = await admin.create('territory');
  const [stores, reps] = [[], []];
  for (const name of ['East', 'West', 'Far']) {
    const area = await admin.create('territory', { parentId: region.id });
    stores.push(await admin.create('customer', { name, territoryId: area.id }));
    if (name !== 'Far') reps.push(await server.addUser('rep', [area]));
  }
  const phone = await phoneOf(await server.addUser('supervisor', [region]));
  const task = { title: 'Poster', dueDate: '2027-01-01', assigneeId: null };
  const customerIds = stores.map(({ id }) => id);

  await expect(handOutTask(phone.store, { ...task, customerIds })).rejects.toThrow(
    'No rep covers Far',
  );
  await handOutTask(phone.store, { ...task, customerIds: customerIds.slice(0, 2) });
  await phone.sync();
  for (const [at, rep] of reps.entries())
    expect(await rep.records('task')).toMatchObject([{ customerId: stores[at].id }]);
});
