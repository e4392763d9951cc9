import { only } from '@tto/model/audience';
import { anItem, aPerson } from '../packages/model/test/edits';
import {
  button,
  clipboard,
  dialog,
  field,
  heading,
  link,
  save,
  signInByEmail,
  text,
} from './support/actions';
import { expect, LAPTOP, test, tourOf } from './support/people';

test('a wrong code and a lost connection stay on the sign-in screen, and a retry works', async ({
  newPage,
  tto,
}) => {
  const page = await newPage();
  await page.goto('/');
  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await field(page, 'Email').fill('retry@example.org');
  await button(page, 'Continue with email').click();
  await expect(page.getByRole('alert')).toContainText('Try again');

  const code = await tto.codeFor('retry@example.org', () =>
    button(page, 'Continue with email').click(),
  );
  await expect(text(page, 'printed in the terminal')).toBeVisible();
  await field(page, 'Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('That code is wrong');
  await field(page, 'Six-digit code').fill(code);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'What is your name?')).toBeVisible();
});

test('someone who was added by hand joins by a personal link, once, and is warned before signing out', async ({
  user,
  newPage,
}) => {
  const admin = await user('Max Manager', LAPTOP);
  const { page } = admin;
  await page.goto((await tourOf(admin)).at('team'));
  await expect(text(page, 'Only this computer can reach the server')).toBeVisible();
  await link(page, 'Add person').click();
  await field(page, 'Name').fill('Dee Driver');
  await button(page, /^Country/).click();
  await field(page, 'Search').fill('france');
  await page.keyboard.press('Enter');
  await field(page, 'Phone').fill('06 39 98 01 23');
  await save(page);
  await link(page, 'Dee Driver').click();
  await expect(field(page, 'Phone')).toHaveValue('+33 6 39 98 01 23');
  await button(page, /^Make a personal link/).click();
  await expect(dialog(page).getByRole('img', { name: 'QR code' })).toBeVisible();
  await button(page, 'Copy link').click();
  const url = await clipboard(page);

  const phone = await newPage();
  await phone.goto(url);
  await phone.reload();
  await button(phone, 'Join as Dee Driver').click();
  await expect(heading(phone, 'Lyon')).toBeVisible();

  const latecomer = await newPage();
  await latecomer.goto(url);
  await expect(text(latecomer, 'This link has been used')).toBeVisible();

  await phone.goto('/account');
  await button(phone, 'Sign out').click();
  await expect(dialog(phone)).toContainText('This account has no sign-in address');
});

test('a join link survives signing in, and the admin ties the newcomer to the person they had entered', async ({
  user,
  newPage,
  tto,
}) => {
  const admin = await user('Max Manager');
  const { tourId, lyon, at } = await tourOf(admin);
  const drummer = aPerson({ name: 'The drummer' });
  await admin.run(tourId, 'person.save', drummer);
  await admin.run(tourId, 'item.save', {
    item: anItem(lyon.id, { title: 'Tune drums', private: true, assignees: only(drummer.id) }),
  });
  await admin.page.goto(at('team'));
  await button(admin.page, 'Copy link').click();

  const phone = await newPage();
  await phone.goto(await clipboard(admin.page));
  await signInByEmail(phone, tto, 'ines@example.org');
  await field(phone, 'Your name').fill('Inès');
  await button(phone, 'Continue').click();
  await button(phone, 'Join').click();
  await expect(text(phone, 'Nothing is planned yet')).toBeVisible();

  await button(admin.page, 'Already in my list').click();
  await button(dialog(admin.page), /^The drummer/).click();
  await expect(dialog(admin.page)).toContainText('1 schedule item');
  await button(admin.page, 'Merge').click();
  await expect(text(phone, /^Tune drums$/)).toBeVisible();
  await expect(text(admin.page, 'has joined the tour')).toHaveCount(0);
});

test('a second device signs in once the first confirms it, and signing out leaves nothing behind', async ({
  user,
  newPage,
}) => {
  const ana = await user('Ana Alto');
  await tourOf(ana);
  const laptop = await newPage(LAPTOP);
  await laptop.goto('/');
  await button(laptop, 'I am signed in on another device').click();
  const code = await text(laptop, /^\w{4} \w{4}$/)
    .first()
    .innerText();

  await ana.page.goto('/account');
  await button(ana.page, 'Sign in another device').click();
  await field(ana.page, 'Code shown on the new device').fill(code);
  await button(ana.page, 'Continue').click();
  await button(ana.page, 'Sign it in').click();
  await expect(link(laptop, 'Autumn Run')).toBeVisible();

  const stored = async () =>
    JSON.stringify(await laptop.context().storageState({ indexedDB: true }));
  await expect.poll(stored).toContain('Geneva');
  await laptop.goto('/account');
  await button(laptop, 'Sign out').click();
  await button(dialog(laptop), 'Sign out').click();
  await expect(heading(laptop, 'Sign in')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Geneva|Ana Alto|Autumn Run|"httpOnly"/);
});

test('a new admin gets the tools at once, and a removed one loses the tour at once', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { at, day } = await tourOf(admin, ana);
  await ana.page.goto(at('date/new'));
  await expect(text(ana.page, 'Not allowed')).toBeVisible();
  await ana.page.goto(day);

  const { page } = admin;
  await page.goto(at('team'));
  await link(page, 'Ana Alto').click();
  await button(page, 'Make admin').click();
  await button(dialog(page), 'Make admin').click();
  await expect(link(ana.page, 'Add item')).toBeVisible();

  await button(page, 'Remove from tour').click();
  await button(dialog(page), 'Remove').click();
  await expect(text(ana.page, 'You are not in this tour')).toBeVisible();
  await expect(text(page, '1 person')).toBeVisible();
});
