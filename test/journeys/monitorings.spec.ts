import { nextScanReads } from '../fakes/ocr.ts';
import { CAMERA_ALLOWED, FAKE_CAMERA, untilCameraShows } from '../support/camera.ts';
import { expect, test } from '../support/journey.ts';
import {
  addLargeMonitoring,
  choose,
  pastVisit,
  question,
  startVisit,
  stock,
} from '../support/shelf.ts';

test.use(FAKE_CAMERA);

test('a mandatory monitoring blocks check-out, prefills share of shelf, and scores the store offline', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer, territory } = await server.addTeam();
  const colleague = await server.addUser('rep', [territory], 'Maria Fernanda Oliveira');
  const [cola, tonic] = await stock(server, customer, [
    ['Cola', 'mandatory'],
    ['Tonic', 'mandatory'],
    ['Very Old Fashioned Ginger and Lemongrass Cordial, 6 × 750 ml', 'delisted'],
  ]);
  const questions = [
    question('On shelf', 'bool', { availability: true }),
    question('Space', 'share_of_shelf', { goal: 50 }),
    question('Price', 'number'),
    question('Poster', 'choice', { perProduct: false, options: ['Up', 'Torn', 'Gone'] }),
  ];
  const [, space, price] = questions;
  const monitoring = await supervisor.create('monitoring', { name: 'Shelf check', questions });
  await supervisor.create('visitTemplate', {
    name: 'Standard',
    territoryId: territory.id,
    steps: [{ type: 'monitoring', monitoringId: monitoring.id, mandatory: true }],
  });
  await pastVisit(
    colleague,
    customer,
    [{ questionId: price.id, productId: cola.id, value: '2.1' }],
    9,
  );
  await pastVisit(rep, customer, [
    { questionId: space.id, productId: cola.id, value: '30' },
    { questionId: space.id, category: 'Drinks', value: '120' },
    { questionId: price.id, productId: cola.id, value: '1.99' },
  ]);

  const phone = await openPhone(rep, CAMERA_ALLOWED);
  await phone.setAirplaneMode(true);
  await startVisit(phone, customer);
  await phone.tap('Check out');
  await phone.sees('Before you check out, finish: Shelf check.', 'In progress');

  await phone.tap(/^Shelf check/);
  await phone.picture('monitoring');
  await choose(phone, 'Poster', 'Torn');
  await phone.tap('Delisted');
  await phone.doesNotSee('Cola');
  await phone.tap('Hide toolbar');
  await phone.sees('Filtered', /^Very Old/);
  await phone.picture('monitoring-collapsed');
  await phone.tap('Show toolbar', 'All', 'Last answers');
  await phone.fill({ 'Search products': 'cola' });
  await expect(phone.field('Space, Cola')).toHaveValue('30');
  await phone.sees('25% of the shelf', /^Last: 1.99/);
  await phone.tap('Another user', /^Maria/);
  await phone.sees(/^Last: 2.1 /);
  await phone.picture('monitoring-last');

  await phone.tap('Hide toolbar');
  await choose(phone, 'On shelf, Cola', 'Yes');
  await phone.fill({ 'Space, Cola': '130', 'Price, Cola': '1.2.3' });
  await phone.sees(
    'Enter at least 130 cm, the sum of its products',
    'Enter a number, such as 12.5',
  );
  await phone.picture('monitoring-faults');
  await phone.fill({ 'Space, Cola': '48,0' });

  await phone.tap('Scan Price, Cola');
  await untilCameraShows(phone);
  nextScanReads(phone, 'SPECIAL OFFER');
  await phone.tap('Read number');
  await phone.sees('No number found');
  nextScanReads(phone, 'Cola 330ml', '€2,49');
  await phone.tap('Read number');
  await phone.sees('Which number is it?');
  await phone.picture('ocr');
  await phone.tap('2.49');
  await expect(phone.field('Price, Cola')).toHaveValue('2.49');

  await phone.tap('Show toolbar');
  await phone.fill({ 'Search products': 'tonic' });
  await choose(phone, 'On shelf, Tonic', 'No');
  await phone.tap('Done', 'Finish anyway');
  // Availability is 1 of 2, and the share 40% against a goal of 50: (20 + 16) / 60.
  await phone.sees('60', 'Up 10 since the last visit', 'Get it on sale', '+33.3', '+6.7');
  await phone.text('+6.7').scrollIntoViewIfNeeded();
  await phone.picture('score');
  await phone.tap('Check out');

  await phone.setAirplaneMode(false);
  const scores = async () => (await rep.records('visit')).map(({ storeScore }) => storeScore);
  await expect.poll(scores).toContain(60);
  const held = (await rep.records('answer')).filter(({ userId }) => userId === rep.id);
  expect(held.map(({ value, source }) => `${value} ${source}`).sort()).toEqual([
    '120 carried',
    '2.49 scanned',
    '48 typed',
    'Torn typed',
    'false typed',
    'true typed',
  ]);
  expect(held.find(({ value }) => value === 'false')).toMatchObject({
    productId: tonic.id,
    lat: 41.6,
  });
});

test('killed behind the camera with 15 of 20 answers, the app reopens in the visit with 15', async ({
  server,
  openPhone,
}) => {
  const { rep, supervisor, customer } = await server.addTeam();
  const questions = Array.from({ length: 20 }, (_, at) =>
    question(`Check ${at + 1}`, { 14: 'number', 15: 'photo' }[at] ?? 'bool', { perProduct: false }),
  );
  await supervisor.create('monitoring', { name: 'Store check', questions });
  const phone = await openPhone(rep, { ...CAMERA_ALLOWED, viewport: { width: 360, height: 1800 } });
  await phone.cutServer();
  await startVisit(phone, customer);
  await phone.tap('Store check');
  for (let at = 1; at <= 14; at++) await choose(phone, `Check ${at}`, 'Yes');
  await phone.fill({ 'Check 15': '7' });
  await phone.tap('Add photo');
  await untilCameraShows(phone);

  await phone.restart();
  await phone.tap('Store check');
  await phone.sees('15 of 20 answered');
});

test('in a monitoring of 500 products, an answer redraws only its own cell', async ({
  server,
  openPhone,
}) => {
  const { rep, customer } = await server.addTeam();
  await addLargeMonitoring(server, customer);
  const phone = await openPhone(rep, {
    colorScheme: 'dark',
    viewport: { width: 1024, height: 768 },
  });
  // React tells its developer tools of each commit. A component that ran has a new list of hooks.
  await phone.page.addInitScript(() => {
    const seen = new WeakSet();
    const visit = (first) => {
      for (let fiber = first; fiber; fiber = fiber.sibling) {
        const { cell } = fiber.memoizedProps ?? {};
        if (cell && !seen.has(fiber.memoizedState)) {
          seen.add(fiber.memoizedState);
          window.drawn?.add(`${cell.question.label}, ${cell.product?.name}`);
        }
        visit(fiber.child);
      }
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_id, root) => visit(root.current),
    };
  });
  await phone.restart();
  await startVisit(phone, customer);
  await phone.tap('Full survey');
  await phone.sees('0 of 2,510 answered', 'Product 1002');
  await phone.page.waitForTimeout(1000);

  await phone.page.evaluate(() => (window.drawn = new Set()));
  await choose(phone, 'On shelf, Product 1001', 'Yes');
  await phone.sees('1 of 2,510 answered');
  await expect.poll(() => rep.records('answer')).toHaveLength(1);
  expect(await phone.page.evaluate(() => [...window.drawn])).toEqual(['On shelf, Product 1001']);
  await phone.picture('tablet-monitoring');
});

test('a supervisor sets up an assortment and a monitoring, and rewording retires the question', async ({
  server,
  openPhone,
}) => {
  const { supervisor, customer, territory, product } = await server.addTeam();
  await server.admin.create('product', { name: 'Cola' });
  const phone = await openPhone(supervisor);

  await phone.tap('Menu', 'Assortments', 'Add assortment');
  await phone.fill({ Name: 'Supermarkets' });
  await phone.tap('Save', 'Set all', 'Recommended');
  await expect.poll(() => supervisor.records('assortmentItem')).toHaveLength(2);
  await choose(phone, product.name, 'Mandatory');
  await phone.picture('assortment');
  await phone.tap('Give to stores', territory.name);
  await phone.sees('One more store has this assortment.');
  await phone.back();
  await phone.sees('2 products');
  await phone.back();

  await phone.tap('Monitorings');
  await phone.picture('monitorings-empty');
  await phone.tap('Add monitoring', 'Save');
  await phone.sees('This is required', 'Add at least 1');
  await phone.fill({ Name: 'Shelf check' });
  await phone.tap('Add question');
  await phone.fill({ Question: 'On shelf' });
  await phone.tap('Counts as availability', 'Done', 'Add question', 'Choice');
  await phone.fill({ Question: 'Poster' });
  await phone.tap('Done');
  await phone.sees('Add the options to choose from');
  await phone.fill({ Options: 'Up\n\n Torn \nUp' });
  await phone.picture('question');
  await phone.tap('Done', 'Move Poster up');
  await phone.picture('builder');
  await phone.tap('Save', /^Shelf check/, /^On shelf/);
  await phone.fill({ Question: 'On sale' });
  await phone.tap('Done', 'Save');

  await expect
    .poll(async () => (await supervisor.records('monitoring'))[0]?.questions)
    .toMatchObject([
      { label: 'Poster', options: ['Up', 'Torn'] },
      { label: 'On sale', availability: true, retired: false },
      { label: 'On shelf', retired: true },
    ]);
  const [{ id }] = await supervisor.records('assortment');
  expect(await supervisor.record('customer', customer.id)).toMatchObject({ assortmentId: id });
  const items = await supervisor.records('assortmentItem');
  expect(items.map(({ status }) => status).sort()).toEqual(['mandatory', 'recommended']);
});
