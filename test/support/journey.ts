import { test as base, expect } from '@playwright/test';
import { BrowserPhone } from './browserPhone.ts';
import { startServer } from './server.ts';

export { expect };

/** Each journey has a real server on an empty database, and opens one browser context a phone. */
export const test = base.extend({
  server: async ({}, provide) => {
    const server = await startServer();
    await provide(server);
    await server.stop();
  },

  openPhone: async ({ browser, server }, provide) => {
    const phones = [];
    await provide(async (user, options = {}) => {
      const context = await browser.newContext({
        permissions: ['geolocation'],
        geolocation: { latitude: 41.6, longitude: -93.6 },
        ...options,
      });
      const phone = new BrowserPhone(await context.newPage(), server.url);
      phones.push(phone);
      await phone.page.goto('/');
      if (user) await phone.signIn(user);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ errors }) => errors)).toEqual([]);
  },
});
