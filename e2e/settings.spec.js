import { generateFamily } from '../dev/seed/generateFamily';
import { writeFamilyWithoutTriggers } from '../dev/seed/writeFamily';
import { DELETION_BATCH_SIZE } from '../functions/src/domain/deletion';
import {
  findPathsContaining,
  hasAuthAccount,
  readAdminDocument,
  readFamilyTree,
} from '../test/support/deletionSupport';
import { createAccountId, createFamilyIdentity } from '../test/support/factories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import {
  getButton,
  getTimelineRows,
  joinFamily,
  openTab,
  restartApp,
  setOffline,
} from './support/actions';
import { expect, signIn, test, waitUntilSynced } from './support/fixtures';

const DELETE_LABEL = 'Delete account and data';
const DELETION_TIMEOUT = { timeout: 60_000 };

const OWNER_FIELDS = ['loggerId', 'fromId', 'userId', 'createdBy'];

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openSettings(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Settings/ }).click();
}

async function confirmDialog(page, label) {
  await getButton(page.getByRole('alertdialog'), label).click();
}

/** Opens the screen named `label`, presses its button of the same name, and confirms. */
async function confirmDeparture(page, label, confirmLabel) {
  await getButton(page, label).click();
  await getHeading(page, label).waitFor();
  await getButton(page, label).last().click();
  await confirmDialog(page, confirmLabel);
}

async function logDiaper(page) {
  await page.getByRole('button', { name: /^Log diaper/ }).click();
  await expect(getTimelineRows(page).filter({ hasText: 'Diaper' }).first()).toBeVisible();
}

/** Returns the phone's storage keys whose key or value contains `text`. */
function findStoredKeys(page, text) {
  return page.evaluate(async (searchText) => {
    const { storage } = window.futaba.services;
    const keys = await storage.getAllKeys();
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    return keys.filter((key, index) => `${key} ${values[index]}`.includes(searchText));
  }, text);
}

async function seedGeneratedFamily() {
  const family = generateFamily({ ...createFamilyIdentity(), dayCount: 2 });
  await writeFamilyWithoutTriggers(family);
  return family;
}

test('a new name, hourly rate and family ID reach the partner', async ({ openHome }) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];
  await openSettings(mio);
  await openSettings(ken);

  await mio.getByRole('button', { name: /Edit your name and color/ }).click();
  await mio.getByLabel('Your name').fill('Mama');
  await mio.getByRole('radio', { name: 'Teal' }).click();
  await getButton(mio, 'Save').click();
  await mio.getByRole('button', { name: /^Hourly rate/ }).click();
  await mio.getByLabel('Rate per hour', { exact: true }).fill('1200');
  await getButton(mio, 'Save').last().click();
  await mio.getByRole('button', { name: /^Replace family ID/ }).click();
  await confirmDialog(mio, 'Replace');

  await expect(ken.getByText('Mama', { exact: true })).toBeVisible();
  await expect(ken.getByRole('button', { name: /^Hourly rate/ })).toContainText('¥1,200');
  await expect(ken.getByTestId('family-code')).not.toHaveText(family.code);
});

test('the language survives a restart', async ({ openHome }) => {
  const page = await openHome((await seedTestFamily()).mioId);
  await openSettings(page);
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(() => findStoredKeys(page, '"language":"ja"')).toHaveLength(1);
  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'ホーム' })).toBeVisible();
});

test('a parent leaves, shows as a former member, and rejoins with the new ID', async ({
  openHome,
}) => {
  const family = await seedTestFamily();
  const [mio, ken] = [await openHome(family.mioId), await openHome(family.kenId)];
  await logDiaper(mio);
  await waitUntilSynced(mio);
  await openSettings(mio);
  await confirmDeparture(mio, 'Leave family', 'Leave');

  await expect(getHeading(mio, 'Set up your family')).toBeVisible();
  await expect.poll(() => findStoredKeys(mio, family.id)).toEqual([]);
  await expect(getTimelineRows(ken).getByRole('img', { name: 'Former member' })).toBeVisible();

  await openSettings(ken);
  const code = await ken.getByTestId('family-code').innerText();
  expect(code).not.toBe(family.code);
  await joinFamily(mio, 'Mio', code);
  await waitUntilSynced(mio);
  await expect(getTimelineRows(mio).getByRole('img', { name: 'Mio' })).toBeVisible();
  await expect(ken.getByText('Your partner', { exact: true })).toBeVisible();
});

test('a former member deletes the account, and the new partner’s phone drops their records', async ({
  openHome,
  openPhone,
}) => {
  const family = await seedTestFamily();
  const mio = await openHome(family.mioId);
  await logDiaper(mio);
  await waitUntilSynced(mio);
  await openSettings(mio);
  await confirmDeparture(mio, 'Leave family', 'Leave');
  await getHeading(mio, 'Set up your family').waitFor();
  const yui = await openPhone(createAccountId());
  await joinFamily(yui, 'Yui', (await readAdminDocument(`families/${family.id}`)).code);
  await waitUntilSynced(yui);
  await expect(getTimelineRows(yui)).toHaveCount(1);

  await confirmDeparture(mio, DELETE_LABEL, 'Delete permanently');

  await expect(getButton(mio, 'Continue with Google')).toBeVisible(DELETION_TIMEOUT);
  await expect(getTimelineRows(yui)).toHaveCount(0);
  expect(await findPathsContaining(family.mioId, [family.id])).toEqual([]);
});

test('deleting an account leaves the partner their own records and nothing of the user’s', async ({
  openHome,
}) => {
  const family = await seedGeneratedFamily();
  const [mioId, kenId] = family.parentIds;
  const [mio, ken] = [await openHome(mioId), await openHome(kenId)];
  const listOwnedBy = async (uid) =>
    Object.values(await readFamilyTree(family.id)).filter((record) =>
      OWNER_FIELDS.some((field) => record[field] === uid),
    );
  const expectedRecords = await listOwnedBy(kenId);
  await openSettings(mio);

  await confirmDeparture(mio, DELETE_LABEL, 'Delete permanently');
  await expect(mio.getByText('Your account and data have been deleted.')).toBeVisible(
    DELETION_TIMEOUT,
  );

  expect(await hasAuthAccount(mioId)).toBe(false);
  expect(await listOwnedBy(mioId)).toEqual([]);
  expect(await listOwnedBy(kenId)).toEqual(expect.arrayContaining(expectedRecords));
  expect(await findStoredKeys(mio, mioId)).toEqual([]);
  const ownerTexts = OWNER_FIELDS.map((field) => `"${field}":"${mioId}"`);
  for (const text of ['"displayName":"Mio"', ...ownerTexts]) {
    await expect.poll(() => findStoredKeys(ken, text)).toEqual([]);
  }
});

test('the last member’s leaving is interrupted, and finishes after a restart', async ({
  openPhone,
}) => {
  // No phone downloads `photos`, so these make the deletion long and keep the start-up short.
  const photos = Array.from({ length: DELETION_BATCH_SIZE + 1 }, () => ({}));
  const family = await seedTestFamily({ hasPartner: false, records: { photos } });
  const page = await openPhone(family.mioId);
  await page.route('**/continueDeletion', (route) => route.abort());
  await openSettings(page);
  await confirmDeparture(page, 'Leave family', 'Leave and delete');
  await expect(page.getByText('Deleting was interrupted')).toBeVisible(DELETION_TIMEOUT);
  expect(await readAdminDocument(`families/${family.id}`)).toMatchObject({ isDeleting: true });

  await page.unrouteAll();
  await restartApp(page);

  await expect(getHeading(page, 'Set up your family')).toBeVisible(DELETION_TIMEOUT);
  expect(await findPathsContaining(family.id, [family.id])).toEqual([]);
});

test('an unsent record outlasts a sign-out, unseen by the next person', async ({ openHome }) => {
  const [family, other] = [
    await seedTestFamily(),
    await seedTestFamily({ child: { name: 'Aoi' } }),
  ];
  const page = await openHome(family.mioId);
  await setOffline(page, true);
  await logDiaper(page);
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 record hasn’t been sent');
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Continue with Google').waitFor();
  await page.context().setOffline(false);

  await signIn(page, other.mioId);
  await expect(getButton(page, 'Aoi, switch child')).toBeVisible();
  await expect(getTimelineRows(page)).toHaveCount(0);
  expect(await findStoredKeys(page, 'Hana')).toEqual([]);

  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await signIn(page, family.mioId);
  await waitUntilSynced(page);
  await expect(getTimelineRows(page)).toHaveCount(1);
});
