import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '../support/journey.ts';
import { PASSWORD } from '../support/server.ts';

const BACK = /(^Go|,) back$/;

// For each role's screens in turn: the taps that lead there, and a text that shows it has filled.
const TOURS = {
  rep: [
    ['Today', [], 'Next stop'],
    ['Map', ['Map'], 'Map'],
    ['Settings', ['Settings'], 'Everything is sent'],
    ['Customers', ['Customers'], 'Alder Fuel & Food'],
    ['Customer', [/^Alder Fuel & Food/], 'Open balance'],
    ['Order', ['New order'], 'Brightwell Cola 12 oz'],
    ['Route planner', [BACK, BACK, 'Today', 'Plan'], /\d stops? · /],
    ['Visit', [BACK, 'Next stop'], 'Check in'],
  ],
  driver: [
    ['Today', [], 'To deliver'],
    ['Delivery', ['Next stop'], /Ordered/],
  ],
  warehouse: [
    ['Today', [], '1 to check'],
    ['Stock', ['Stock'], 'Brightwell Cola 12 oz'],
  ],
  supervisor: [
    ['Today', [], /^\d+ to decide$/],
    ['Needs attention', ['Needs attention'], 'Refused'],
    ['Dispatch', [BACK, 'Dispatch'], 'Flagged'],
    ['Team dashboard', [BACK, 'Team dashboard'], 'Sales today'],
  ],
  admin: [
    ['Today', [], /^\d+ to send out$/],
    ['Menu', ['Menu'], 'Integration keys'],
    ['Users', ['Users'], 'Rita Moreno'],
    ['Company settings', [BACK, 'Company settings'], 'Receipts'],
  ],
};

// In a process of its own, because Playwright does not load the domain from its source.
function loadSample({ url }) {
  const script = `import { loadSample } from './dev/scripts/sample/load.ts';
    await loadSample('${url}', '${PASSWORD}');`;
  return promisify(execFile)('npm', ['run', '-s', 'ts', '--', '--input-type=module', '-e', script]);
}

const TITLE_COLORS = { light: 'rgb(17, 24, 28)', dark: 'rgb(236, 237, 238)' };

async function switchTo(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.getByRole('heading').first()).toHaveCSS('color', TITLE_COLORS[colorScheme]);
}

async function scan({ page }, screen) {
  for (const colorScheme of ['dark', 'light']) {
    await switchTo(page, colorScheme);
    // The app has no frames, so the scan needs no second page to join their results.
    const axe = new AxeBuilder({ page })
      .setLegacyMode()
      .exclude('#dev-panel')
      .options({ resultTypes: ['violations'] });
    // Only the colours differ in the dark.
    if (colorScheme === 'dark') axe.withRules('color-contrast');
    const { violations } = await axe.analyze();
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, `${screen}, ${colorScheme}`).toEqual([]);
  }
}

test('each role’s main screens pass an accessibility scan, with a clean console', async ({
  server,
  openPhone,
}) => {
  test.slow();
  await loadSample(server);

  for (const [login, tour] of Object.entries(TOURS)) {
    const phone = await openPhone();
    await phone.sees('Sign in');
    if (login === 'rep') await scan(phone, 'Sign-in');
    await phone.signIn({ login });
    for (const [screen, taps, text] of tour) {
      await phone.tap(...taps);
      await phone.sees(text);
      await scan(phone, `${login}: ${screen}`);
    }
    const complaints = (await phone.page.consoleMessages())
      .filter((message) => ['error', 'warning'].includes(message.type()))
      .map((message) => message.text());
    expect.soft(complaints, `${login}: console`).toEqual([]);
    await phone.page.close();
  }
});
