import { createAccountId } from '../../test/support/factories';
import { getButton, pickDate } from '../support/actions';
import { signIn } from '../support/fixtures';
import { defineScreenshots } from './capture';
import { createButtonPresser } from './pressButton';

defineScreenshots('onboarding', async ({ openPhone, capture, translate }) => {
  const page = await openPhone(null);
  const press = createButtonPresser(page, translate);
  await capture(page, 'sign-in');

  await page.context().setOffline(true);
  await signIn(page, createAccountId());
  await getButton(page, translate('common.retry')).waitFor();
  await capture(page, 'sign-in-offline');
  await page.context().setOffline(false);

  await signIn(page, createAccountId());
  await page.getByText(translate('onboarding.title')).waitFor();
  await capture(page, 'setup');

  await press('onboarding.join.title');
  await page.getByLabel(translate('onboarding.displayName')).fill('Mio');
  await page.getByLabel(translate('family.code')).fill('ZZZZ22');
  await press('onboarding.join.submit');
  await page.getByText(translate('errors.familyNotFound')).waitFor();
  await capture(page, 'join-error');

  await press('common.back');
  await press('onboarding.create.title');
  await capture(page, 'create');
  await page.getByLabel(translate('onboarding.displayName')).fill('Mio');
  await press('onboarding.create.submit');

  await page.getByRole('dialog').waitFor();
  await capture(page, 'child-form');
  await press('common.save');
  await capture(page, 'child-form-error');
  await press('common.close');
  await capture(page, 'invitation');
  await press('family.continue');
  await capture(page, 'home-no-child');

  await press('children.add');
  await page.getByLabel(translate('children.name'), { exact: true }).fill('Hana');
  await pickDate(page, translate('children.birthDate'), '2024-12-01');
  await page.getByRole('radio', { name: translate('children.sexes.f') }).click();
  await press('common.save');
  await capture(page, 'home-empty');
});
