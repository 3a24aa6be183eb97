import { test as baseTest, expect } from '@playwright/test';
import { TIME_ZONE } from './browserConfig';

export { expect };

const SIGN_IN_BUTTON_NAME = /Continue with Google|Googleで続ける/;

export async function signIn(page, accountId) {
  await page.getByRole('button', { name: SIGN_IN_BUTTON_NAME }).click();
  await page.getByLabel('Another account id').fill(accountId);
  await page.keyboard.press('Enter');
}

/** Waits until the family is open, its listeners have reached the server and the queue is empty. */
export async function waitUntilSynced(page) {
  await page.waitForFunction(() => {
    const state = window.futaba?.familyDataStore.getState();
    const isSynced =
      state?.isReady && state.connection === 'online' && state.operations.length === 0;
    return isSynced && window.futaba.isListening();
  });
}

/** Also waits for the whole history, for as long as the test's own timeout allows. */
export async function waitUntilBackfilled(page) {
  await waitUntilSynced(page);
  await page.waitForFunction(
    () =>
      Object.values(window.futaba.familyDataStore.getState().historyStarts).every(
        (start) => start === 0,
      ),
    null,
    { timeout: 0, polling: 500 },
  );
}

/** Opens a browser context as one phone. `now` starts its clock at that instant. */
export async function launchPhone(browser, { now, path = '/', ...contextOptions } = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    ...contextOptions,
  });
  if (now !== undefined) {
    await context.clock.install({ time: now });
  }
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

export const test = baseTest.extend({
  /**
   * `openPhone(accountId, options)` returns the page of a new phone, signed in unless `accountId`
   * is null. An uncaught error in any phone fails the test.
   */
  async openPhone({ browser }, provide) {
    const pages = [];
    const errors = [];
    await provide(async (accountId, options) => {
      const page = await launchPhone(browser, options);
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error));
      if (accountId) {
        await signIn(page, accountId);
      }
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },

  /** `openHome(accountId, options)` also waits for the member's synced Home. */
  async openHome({ openPhone }, provide) {
    await provide(async (accountId, options) => {
      const page = await openPhone(accountId, options);
      await waitUntilSynced(page);
      return page;
    });
  },
});
