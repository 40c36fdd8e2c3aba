import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getLastAnswers, getLastLengths } from '@/services/entities/answers';
import { AnswerSheet } from '@/services/entities/AnswerSheet';
import { auditAsset, finishAssetRound, reportStray } from '@/services/entities/assetAudits';
import { saveWhereabouts } from '@/services/entities/locationAudits';
import { findMonitoring, saveMonitoring } from '@/services/entities/monitorings';
import { markRestCompliant, markSlot } from '@/services/entities/planogramChecks';
import { listSteps } from '@/services/entities/steps';
import { getVisitScore } from '@/services/entities/storeScores';
import { checkOut, visitNow } from '@/services/entities/visits';
import { attachPng, download } from '../support/media.ts';
import { addPlanogram, pastVisit, question, stock } from '../support/shelf.ts';
import { phoneOf, serverForSuite } from '../support/suite.ts';

const server = await serverForSuite();

async function enter(user, customer) {
  const phone = await phoneOf(user);
  const visit = await visitNow(phone.store, customer.id, null);
  const steps = await listSteps(phone.store, visit.id);
  const stepOf = (wanted) => steps.find((step) => [step.type, step.monitoringId].includes(wanted));
  const open = ({ id }) => AnswerSheet.open(phone.store, stepOf(id).id, expect.unreachable);
  return { phone, store: phone.store, visit, steps, stepOf, open };
}

const valuesOf = (answers) => answers.map(({ value }) => value).sort();

test('phones hold each user’s latest answer, in whatever order answers arrive, and the office asks', async () => {
  const { rep, supervisor, customer, territory, product } = await server.addTeam();
  const [colleague, driver] = [
    await server.addUser('rep', [territory]),
    await server.addUser('driver', [territory]),
  ];
  const price = question('Price', 'number');
  await supervisor.create('monitoring', { name: 'Prices', questions: [price] });
  const priced = (value, id = randomUUID()) => [
    { id, questionId: price.id, productId: product.id, value },
  ];

  const [first] = priced('1');
  await pastVisit(rep, customer, [first], 20);
  const photoId = await attachPng(rep, 'answer', first.id);
  const phone = await phoneOf(colleague);
  await pastVisit(rep, customer, priced('3,50'), 5);
  await pastVisit(rep, customer, priced('2'), 10);
  await pastVisit(colleague, customer, priced('9'), 200);
  await phone.sync();

  expect(valuesOf(await phone.records('answer'))).toEqual(['3.5', '9']);
  expect(valuesOf(await rep.records('answer'))).toEqual(['3.5', '9']);
  for (const other of [supervisor, driver, server.admin])
    expect(await other.records('answer')).toEqual([]);
  const path = `/answers/latest?customerId=${customer.id}&userId=${rep.id}`;
  expect(valuesOf(await supervisor.call('GET', path))).toEqual(['3.5']);
  expect((await (await server.addTeam()).supervisor.send('GET', path)).status).toBe(403);
  expect(await download(supervisor, photoId)).toBeInstanceOf(Buffer);
  expect(await download(driver, photoId)).toBe(404);
});

test('the last answer still shows once this visit’s answer has replaced it', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const tills = question('Tills', 'number', { perProduct: false });
  const monitoring = await supervisor.create('monitoring', { name: 'Store', questions: [tills] });
  await pastVisit(rep, customer, [{ questionId: tills.id, value: '4' }]);
  const { phone, store, open } = await enter(rep, customer);
  const sheet = await open(monitoring);
  for (const text of ['1', '12', '125']) sheet.type(sheet.layout.cells[0], text);
  await sheet.finish();
  expect((await phone.unsent()).filter(({ entity }) => entity === 'answer')).toHaveLength(1);
  await phone.sync();

  expect(valuesOf(await phone.records('answer'))).toEqual(['125']);
  expect(valuesOf(Object.values(await getLastAnswers(store, sheet.step, rep.id)))).toEqual(['4']);
});

test('an answer given offline survives a rewording, and an answered question cannot be changed', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const poster = question('Poster', 'choice', { perProduct: false, options: ['Up', 'Gone'] });
  const monitoring = await supervisor.create('monitoring', {
    name: 'Posters',
    questions: [poster],
  });
  const { phone, open } = await enter(rep, customer);
  const sheet = await open(monitoring);
  sheet.give(sheet.layout.cells[0], 'Gone');
  await sheet.finish();

  const office = await phoneOf(supervisor);
  const stored = await findMonitoring(office.store, monitoring.id);
  await saveMonitoring(office.store, stored.id, {
    ...stored,
    questions: [{ ...stored.questions[0], type: 'bool' }],
  });
  await office.sync();
  await phone.sync();

  expect(await rep.records('answer')).toMatchObject([
    { value: 'Gone', monitoringId: monitoring.id },
  ]);
  const reworded = { id: monitoring.id, questions: [{ ...poster, label: 'Banner' }] };
  expect(await supervisor.attempt('monitoring', 'update', reworded)).toMatchObject({
    code: 'question_answered',
  });
});

test('nobody answers in a colleague’s visit, or with a value of another kind', async () => {
  const { rep, supervisor, customer, territory } = await server.addTeam();
  const open = question('Open', 'bool', { perProduct: false });
  await supervisor.create('monitoring', { name: 'Hours', questions: [open] });
  const { id: visitId } = await rep.create('visit', { customerId: customer.id });
  const answer = { visitId, questionId: open.id, value: 'Yes' };
  const colleague = await server.addUser('rep', [territory]);
  expect(await colleague.attempt('answer', 'create', answer)).toMatchObject({ status: 403 });
  expect(await rep.attempt('answer', 'create', { ...answer, value: '12' })).toMatchObject({
    code: 'invalid_answer',
  });
  const { records } = await rep.attempt('answer', 'create', { ...answer, userId: colleague.id });
  expect(records.answer).toMatchObject([
    { value: 'true', userId: rep.id, customerId: customer.id },
  ]);
});

test('a campaign’s monitoring is a step only while it runs, in its territories and below', async () => {
  const { rep, supervisor, territory } = await server.addTeam();
  const district = await server.admin.create('territory', { parentId: territory.id });
  const customer = await server.admin.create('customer', { territoryId: district.id });
  await supervisor.create('visitTemplate', {
    name: 'Sell',
    territoryId: territory.id,
    steps: [{ type: 'order' }],
  });
  const far = await server.admin.create('territory');
  for (const [name, end, { id }] of [
    ['Running', '2099-01-01', territory],
    ['Over', '2020-02-01', territory],
    ['Far', '2099-01-01', far],
  ]) {
    const monitoring = await supervisor.create('monitoring', {
      name,
      questions: [question('Up', 'bool')],
    });
    await server.admin.create('campaign', {
      name,
      start: '2020-01-01',
      end,
      territoryIds: [id],
      monitoringIds: [monitoring.id],
    });
  }
  const { steps } = await enter(rep, customer);
  expect(steps.map(({ type, title }) => title || type)).toEqual(['order', 'Running']);
});

test('phone and server agree on a score of all five parts, though the planogram was redrawn meanwhile', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const customerId = customer.id;
  const [cola, tonic] = await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Tonic', 'mandatory'],
  ]);
  const questions = [
    question('Here', 'bool', { availability: true }),
    question('Space', 'share_of_shelf', { goal: 40 }),
  ];
  const monitoring = await supervisor.create('monitoring', { name: 'Shelf', questions });
  const planogram = await addPlanogram(supervisor, [cola], { customerId });
  await supervisor.create('tradeAsset', { customerId, type: 'Cooler', barcode: '1' });
  const { phone, store, visit, stepOf, open } = await enter(rep, customer);

  const sheet = await open(monitoring);
  const [total, ...cells] = sheet.layout.cells;
  ['true', '20', 'false', '10'].forEach((value, at) => sheet.give(cells[at], value));
  await expect(sheet.finish()).rejects.toThrow('Drinks: Enter at least 30 cm');
  sheet.give(total, '100');
  await sheet.finish();
  await Promise.all(
    planogram.slots
      .slice(0, 12)
      .map(({ id }) => markSlot(store, stepOf('planogram').id, id, false)),
  );
  await markRestCompliant(store, stepOf('planogram').id);
  await saveWhereabouts(store, stepOf('location_audit'), cola.id, { place: 'cooler' });
  await saveWhereabouts(store, stepOf('location_audit'), tonic.id, { place: 'back_room' });
  await finishAssetRound(store, stepOf('asset_audit').id);
  await supervisor.update('planogram', planogram.id, { slots: planogram.slots.slice(0, 5) });

  const expected = 40 * 0.5 + 25 * 0.8 + 20 * 0.75 + 10 * 0.5;
  expect((await checkOut(store, visit.id)).storeScore).toBe(expected);
  await phone.sync();
  await rep.update('visit', visit.id, { storeScore: 100 });
  expect(await phone.unsent()).toEqual([]);
  expect(await supervisor.record('visit', visit.id)).toMatchObject({ storeScore: expected });
});

test('the server works out a check’s score over all slots, whatever is sent', async () => {
  const { rep, supervisor, customer, product } = await server.addTeam();
  const { id: planogramId, slots } = await addPlanogram(supervisor, [product], {
    customerId: customer.id,
  });
  const { id: visitId } = await rep.create('visit', { customerId: customer.id });
  const slotResults = [...slots.slice(0, 15), slots[0], { id: 'other' }].map(({ id }) => ({
    slotId: id,
    compliant: true,
  }));
  const { records } = await rep.attempt('planogramCheck', 'create', {
    visitId,
    planogramId,
    slotResults,
    score: 100,
  });
  expect(records.planogramCheck).toMatchObject([{ score: 25 }]);
});

test('a fault has one open task, a corrected slip has none, and a misplaced asset is named', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const add = (type, barcode, customerId = customer.id) =>
    server.admin.create('tradeAsset', { customerId, type, barcode });
  const [cooler, stand] = [await add('Cooler', 'C-1'), await add('Stand', 'S-1')];
  const sign = await add('Sign', 'N-77', (await server.addTeam()).customer.id);

  for (let round = 0; round < 2; round++) {
    const { phone, store, visit, stepOf } = await enter(rep, customer);
    const step = stepOf('asset_audit');
    await auditAsset(store, step, cooler, { condition: 'damaged', method: 'scanned' });
    await auditAsset(store, step, stand, { condition: 'missing', method: null });
    await auditAsset(store, step, stand, { condition: 'ok', method: 'typed' });
    await reportStray(store, step, { barcode: 'n77', method: 'typed' });
    await checkOut(store, visit.id);
    await phone.sync();
  }
  const titles = (await supervisor.records('task')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Repair damaged Cooler C-1', 'Return misplaced Sign N-77']);
  expect(await supervisor.records('assetAudit')).toHaveLength(6);
  expect(await server.admin.record('tradeAsset', sign.id)).toMatchObject({ lastAuditAt: null });
});

test('a completed visit still shows its fixes after its answers have left the phone', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const [, tonic] = await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Tonic', 'mandatory'],
  ]);
  const here = question('Here', 'bool', { availability: true });
  const monitoring = await supervisor.create('monitoring', { name: 'Gaps', questions: [here] });
  const { phone, store, visit, open } = await enter(rep, customer);
  const sheet = await open(monitoring);
  ['true', 'false'].forEach((value, at) => sheet.give(sheet.layout.cells[at], value));
  await sheet.finish();
  await checkOut(store, visit.id);
  await phone.sync();
  await pastVisit(rep, customer, [{ questionId: here.id, productId: tonic.id, value: 'true' }], 0);
  await phone.sync();

  expect(valuesOf(await phone.records('answer'))).toEqual(['true', 'true']);
  expect(await getVisitScore(store, visit.id)).toMatchObject({
    score: 50,
    fixes: [{ name: 'Tonic', points: 50 }],
  });
});

test('a supervisor’s own last answers and prefill come from the phone alone', async () => {
  const { rep, supervisor, customer } = await server.addTeam();
  const [cola] = await stock(server, customer, [['Cola', 'mandatory']]);
  const space = question('Space', 'share_of_shelf');
  const monitoring = await supervisor.create('monitoring', { name: 'Space', questions: [space] });
  const measured = (value) => [{ questionId: space.id, productId: cola.id, value }];
  await pastVisit(rep, customer, measured('25'), 20);
  await pastVisit(supervisor, customer, measured('30'), 10);

  const { store, open } = await enter(supervisor, customer);
  const sheet = await open(monitoring);
  const own = await getLastAnswers(store, sheet.step, supervisor.id);
  expect(valuesOf(Object.values(own))).toEqual(['30']);
  expect(await getLastLengths(store, sheet.step, [space.id])).toEqual(own);
});
