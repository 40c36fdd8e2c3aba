import { dayInZone, monthOf } from '@shelfround/domain';
import { decide, needsAttention } from '../support/attention.ts';
import { addFieldTeam } from '../support/fieldWork.ts';
import { expect, test } from '../support/journey.ts';
import { attachPng } from '../support/media.ts';
import { minutesAgo } from '../support/records.ts';

test('a figure opens documents that have left the phone', async ({ server, openPhone }) => {
  const { rep, supervisor, customer, ...team } = await addFieldTeam(server);
  const visit = await team.visit(rep, customer, minutesAgo(0));
  const order = await team.order(rep, customer, minutesAgo(0), [4, 2]);
  await attachPng(rep, 'order', order.id);
  const invoice = await team.deliver(order, minutesAgo(0), [3, 2]);
  await team.takeBack(rep, customer, minutesAgo(0), { invoiceId: invoice.id });
  await expect(
    rep.create('payment', { invoiceId: invoice.id, visitId: visit.id, amount: 60, method: 'cash' }),
  ).rejects.toThrow();
  await decide(
    supervisor,
    (await needsAttention(supervisor)).find(({ amount }) => amount === 60),
    'refund',
  );
  // Their dates stay in this month's report, but a phone goes by their last change.
  for (const table of ['order', 'return', 'payment', 'attachment'])
    await server.sql(`UPDATE "${table}" SET "updatedAt" = now() - interval '100 days'`);
  for (const entity of ['order', 'payment', 'attachment'])
    expect(await supervisor.records(entity)).toEqual([]);

  const office = await openPhone(supervisor);
  await office.tap('Team dashboard', /^Total/, /Order /);
  await office.sees('Value delivered', 'Cola', 'Water');
  const photo = office.page.getByRole('button', { name: 'Photo 1' });
  await photo.scrollIntoViewIfNeeded();
  await expect(photo.locator('img')).toBeAttached();
  await office.picture('archived-order');
  await office.back();
  await office.tap(/Return /);
  await office.sees('Approved', 'Cola', 'Damaged');
  await office.picture('archived-return');
  await office.back();
  await office.back();
  // Reaching the total took a scroll, which asks for the last section.
  await office.sees('Ordered by product', '4 units');
  await office.tap(/Stops done/, /Visit · /, /^Collection/);
  await office.sees('Refunded');
  await office.doesNotSee(/Reversed/);
  await office.picture('archived-collection');
});

test('a supervisor sees their own part of a rep’s work, and the records behind it', async ({
  server,
  openPhone,
}) => {
  const [{ supervisor, driver, stores, ...north }, south] = [
    await addFieldTeam(server),
    await addFieldTeam(server),
  ];
  const rep = await server.addUser('rep', [north.territory, south.territory], 'Rita Moreno');
  const now = minutesAgo(0);
  await server.admin.create('target', {
    userId: rep.id,
    metric: 'visits',
    goal: 900,
    period: monthOf(now),
  });
  await north.order(rep, stores[0], now, [1], await north.visit(rep, stores[0], now));
  await north.visit(rep, stores[1], now);
  await south.visit(rep, south.customer, now);
  await north.visit(rep, stores[1], now, 'skipped');
  const delivery = await north.dispatch(await north.order(rep, stores[0], now, [2]));
  await driver.update('delivery', delivery.id, { status: 'failed', reason: 'Closed' });

  const office = await openPhone(supervisor);
  await office.tap('Team dashboard');
  await office.sees('Nobody is behind this month.', '2 of 4');
  await office.picture('team-today');
  await office.tap(/^2\s*Missed$/);
  await office.sees('Visit · Rita Moreno', `Delivery · ${driver.name}`);
  await office.picture('missed-stops');
  await office.back();

  await office.tap('Targets');
  await office.sees('2 of 900', 'In your territories only');
  await office.tap(/Rita Moreno/);
  await office.sees(/These figures cover only yours/, '50%');
  await office.picture('partial-figures');
  await office.tap(/^Strike rate/);
  await office.sees('Ordered', 'No order');
  await office.picture('strike-rate');
});

test('the overdue total and its list go by the company’s day', async ({ server, openPhone }) => {
  const { supervisor, customer } = await server.addTeam();
  // These zones are 25 hours apart, so never on the same day.
  const [companyZone, timezoneId] = ['Pacific/Kiritimati', 'Pacific/Pago_Pago'];
  await server.admin.set('timeZone', companyZone);
  await server.admin.create('invoice', {
    customerId: customer.id,
    number: 'INV-7',
    dueDate: dayInZone(Date.now(), timezoneId),
  });

  const office = await openPhone(supervisor, { timezoneId });
  await office.tap('Team dashboard', /^1 invoice/);
  await office.sees(/INV-7/);
  await office.picture('overdue-invoices');
});
