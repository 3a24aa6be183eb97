import { adminFirestore } from '../../dev/seed/admin';
import { seedTestFamily } from '../../test/support/seedTestFamily';
import { getButton, openRoute, setOffline } from '../support/actions';
import { defineScreenshots } from './capture';

defineScreenshots('settings', async ({ openHome, capture, translate, seedGeneratedFamily }) => {
  const family = await seedGeneratedFamily({ dayCount: 2 });
  const page = await openHome(family.parentIds[0]);
  const press = (key) => getButton(page, translate(key)).last().click();
  const goBack = () => page.evaluate(() => window.futaba.navigation.goBack());

  async function captureRoute(routeName, name) {
    await openRoute(page, routeName);
    await capture(page, name);
    await goBack();
  }

  async function captureGroup(key, name) {
    const heading = page.getByRole('heading', { name: translate(key), exact: true });
    await heading.evaluate((element) => element.scrollIntoView());
    await capture(page, name);
  }

  async function captureDialog(key, name) {
    await press(key);
    await capture(page, name);
    await press('common.cancel');
  }

  await openRoute(page, 'Settings');
  await capture(page, 'top');
  await captureRoute('ProfileSettings', 'profile');
  await captureRoute('HourlyRateSettings', 'rate');
  await captureRoute('ChildSettings', 'children');
  await captureRoute('Privacy', 'privacy');
  await captureRoute('DataSources', 'sources');
  await captureGroup('settings.notifications.title', 'preferences');
  await captureGroup('settings.about', 'account');

  await openRoute(page, 'LeaveFamily');
  await capture(page, 'leave');
  await captureDialog('account.leave.title', 'leave-dialog');
  await goBack();
  await openRoute(page, 'DeleteAccount');
  await capture(page, 'delete');
  await captureDialog('account.delete.title', 'delete-dialog');
  await goBack();

  await setOffline(page, true);
  await openRoute(page, 'ProfileSettings');
  await page
    .getByLabel(translate('onboarding.displayName'))
    .fill('Alexandria-Marguerite Featherstone');
  await press('common.save');
  await page.getByText(translate('settings.profile.detail')).scrollIntoViewIfNeeded();
  await capture(page, 'pending');
  await captureDialog('common.signOut', 'sign-out-unsent');
  await openRoute(page, 'LeaveFamily');
  await getButton(page, translate('account.leave.title')).last().scrollIntoViewIfNeeded();
  await capture(page, 'leave-offline');
});

defineScreenshots('deletion', async ({ openHome, capture, translate }) => {
  const family = await seedTestFamily({ hasPartner: false });
  const page = await openHome(family.mioId);
  const press = (key) => getButton(page, translate(key)).last().click();
  const waitForText = (key) => page.getByText(translate(key)).last().waitFor();
  const userRef = adminFirestore.doc(`users/${family.mioId}`);

  await openRoute(page, 'LeaveFamily');
  await capture(page, 'last-member');
  await press('account.leave.title');
  await capture(page, 'last-member-dialog');
  await page.route('**/leaveFamily', (route) => route.abort(), { times: 1 });
  await press('account.leave.lastMember.confirm');
  await waitForText('errors.network');
  await capture(page, 'leave-error');

  await userRef.update({ familyId: null });
  await waitForText('onboarding.title');
  await capture(page, 'family-setup');
  await press('account.delete.title');
  await capture(page, 'no-family');

  const pendingRoutes = [];
  await page.route('**/continueDeletion', (route) => pendingRoutes.push(route));
  await userRef.update({ isDeleting: true });
  await waitForText('account.progress.starting');
  await capture(page, 'progress');
  await pendingRoutes[0].abort();
  await waitForText('account.progress.interrupted');
  await capture(page, 'interrupted');
  await page.context().setOffline(true);
  await press('common.retry');
  await capture(page, 'offline');
});
