import { expect, test } from '../support/journey.ts';

test('a start that takes long says so, and then goes on to Today', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await server.addTeam()).rep);
  let letSqliteLoad;
  const mayLoad = new Promise((resolve) => (letSqliteLoad = resolve));
  await phone.page
    .context()
    .route(/sqlite.*\.wasm/, (route) => mayLoad.then(() => route.continue()));

  await phone.page.reload({ waitUntil: 'commit' });
  await phone.sees(/getting your data ready/);
  await phone.picture('slow-start');
  letSqliteLoad();

  await expect(phone.control('Menu')).toBeVisible();
});
