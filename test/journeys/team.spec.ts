import { addFieldTeam } from '../support/fieldWork.ts';
import { expect, test } from '../support/journey.ts';
import { choose, question, startVisit, stock } from '../support/shelf.ts';

test('a supervisor sets a campaign, a target and a task, and a rep meets them offline', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { admin } = server;
  const territory = await admin.create('territory', { name: 'Harbour' });
  const customer = await admin.create('customer', {
    name: 'Corner Market',
    territoryId: territory.id,
  });
  await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Water', 'mandatory'],
  ]);
  await admin.create('monitoring', {
    name: 'Summer check',
    questions: [question('On shelf', 'bool', { availability: true })],
  });
  const rep = await server.addUser('rep', [territory], 'Rita Moreno');
  const office = await openPhone(await server.addUser('supervisor', [territory], 'Sara Novak'));

  await office.tap('Team dashboard');
  await office.sees('Nothing planned', 'No sales in this period');
  await office.picture('team-empty');
  await office.back();
  await office.tap('Menu', 'Campaigns', 'Add campaign');
  await office.fill({ Name: 'Summer push' });
  await office.tap('Add monitorings', 'Summer check', 'Done · 1');
  await office.picture('campaign-form');
  await office.tap('Save');
  await office.sees('Summer push', 'Running');
  await office.back();

  await office.tap('Targets', 'Set targets', 'All reps', 'Visits');
  await office.fill({ Goal: '1' });
  await office.picture('target-form');
  await office.tap('Save');
  await office.sees('0 of 1');
  await office.back();

  await office.tap('Tasks', 'Add task');
  await office.fill({ 'What to do': 'Hang the poster' });
  await office.tap('Save');
  await office.sees('Choose a person, or add stores');
  await office.tap('Add stores', 'Select all');
  await office.picture('task-stores');
  await office.tap('Done · 1');
  await office.picture('task-form');
  await office.tap('Save');
  await office.sees('Hang the poster', 'Rita Moreno');
  await office.back();
  await expect.poll(() => rep.records('task')).toHaveLength(1);

  const phone = await openPhone(rep);
  const bar = phone.page.getByTestId('kpi strip').getByRole('progressbar', { includeHidden: true });
  await phone.sees('Hang the poster');
  await expect(bar).toHaveAttribute('aria-valuenow', '0');
  await phone.setAirplaneMode(true);
  await startVisit(phone, customer);
  await phone.tap(/Hang the poster/, /Summer check/);
  await choose(phone, /Cola/, 'Yes');
  await choose(phone, /Water/, 'No');
  await phone.tap('Done', 'Check out');
  await expect(bar).toHaveAttribute('aria-valuenow', '100');
  await phone.tap('Today', /Distribution/);
  await phone.sees('1 of 1', 'Met', '50%');
  await phone.picture('figures-offline');

  await phone.setAirplaneMode(false);
  await expect.poll(async () => (await rep.call('GET', '/reports/kpis')).visits).toBe(1);
  await phone.tap(/Mandatory products found/);
  await phone.sees('Cola', 'Water', 'On shelf (1)');
  await phone.picture('distribution');
  await phone.tap('Missing (1)');
  await phone.sees('Water');
  await phone.doesNotSee('Cola');
  await office.tap('Targets');
  await office.sees('1 of 1', 'Met');
  await office.back();
  await office.tap('Tasks', 'Done');
  await office.sees('Hang the poster');
  await office.back();
  await office.tap('Empty shelves', 'Task for Rita Moreno');
  await office.sees('Water', 'Not ordered', 'Rita Moreno has the task');
  await office.back();
  await office.tap('Campaigns', /Summer push/);
  await office.sees('1 of 1 stores');
  await office.tap(/Summer check/, 'On shelf');
  await office.sees('2 answers');
  await office.tap(/On shelf · Water/);
  await office.sees('Score 50', 'Cola', 'Yes', 'Water', 'No');
});

test('a visit’s review says where an audit was made', async ({ server, openPhone }) => {
  const { rep, supervisor, customer } = await addFieldTeam(server);
  await server.admin.update('customer', customer.id, { lat: 41.6003, lng: -93.6 });
  const phone = await openPhone(rep);
  await startVisit(phone, customer);
  await phone.tap('Location audit');
  await choose(phone, 'Cola', 'Main shelf');
  await expect.poll(() => rep.records('locationAudit')).toMatchObject([{ lat: 41.6, lng: -93.6 }]);

  const office = await openPhone(supervisor);
  await office.tap('Menu', 'Visit review', new RegExp(customer.name));
  await office.sees('Main shelf');
  await expect(office.page.getByText(/^\d+\s\w+ from the store$/).first()).toBeVisible();
  await office.picture('review-audit');
});

test('Today starts with the figures last shown, then counts the work that came since', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer, order } = await addFieldTeam(server);
  const sell = (qty) => order(rep, customer, new Date().toISOString(), [qty]);
  await sell(7);
  const office = await openPhone(supervisor);
  const { page } = office;
  await expect(page.getByTestId('kpi strip')).toContainText('35');
  await office.tap('Settings');
  await sell(9);
  await office.tap('Sync now', 'Customers', new RegExp(customer.name));
  await office.sees(/45\.00/);

  await page.addInitScript(() => {
    window.whileCounting = '';
    new MutationObserver(() => {
      const strip = document.querySelector('[data-testid="kpi strip"][aria-busy="true"]');
      if (strip) window.whileCounting = strip.textContent;
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
  await office.restart();

  await expect(page.getByTestId('kpi strip')).toContainText('80');
  expect(await page.evaluate(() => window.whileCounting)).toContain('35');
});
