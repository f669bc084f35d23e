import { test as base, expect } from '@playwright/test';
import { openPhone, servePreview } from '@zonebook/dev/testing/browser';
import { PASSWORD } from '@zonebook/dev/testing/given';
import {
  server,
  startTestServer,
  stopTestServer,
} from '@zonebook/dev/testing/testServer';
import { startJobs } from '@zonebook/server/jobs/runner';

export { expect };

export const test = base.extend({
  /** Each worker has a real server, with its jobs running, and a database of its own. */
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      await startTestServer();
      const [jobs, preview] = await Promise.all([
        startJobs(server.services),
        servePreview(),
      ]);

      await use(preview.url);

      await Promise.all([jobs.stop(), preview.stop()]);
      await stopTestServer();
    },
    { scope: 'worker', auto: true },
  ],

  /** Gives `phoneOf(member)`, signed in. With no member, the phone shows Sign in. */
  async phoneOf({ browser, previewUrl }, use) {
    const phones = [];

    await use(async (member, options) => {
      const phone = await openPhone(browser, {
        previewUrl,
        apiUrl: server.url,
        ...options,
      });
      phones.push(phone);
      if (!member) return phone;

      await phone.signIn(member.email, PASSWORD);
      await expect(phone.control('Account', 'tab')).toBeVisible();
      return phone;
    });

    for (const { page } of phones) await page.context().close();
    expect(phones.flatMap(phone => phone.crashes)).toEqual([]);
  },
});
