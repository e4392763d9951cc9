/** The specification's acceptance checks, each under its number. */
import { registerDevice, saveProfile } from '@tto/model/api/account';
import { anItem, aPlace, aRoom, aStay } from '../packages/model/test/edits';
import {
  button,
  chooseFile,
  choosePlace,
  clipboard,
  dialog,
  field,
  handOff,
  heading,
  installed,
  link,
  save,
  signInByEmail,
  tab,
  text,
} from './support/actions';
import { expectDrawn, pdfOf } from './support/pdf';
import { allowPushes, deliverAndTap } from './support/web-push';
import { expect, inDays, test, tourOf } from './support/people';

test('1. a new user creates a tour, and is its admin', async ({ newPage, tto }) => {
  const page = await newPage();
  await page.goto('/');
  await signInByEmail(page, tto, 'new.user@example.org');
  await field(page, 'Your name').fill('Nora New');
  await button(page, 'Continue').click();

  await expect(heading(page, 'My tours')).toBeVisible();
  await button(page, 'Create tour').click();
  await button(page, 'Create').click();
  await expect(page.getByRole('alert')).toHaveText('Fill this in.');
  await field(page, 'Tour name').fill('Autumn Run');
  await button(page, 'Create').click();
  await expect(text(page, 'No dates yet').last()).toBeVisible();
  await expect(link(page, 'Add date')).toBeVisible();

  await tab(page, 'More').click();
  await link(page, 'My tours').click();
  await expect(link(page, 'Autumn Run')).toContainText('Admin');
});

test('2. a second user joins with the code, as a member', async ({ user }) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  await admin.page.goto(`/t/${await admin.createTour()}/team`);
  const code = await text(
    admin.page.getByRole('group', { name: 'Invite code' }),
    /^[A-Z\d]{6}$/,
  ).innerText();

  await ana.page.goto('/');
  await link(ana.page, 'Join with code').click();
  await field(ana.page, 'Invite code').fill('OOOOOO');
  await button(ana.page, 'Join').click();
  await expect(ana.page.getByRole('alert')).toHaveText('Code not found');
  await field(ana.page, 'Invite code').fill(code.toLowerCase());
  await button(ana.page, 'Join').click();
  await expect(text(ana.page, 'No dates yet')).toBeVisible();
  await expect(text(ana.page, 'Add date')).toHaveCount(0);

  await expect(text(admin.page, 'Ana Alto has joined the tour.')).toBeVisible();
  await tab(admin.page, 'Contacts').click();
  await expect(link(admin.page, 'Ana Alto')).toContainText('Member');
});

test('3. a date with a venue from search gets a pin, and reaches the member’s list by itself', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const tourId = await admin.createTour();
  await ana.join(admin, tourId);
  await ana.page.goto(`/t/${tourId}`);
  await expect(text(ana.page, 'No dates yet')).toBeVisible();

  const { page } = admin;
  await page.goto(`/t/${tourId}`);
  await link(page, 'Add date').click();
  await field(page, 'Date').fill('15 oct 2031');
  await choosePlace(page, 'Venue', '21 quai des fileuses', 'Search online');
  await button(dialog(page), /^La Soierie/).click();
  await expect(field(page, 'City')).toHaveValue('Lyon');
  await expect(button(page, 'Time zone: Paris time (CEST)')).toBeVisible();
  await save(page);

  await expect(link(ana.page, 'Lyon')).toContainText('La Soierie', { timeout: 5000 });
  await tab(ana.page, 'Map').click();
  await button(ana.page.getByRole('group', { name: 'Map of the tour' }), /^La Soierie/).click();
  await expect(button(ana.page, 'Navigate to La Soierie')).toBeVisible();
  await link(ana.page, 'Open day').click();
  await expect(heading(ana.page, 'Lyon')).toBeVisible();
});

test('4. an item for one member is shown to another only under "Show all"', async ({ user }) => {
  const [admin, ana, ben] = [
    await user('Max Manager'),
    await user('Ana Alto'),
    await user('Ben Bass'),
  ];
  const { day } = await tourOf(admin, ana, ben);
  for (const { page } of [admin, ana, ben]) await page.goto(day);

  await link(admin.page, 'Add item').click();
  await field(admin.page, 'Title').fill('Vocal warm-up');
  await field(admin.page, 'Start').fill('4.30pm');
  await admin.page.getByRole('radio', { name: 'Selected people' }).click();
  await admin.page.getByRole('checkbox', { name: 'Ana Alto' }).click();
  await save(admin.page);

  await expect(text(ana.page, /^Vocal warm-up$/)).toBeVisible();
  await expect(text(ana.page, '16:30').last()).toBeVisible();
  await expect(text(ben.page, 'Nothing for you')).toBeVisible();
  await expect(text(ben.page, 'Vocal warm-up')).toHaveCount(0);
  await ben.page.getByRole('switch', { name: 'Show all' }).click();
  await expect(text(ben.page, 'Vocal warm-up')).toBeVisible();
});

test('5. a member sees their room number, and nobody else’s', async ({ user }) => {
  const [admin, ana, ben] = [
    await user('Max Manager'),
    await user('Ana Alto'),
    await user('Ben Bass'),
  ];
  const { day } = await tourOf(admin, ana, ben);
  for (const { page } of [admin, ana, ben]) await page.goto(day);

  const { page } = admin;
  await link(page, 'Add lodging').click();
  await choosePlace(page, 'Hotel', 'Hôtel des Fuseaux, 8 rue des Tisseurs', /^Use “/);
  await button(page, 'Add room').click();
  await button(page, /^Occupants/).click();
  await dialog(page).getByRole('checkbox', { name: 'Ana Alto' }).click();
  await button(page, 'Done').click();
  await field(page, 'Room number').fill('214');
  await save(page);

  await expect(text(ana.page, 'Room 214')).toBeVisible();
  await expect(text(ben.page, 'Hôtel des Fuseaux')).toBeVisible();
  await ben.page.getByRole('switch', { name: 'Show all' }).click();
  await expect(text(ben.page, '214')).toHaveCount(0);
});

test('6. a long press copies an address', async ({ user }) => {
  const ana = await user('Ana Alto');
  await ana.page.goto((await tourOf(ana)).day);
  await text(ana.page, '21 quai des Fileuses').click({ delay: 900 });
  await expect(text(ana.page, 'Copied')).toBeVisible();
  expect(await clipboard(ana.page)).toBe('21 quai des Fileuses, Lyon');
});

test('7. a single press on a phone number offers Copy', async ({ user }) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  await admin.api.call(saveProfile, { body: { phone: '+33639980123' } });
  await ana.page.goto((await tourOf(admin, ana)).at('contacts'));
  await button(ana.page, '+33 6 39 98 01 23').click();
  await button(dialog(ana.page), 'Copy').click();
  await expect(text(ana.page, 'Copied')).toBeVisible();
  expect(await clipboard(ana.page)).toBe('+33639980123');
});

test('8. Navigate opens the maps app at the venue', async ({ user }) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  await page.goto(`/t/${await admin.createTour()}/date/new`);
  await field(page, 'Date').fill('15/10/2031');
  await choosePlace(page, 'Venue', 'olympia paris', 'L’Olympia');
  await expect(field(page, 'Address')).toHaveValue('28 boulevard des Capucines, 75009 Paris');
  await expect(text(page, 'Check it before you save')).toBeVisible();
  await save(page);

  const opened = await handOff(page, button(page, 'Navigate to L’Olympia'));
  expect(opened).toMatch(/^https:\/\/(www\.google\.com|maps\.apple\.com)\/.*=48\.8702,2\.3283/);
});

test('9. a member requests two places, and sees the approval with its reply', async ({ user }) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { day, at } = await tourOf(admin, ana);
  await admin.page.goto(at('invitations'));
  await ana.page.goto(day);
  await link(ana.page, 'Request guest places').click();
  await field(ana.page, 'Guest name').fill('Rosa and Lee');
  await ana.page.getByRole('radio', { name: '2', exact: true }).click();
  await button(ana.page, 'Send request').click();
  await expect(text(ana.page, 'Pending')).toBeVisible();

  await expect(text(admin.page, '2 places · asked by Ana Alto')).toBeVisible();
  await button(admin.page, 'Answer: Rosa and Lee').click();
  await field(admin.page, 'Reply (optional)').fill('At the box office');
  await button(admin.page, 'Approve').click();
  await expect(text(ana.page, /^Approved$/)).toBeVisible();
  await expect(text(ana.page, 'Reply: At the box office')).toBeVisible();
  await expect(button(ana.page, 'Cancel request')).toHaveCount(0);
});

test('10. a 3 MB PDF is uploaded, opened and shared, and a 30 MB file is rejected', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { at } = await tourOf(admin, ana);
  const pdf = await pdfOf(['Stage plot', 'Input list'], 3_000_000);
  const { page } = admin;
  await page.goto(at('documents'));
  await link(page, 'Upload').click();
  await chooseFile(page, 'Choose a file', 'Film.pdf', Buffer.alloc(30_000_000), 'application/pdf');
  await expect(page.getByRole('alert')).toContainText('the limit is 25 MB');
  await chooseFile(page, 'Choose a file', 'Rider.pdf', pdf, 'application/pdf');
  await page.route('**/files/**', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Try again');
  await save(page);

  // The share sheet is the device's, and a desktop Chromium has none.
  await ana.page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, size }] }) => void (window.shared = { name, size });
  });
  await ana.page.goto(at('documents'));
  await link(ana.page, 'Rider').click();
  await expect(text(ana.page, '2 pages')).toBeVisible();
  await expectDrawn(ana.page, 'Stage plot');
  await button(ana.page, 'Share').click();
  await expect
    .poll(() => ana.page.evaluate(() => window.shared))
    .toEqual({ name: 'Rider.pdf', size: pdf.length });
});

test('11. offline, a synced day and an opened document still show, and Save is blocked', async ({
  user,
}) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { tourId, geneva, lyon, at } = await tourOf(admin, ana);
  const hotel = aPlace({ name: 'Hôtel des Fuseaux' });
  const lodging = aStay(hotel.id, { checkInDate: inDays(0), checkOutDate: inDays(2) });
  await admin.run(tourId, 'lodging.save', {
    lodging,
    place: hotel,
    rooms: [aRoom([(await ana.membership(tourId)).id])],
    removedRooms: [],
  });
  await admin.run(tourId, 'item.save', {
    item: anItem(geneva.id, { title: 'Lobby call', start: '09:00' }),
  });

  const rider = await admin.addDocument(tourId, { title: 'Rider' }, await pdfOf(['Stage plot']));
  await ana.page.goto(at(`view/${rider.id}`));
  await expectDrawn(ana.page, 'Stage plot');

  for (const { page } of [admin, ana]) {
    await page.goto('/');
    await expect(text(page, 'Room 214').or(text(page, 'Rooming list'))).toBeVisible();
    await installed(page);
    await page.context().setOffline(true);
  }

  await ana.page.goto('/');
  await expect(heading(ana.page, 'Lyon')).toBeVisible();
  await expect(ana.page.getByRole('region', { name: 'Your next call' })).toContainText(
    'Lobby call',
  );
  await expect(text(ana.page, 'Room 214')).toBeVisible();
  await expect(text(ana.page, "You're offline")).toBeVisible();
  await expect(text(ana.page, 'Last synced').last()).toBeVisible();
  await tab(ana.page, 'Documents').click();
  await link(ana.page, /Rider.*Saved offline/).click();
  await expectDrawn(ana.page, 'Stage plot');

  const { page } = admin;
  await page.goto(at(`item/new?date=${lyon.id}`));
  await field(page, 'Title').fill('Typed in a tunnel');
  await expect(button(page, 'Save')).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await save(page);
  await expect(text(page, 'Typed in a tunnel')).toBeVisible();
});

test('12. a notice to all is pushed to each member, and is unread in their inbox', async ({
  user,
  pushServices,
}) => {
  const [admin, ana, ben] = [
    await user('Max Manager'),
    await user('Ana Alto'),
    await user('Ben Bass'),
  ];
  const { at, day } = await tourOf(admin, ana, ben);
  const phone = `ExponentPushToken[${ben.userId}]`;
  await ben.api.call(registerDevice, { body: { token: phone } });
  const browser = pushServices.subscription();
  await allowPushes(ana.page, browser);
  const registered = ana.page.waitForResponse('**/devices');
  await ana.page.goto(day);
  await registered;

  const { page } = admin;
  await page.goto(at('notifications'));
  await link(page, 'New notice').click();
  await field(page, 'Title').fill('Bus leaves at nine');
  await field(page, 'Message').fill('The door code is 4711.');
  await button(page, 'Send').click();
  await expect(text(page, 'Read by 0 of 2')).toBeVisible();

  const pushed = { title: 'Autumn Run', body: 'Bus leaves at nine' };
  await expect.poll(() => pushServices.pushesTo(phone)).toMatchObject([pushed]);
  await expect.poll(() => pushServices.pushesTo(browser.endpoint)).toMatchObject([pushed]);
  for (const member of [ben, ana]) {
    await member.page.goto(at('notifications'));
    await expect(link(member.page, 'Bus leaves at nine')).toContainText('Unread');
  }

  expect(await deliverAndTap(ana.page, pushServices.pushesTo(browser.endpoint)[0])).toEqual(pushed);
  await expect(text(ana.page, 'The door code is 4711.')).toBeVisible();
  await expect(text(page, 'Read by 1 of 2')).toBeVisible();
  await link(ben.page, 'Bus leaves at nine').click();
  await expect(text(page, 'Read by 2 of 2')).toBeVisible();
});
