import { join } from 'node:path';
import { expect } from '@playwright/test';
import { PASSWORD } from './server.ts';

/** Longer than the app's guard against a double tap. */
const BETWEEN_TAPS_MS = 450;

/** The app in one browser context, driven by what a user sees. Text matches exactly; pass a RegExp for part of it. */
export class BrowserPhone {
  errors = [];
  taps = 0;
  aims = [];

  constructor(page, serverUrl) {
    this.page = page;
    this.serverUrl = serverUrl;
    page.on('pageerror', (error) => this.errors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        this.errors.push(message.text());
    });
  }

  /** Where a name is on screen twice, the later one is in front. */
  control(name) {
    const [first, ...others] = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map(
      (role) => this.page.getByRole(role, { name, exact: true }),
    );
    return others.reduce((all, other) => all.or(other), first).last();
  }

  field(label) {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  /** Screens behind the current one stay in the page, hidden from screen readers. */
  text(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  /** Waits out the double-tap guard if the control is where a recent tap landed. */
  async aimAt(name) {
    const control = this.control(name);
    await control.click({ trial: true });
    const { y = 0, height = 0 } = (await control.boundingBox()) ?? {};
    const aim = { at: 0, y: y + height / 2 };
    const near = this.aims.findLast((earlier) => Math.abs(earlier.y - aim.y) < 40);
    const wait = (near?.at ?? 0) + BETWEEN_TAPS_MS - Date.now();
    if (wait > 0) await this.page.waitForTimeout(wait);
    this.aims.push(aim);
    return control;
  }

  async tap(...names) {
    for (const name of names) {
      await (await this.aimAt(name)).click();
      this.aims.at(-1).at = Date.now();
      this.taps++;
    }
  }

  async doubleTap(name) {
    await (await this.aimAt(name)).dblclick();
    this.aims.at(-1).at = Date.now();
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  async sees(...texts) {
    for (const text of texts) await expect(this.text(text).first()).toBeVisible();
  }

  async doesNotSee(text) {
    await expect(this.text(text)).toHaveCount(0);
  }

  back() {
    return this.tap(/(^Go|,) back$/);
  }

  /** Taps a button that opens a file picker, and picks a path or `{name, mimeType, buffer}`. */
  async pickFile(button, file) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.tap(button)]);
    await chooser.setFiles(file);
  }

  async signIn({ login }, password = PASSWORD) {
    await this.fill({ 'Server address': this.serverUrl, Login: login, Password: password });
    await this.tap('Sign in');
    await expect(this.control('Menu')).toBeVisible();
  }

  /** Draws on the signature pad. */
  async sign() {
    const { page } = this;
    const { x, y } = await page.getByRole('img', { name: 'Sign here' }).boundingBox();
    await page.mouse.move(x + 30, y + 120);
    await page.mouse.down();
    for (const [dx, dy] of [
      [80, 40],
      [110, 140],
      [170, 60],
      [260, 110],
    ])
      await page.mouse.move(x + dx, y + dy, { steps: 3 });
    await page.mouse.up();
  }

  setAirplaneMode(isOn) {
    return this.page.context().setOffline(isOn);
  }

  /** Unlike airplane mode, this lets the page reload. */
  cutServer() {
    return this.page.route(`${this.serverUrl}/**`, (route) => route.abort());
  }

  restoreServer() {
    return this.page.unroute(`${this.serverUrl}/**`);
  }

  restart() {
    return this.page.reload();
  }

  /** Saves a screenshot, if SCREENSHOT_DIR is set. */
  async picture(name) {
    if (!process.env.SCREENSHOT_DIR) return;
    await this.page.waitForTimeout(200);
    await this.page.screenshot({
      path: join(process.env.SCREENSHOT_DIR, `${name}.png`),
      style: '#dev-panel { display: none }',
    });
  }
}
