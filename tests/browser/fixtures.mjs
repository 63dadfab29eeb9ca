import { test as base, expect } from '@playwright/test';
import { drive } from './driver.mjs';

export { expect };

export const NOW = Date.parse('2027-03-01T14:00:05+03:00');
export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

export const test = base.extend({
  /** A fresh install, with the clock running from NOW. Any uncaught error or outside request fails the test. */
  app: async ({ page, context, baseURL }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') faults.push(`Request to ${request.url()}`);
    });

    await page.clock.install({ time: NOW });
    await page.goto('/');
    const app = drive(page);
    await app.id('mission-name').waitFor();
    await run({
      ...app,
      /** As if the app had been in the background until then. */
      async returnAt(time) {
        await page.clock.setSystemTime(time);
        await app.foreground();
      },
    });
    expect(faults).toEqual([]);
  },
});
