import { expect } from '@playwright/test';

const DOUBLE_PRESS_WINDOW_MS = 450;
const TOAST_ANIMATION_MS = 600;

/** A string must equal the button's whole name. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTimelineRows(page) {
  return page.getByTestId('care-event-row').filter({ visible: true });
}

export function getToast(page) {
  return page.getByRole('status');
}

/** Waits for the toast to slide in, because a press on a moving button misses it. */
export async function pressToastAction(page, name) {
  const button = getButton(getToast(page), name);
  await button.waitFor();
  await page.waitForTimeout(TOAST_ANIMATION_MS);
  await button.click();
}

/** An IndexedDB read waits for earlier writes, which a reload would abort. */
export async function restartApp(page) {
  await page.evaluate(() => window.futaba.services.storage.getAllKeys());
  await page.reload();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Opens a route directly, for screenshots and benchmarks. */
export function openRoute(page, name, params) {
  return page.evaluate((args) => window.futaba.navigation.navigate(...args), [name, params]);
}

/** Waits until a button accepts another press. */
export function waitForNextPress(page) {
  return page.waitForTimeout(DOUBLE_PRESS_WINDOW_MS);
}

/** Sets a date field to `yyyy-MM-dd`, or a time field to `yyyy-MM-ddTHH:mm`. */
export async function pickDate(page, label, value) {
  const picker = page.getByLabel(`${label} picker`, { exact: true });
  if (!(await picker.isVisible())) {
    await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  }
  await picker.fill(value);
}

export async function setOffline(page, isOffline) {
  // A phone has its icon fonts installed, and the preview downloads them.
  await page.waitForFunction(() => [...document.fonts].every(({ status }) => status === 'loaded'));
  await page.context().setOffline(isOffline);
  await expect
    .poll(() => page.evaluate(() => window.futaba.familyDataStore.getState().connection))
    .toBe(isOffline ? 'offline' : 'online');
}

/** Restarts the app with no server in reach, as a phone in airplane mode. Returns a reconnect function. */
export async function restartOffline(page) {
  const appOrigin = new URL(page.url()).origin;
  const isServerUrl = (url) => url.protocol === 'http:' && url.origin !== appOrigin;
  await page.context().route(isServerUrl, (route) => route.abort());
  // The browser must be online to load the bundle, which a phone has installed.
  await page.context().setOffline(false);
  await restartApp(page);
  await page.getByRole('tablist').waitFor();
  await setOffline(page, true);
  return async function reconnect() {
    await page.context().unroute(isServerUrl);
    await setOffline(page, false);
  };
}

export async function joinFamily(page, displayName, code) {
  await page.getByRole('button', { name: /^Join your partner/ }).click();
  await page.getByLabel('Your name').fill(displayName);
  await page.getByLabel('Family ID').fill(code);
  await getButton(page, 'Join family').click();
}
