import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { serve } from '@zonebook/server/server';
import express from 'express';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap(folder =>
    BROWSER_NAMES.map(name => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium was not found. Install it, or set CHROMIUM_PATH.',
    );

  return { executablePath };
}

/** Serves what `npm run build:preview` wrote. */
export async function servePreview() {
  const site = express().use(
    express.static(join(import.meta.dirname, '../preview/dist')),
  );
  const { port, stop } = await serve(site, { host: '127.0.0.1', port: 0 });

  return { url: `http://127.0.0.1:${port}`, stop };
}

/** Opens the app on a phone of its own, and gives the ways in which a person uses it. */
export async function openPhone(browser, { previewUrl, apiUrl, ...options }) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: {
      cookies: [],
      origins: [
        {
          origin: previewUrl,
          localStorage: [{ name: 'apiUrl', value: apiUrl }],
        },
      ],
    },
    ...options,
  });
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error.message));
  await page.goto(previewUrl);

  // A sheet comes last in the page, so the last match is the one on top.
  const control = (name, role = 'button') =>
    page.getByRole(role, { name, exact: true }).last();
  const field = label =>
    page
      .getByLabel(label, { exact: true })
      .and(page.locator('input:visible, textarea:visible'))
      .last();
  const tap = (name, role) => control(name, role).click();

  async function fill(values) {
    for (const [label, value] of Object.entries(values))
      await field(label).fill(value);
  }

  return {
    page,
    crashes,
    control,
    field,
    fill,
    tap,
    text: words =>
      page.getByText(words, { exact: true }).filter({ visible: true }).first(),
    restart: () => page.reload(),

    async signIn(email, password) {
      await fill({ 'E-mail': email, Password: password });
      await tap('Sign in');
    },

    /** Taps a button in a sheet, and waits for the sheet to go. */
    async answer(name) {
      const sheet = page.getByRole('dialog');
      const button = await sheet
        .getByRole('button', { name, exact: true })
        .elementHandle();

      await button.click();
      await button.waitForElementState('hidden');
    },

    /** Answers the picker that a button opens. `files` maps names to bytes. */
    async pick(button, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap(button),
      ]);

      await chooser.setFiles(
        Object.entries(files).map(([name, buffer]) => ({
          name,
          buffer,
          mimeType: '',
        })),
      );
    },

    /** The app's own files stay in reach, as they do on a phone. */
    loseSignal: () =>
      context.route(`${apiUrl}/**`, route =>
        route.abort('internetdisconnected'),
      ),

    hangTheLink: () => context.route(`${apiUrl}/**`, () => {}),

    async regainSignal() {
      await context.unroute(`${apiUrl}/**`);
      await context.setOffline(true);
      await context.setOffline(false);
    },
  };
}
