import { expect, test } from 'vitest';
import { decide, needsAttention } from '../../../../test/support/attention.ts';
import { sendFile } from '../../../../test/support/imports.ts';
import { serverForSuite } from '../../../../test/support/suite.ts';

const server = await serverForSuite();

/** Each row is `amount;paid;due`, and is numbered by its place. */
async function books() {
  const team = await server.addTeam();
  const { code } = team.customer;
  const send = async (rows, options?) =>
    (
      await sendFile(
        server.admin,
        'invoices',
        [
          'Invoice No;Customer;Total;Amount paid;Due',
          ...rows.map((row, index) => `${code}-${index};${code};${row}`),
        ],
        options,
      )
    ).body;
  const stored = async () =>
    (await team.rep.records('invoice')).sort((a, b) => a.number.localeCompare(b.number));
  return { ...team, send, stored };
}

test('a date reads the same in every usual spelling, and a second import changes nothing', async () => {
  const { send, stored } = await books();
  const rows = [
    '2027-03-25',
    '2027/3/25',
    '20270325',
    '2027-03-25T00:00:00Z',
    '25/03/2027',
    '3/25/27',
    '25.03.2027',
    '3/25/2027 12:00:00 AM',
    '25-Mar-27',
    'March 25th, 2027',
    'Thursday, 25 March 2027',
    '46471',
    '2027年3月25日',
  ].map((date) => `100;;${date}`);

  expect(await send(rows)).toMatchObject({ created: rows.length, errors: [] });
  expect(new Set((await stored()).map(({ dueDate }) => dueDate))).toEqual(new Set(['2027-03-25']));
  expect(await send(rows)).toMatchObject({ unchanged: rows.length });
});

test("05/03/2027 follows the file's other dates, or waits to be told", async () => {
  const { send, stored } = await books();

  expect(await send(['1;0;05/03/2027'])).toMatchObject({
    errors: [{ row: 2, column: 'Due', option: 'dateOrder' }],
  });
  await send(['1;0;05/03/2027'], { dateOrder: 'monthFirst' });
  expect((await stored())[0].dueDate).toBe('2027-05-03');
  await send(['1;0;05/03/2027', '1;0;25/03/2027']);
  expect((await stored())[0].dueDate).toBe('2027-03-05');
});

test('an impossible date, an overpaid row and a credit note are reported by column', async () => {
  const { send } = await books();

  const { errors } = await send([
    '1;0;30/02/2027',
    '1;0;30',
    '10;11;2027-01-01',
    '-5;0;2027-01-01',
    '1;0;',
  ]);

  expect(errors.map(({ column }) => column)).toEqual(['Due', 'Due', 'Amount paid', 'Total', 'Due']);
});

test('an imported paid is taken until a payment of ours, and after that only news goes to the office', async () => {
  const { rep, supervisor, send, stored } = await books();
  const importPaid = async (paid) => {
    expect((await send([`100;${paid};2027-01-01`])).errors).toEqual([]);
    return [(await stored())[0].paid, (await needsAttention(supervisor))[0]?.reasons[0].amounts];
  };
  expect(await importPaid(10)).toEqual([10, undefined]);
  expect(await importPaid(40)).toEqual([40, undefined]);
  await rep.create('payment', { invoiceId: (await stored())[0].id, amount: 30, method: 'cash' });

  expect(await importPaid(40)).toEqual([70, undefined]);
  expect(await importPaid('')).toEqual([70, undefined]);
  expect(await importPaid(70)).toEqual([70, undefined]);
  expect(await importPaid(90)).toEqual([70, { ours: 70, imported: 90 }]);
  expect(await importPaid(90)).toEqual([70, { ours: 70, imported: 90 }]);
  await decide(supervisor, (await needsAttention(supervisor))[0], 'keep_ours');
  expect(await importPaid(90)).toEqual([70, undefined]);
  await importPaid(95);
  await decide(supervisor, (await needsAttention(supervisor))[0], 'take_imported');
  expect(await importPaid(95)).toEqual([95, undefined]);
  expect((await send(['50;0;2027-01-01'])).errors).toMatchObject([{ column: 'Total' }]);
});
