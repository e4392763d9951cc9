import { getAccount } from '@tto/model/api/account';
import { button, dialog, field, handOff, heading, link, save, tab, text } from './support/actions';
import { expect, test, tourOf } from './support/people';
import { allowPushes } from './support/web-push';

test('the theme and the maps app are kept, and a blocked permission is explained', async ({
  user,
}) => {
  const ana = await user('Ana Alto');
  const { page } = ana;
  const { at, day } = await tourOf(ana);
  await page.goto(at('settings'));
  await expect(text(page, 'Notifications are blocked')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Waze' }).click();
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState({ indexedDB: true })))
    .toContain('waze');
  await page.goto(day);
  await expect(heading(page, 'Lyon')).toHaveCSS('color', 'rgb(243, 243, 241)');
  expect(await handOff(page, button(page, 'Navigate to La Soierie'))).toContain(
    'waze.com/ul?ll=45.77,4.83',
  );
});

test('turning notifications off tells the server', async ({ user, pushServices }) => {
  const ana = await user('Ana Alto');
  await allowPushes(ana.page, pushServices.subscription());
  await ana.page.goto((await tourOf(ana)).at('settings'));
  const toggle = ana.page.getByRole('switch', { name: 'Notifications' });
  await expect(toggle).toBeChecked();
  const [request] = await Promise.all([ana.page.waitForRequest('**/devices'), toggle.click()]);
  expect(request.method()).toBe('DELETE');
  await expect(toggle).not.toBeChecked();
});

test('an organizer who is linked to a date shows on it, and is found by a number as dialled at home', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { day } = await tourOf(admin, ana);
  for (const { page } of [admin, ana]) await page.goto(day);
  await link(admin.page, 'Add organizer').click();
  await field(admin.page, 'Name').fill('Zoé Régie');
  await field(admin.page, 'Phone').fill('06 39 98 01 23');
  await save(admin.page);

  const { page } = ana;
  await expect(button(page, 'Call Zoé Régie')).toBeVisible();
  await expect(button(page, 'Email Zoé Régie')).toHaveCount(0);
  await tab(page, 'Contacts').click();
  await field(page, 'Search contacts').fill('06 39 98');
  await expect(button(page, '+33 6 39 98 01 23')).toBeVisible();
  await expect(text(page, 'Max Manager')).toHaveCount(0);
});

test('the last admin cannot leave; a member can; and an account can be deleted', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { at } = await tourOf(admin, ana);
  for (const { page } of [admin, ana]) await page.goto(at('settings'));
  await expect(button(admin.page, 'Leave tour')).toBeDisabled();
  await button(ana.page, 'Leave tour').click();
  await button(dialog(ana.page), 'Leave tour').click();
  await expect(text(ana.page, 'No tours yet')).toBeVisible();

  const { page } = admin;
  await button(page, /^Rename tour/).click();
  await field(page, 'Tour name').fill('Winter Run');
  await save(page);
  await button(page, 'Delete tour').click();
  await expect(dialog(page)).toContainText('Delete Winter Run?');
  await button(dialog(page), 'Delete tour').click();

  await link(page, 'Account').click();
  await button(page, 'Sign out Unnamed device').click();
  await button(page, 'Sign it out').click();
  await expect
    .poll(() => admin.api.call(getAccount).catch((error) => error.code))
    .toBe('signedOut');
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
});
