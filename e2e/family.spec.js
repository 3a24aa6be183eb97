import { createAccountId } from '../test/support/factories';
import { seedTestFamily } from '../test/support/seedTestFamily';
import { getButton, joinFamily, pickDate } from './support/actions';
import { expect, test, waitUntilSynced } from './support/fixtures';

test('acceptance 1: a parent joins with the code in lowercase and sees the children', async ({
  openPhone,
}) => {
  const mio = await openPhone(createAccountId());
  await mio.getByRole('button', { name: /^Create a family/ }).click();
  await mio.getByLabel('Your name').fill('Mio');
  await getButton(mio, 'Create family').click();
  await mio.getByLabel('Name', { exact: true }).fill('Hana');
  await pickDate(mio, 'Birth date', '2025-03-01');
  await mio.getByRole('radio', { name: 'Girl' }).click();
  await getButton(mio, 'Save').click();
  const code = await mio.getByTestId('family-code').innerText();

  const ken = await openPhone(createAccountId());
  await joinFamily(ken, 'Ken', code.toLowerCase());

  await expect(getButton(ken, 'Hana, switch child')).toBeVisible();
  await expect(ken.getByText('You and Mio are linked')).toBeVisible();
  await expect(mio.getByRole('heading', { name: 'You’re linked' })).toBeVisible();
});

test('acceptance 2: a third user is told that the family is full', async ({ openPhone }) => {
  const family = await seedTestFamily();
  const page = await openPhone(createAccountId());
  await joinFamily(page, 'Yui', family.code);
  await expect(page.getByText('Family is full')).toBeVisible();
});

test('an unknown ID shows "Family not found" and keeps the input', async ({ openPhone }) => {
  const page = await openPhone(createAccountId());
  await joinFamily(page, 'Yui', 'OO11II');
  await expect(page.getByText('Family not found')).toBeVisible();
  await expect(page.getByLabel('Family ID')).toHaveValue('OO11II');
});

test('acceptance 6: turning solids on adds the food button', async ({ openHome }) => {
  const family = await seedTestFamily();
  const page = await openHome(family.mioId);
  const foodButton = page.getByRole('button', { name: /^Log food/ });
  await expect(page.getByRole('button', { name: /^Log bottle/ })).toBeVisible();
  await expect(foodButton).toBeHidden();

  await getButton(page, 'Hana, switch child').click();
  await getButton(page, 'Edit Hana').click();
  await page.getByRole('switch', { name: 'Started solids' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Close').click();

  await expect(foodButton).toBeVisible();
});

test('a birth date saved in Los Angeles is the same date in Tokyo', async ({ openHome }) => {
  const family = await seedTestFamily();
  const mio = await openHome(family.mioId, { timezoneId: 'America/Los_Angeles' });
  await getButton(mio, 'Hana, switch child').click();
  await getButton(mio, 'Edit Hana').click();
  await pickDate(mio, 'Birth date', '2025-03-01');
  await getButton(mio, 'Save').click();
  await expect(getButton(mio, 'Save')).toBeHidden();
  await waitUntilSynced(mio);

  const ken = await openHome(family.kenId);
  await getButton(ken, 'Hana, switch child').click();
  await getButton(ken, 'Edit Hana').click();
  await expect(getButton(ken, 'Birth date: 1 March 2025')).toBeVisible();
});
