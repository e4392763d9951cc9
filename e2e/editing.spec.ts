import { aDate, anItem, aPlace, aRoom, aStay } from '../packages/model/test/edits';
import {
  button,
  chooseFile,
  choosePlace,
  dialog,
  field,
  handOff,
  heading,
  link,
  save,
  tab,
  text,
} from './support/actions';
import { expect, inDays, LAPTOP, test, tourOf } from './support/people';

test('the second of two admins keeps their draft, and sees both values', async ({ user }) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  const { tourId, lyon, at } = await tourOf(admin);
  const item = anItem(lyon.id);
  const { version } = await admin.run(tourId, 'item.save', { item });
  await page.goto(at(`item/${item.id}`));
  await field(page, 'Start').fill('1700');

  await admin.run(tourId, 'item.save', {
    item: { ...item, version, start: '15:00', title: 'Line check' },
  });
  await button(page, 'Save').click();
  await expect(text(page, 'They saved: 15:00')).toBeVisible();
  await expect(field(page, 'Start')).toHaveValue('17:00');
  await save(page);
  expect((await admin.rows(tourId)).get('scheduleItem', item.id)).toMatchObject({
    start: '17:00',
    title: 'Line check',
  });
});

test('times stay as they were typed, whatever the device’s zone', async ({ user }) => {
  const admin = await user('Max Manager', { timezoneId: 'Europe/London', locale: 'en-US' });
  const { page } = admin;
  const tourId = await admin.createTour();
  const date = aDate({ date: '2031-02-12', city: 'Kolkata', timeZone: 'Asia/Kolkata' });
  const item = anItem(date.id, { start: '11:00', end: '13:00' });
  await admin.run(tourId, 'date.import', { places: [], dates: [date], items: [item] });
  await page.goto(`/t/${tourId}/dates/${date.id}`);
  for (let saves = 0; saves < 2; saves++) {
    await link(page, 'Soundcheck').click();
    await save(page);
  }
  await expect(link(page, 'Soundcheck')).toContainText(/11:00\sAM.*until 1:00\sPM/);
  await expect(text(page, 'Kolkata time (IST)')).toBeVisible();
  await expect(text(page, 'Wed Feb 12')).toBeVisible();
});

test('the editor proposes the night after, and refuses a time that the clocks skip', async ({
  user,
}) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  const tourId = await admin.createTour();
  const date = aDate({ date: '2027-03-27' });
  await admin.run(tourId, 'date.save', { date });
  await page.goto(`/t/${tourId}/item/new?date=${date.id}`);
  await field(page, 'Title').fill('Bus call');
  await field(page, 'Start').fill('half two');
  await button(page, 'Save').click();
  await expect(text(page, 'Type a time such as')).toBeVisible();
  await field(page, 'Start').fill('2h30');
  await expect(page.getByRole('radio', { name: 'on Sun 28 Mar' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(text(page, 'This time does not exist').first()).toBeVisible();
  await field(page, 'Start').fill('0115');
  await save(page);
  await expect(link(page, 'Bus call')).toContainText('01:15+1');
});

test('a pasted link sets the pin and the zone, and a retyped address drops the pin', async ({
  user,
}) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  const tourId = await admin.createTour();
  await page.goto(`/t/${tourId}/date/new`);
  await button(page, 'Save').click();
  await expect(text(page, 'Check the marked fields')).toBeVisible();
  await field(page, 'Date').fill('3 may 2031');
  await choosePlace(
    page,
    'Venue',
    'https://www.google.com/maps/place/Desert+Bowl/@33,-112,9z/data=!3d33.45!4d-112.07',
    'Use this pin',
  );
  await expect(button(page, 'Time zone: Phoenix time (MST)')).toBeVisible();
  await field(page, 'Address').fill('1 First Street');
  await save(page);
  expect(await handOff(page, button(page, 'Navigate to Desert Bowl'))).toContain('33.45,-112.07');

  await link(page, 'Edit date').click();
  await link(page, 'Edit place').click();
  await field(page, 'Address').fill('9 Other Road');
  await button(page, 'Save').click();
  await expect(heading(page, 'Edit date')).toBeVisible();
  await save(page);
  expect(await handOff(page, button(page, 'Navigate to Desert Bowl'))).toContain(
    '9%20Other%20Road%2C%20Phoenix',
  );
});

test('leaving a form asks first, and a deletion says what goes with it', async ({ user }) => {
  const admin = await user('Max Manager', LAPTOP);
  const { page } = admin;
  const { tourId, lyon, day } = await tourOf(admin);
  await admin.run(tourId, 'item.save', { item: anItem(lyon.id) });
  await page.goto(day);
  await link(page, 'Edit date').click();
  await field(page, 'City').fill('Villeurbanne');
  for (const leave of [
    () => button(page, 'Back').click(),
    () => tab(page, 'Contacts').click(),
    () => page.goBack(),
  ]) {
    await leave();
    await button(dialog(page), 'Cancel').click();
    await expect(field(page, 'City')).toHaveValue('Villeurbanne');
  }

  await button(page, 'Delete date').click();
  await expect(dialog(page)).toContainText('With it go: 1 schedule item.');
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'Geneva')).toBeVisible();
  await expect(link(page, 'Lyon')).toHaveCount(0);
});

test('rooms, stays, items and venues can be changed and taken away again', async ({ user }) => {
  const [admin, ana] = [await user('Max Manager'), await user('Ana Alto')];
  const { page } = admin;
  const { tourId, lyon, day } = await tourOf(admin, ana);
  const place = aPlace({ name: 'Hôtel des Fuseaux' });
  const rooms = [aRoom([(await ana.membership(tourId)).id]), aRoom([], { roomNumber: '300' })];
  await admin.run(tourId, 'lodging.save', {
    place,
    lodging: aStay(place.id, { checkInDate: inDays(0), checkOutDate: inDays(1) }),
    rooms,
    removedRooms: [],
  });
  await admin.run(tourId, 'item.save', { item: anItem(lyon.id) });
  for (const person of [admin, ana]) await person.page.goto(day);

  await link(page, 'Hôtel des Fuseaux').click();
  await expect(field(page, 'Room number')).toHaveCount(2);
  const numbers = await field(page, 'Room number').evaluateAll((inputs) =>
    inputs.map(({ value }) => value),
  );
  await button(page, 'Remove room').nth(numbers.indexOf('300')).click();
  await field(page, 'Room number').fill('215');
  await save(page);
  await expect(text(ana.page, 'Room 215')).toBeVisible();
  expect((await admin.rows(tourId)).all('roomAssignment')).toHaveLength(1);

  for (const [name, action] of [
    ['Hôtel des Fuseaux', 'Delete lodging'],
    ['Soundcheck', 'Delete item'],
  ]) {
    await link(page, name).click();
    await button(page, action).click();
    await button(dialog(page), 'Delete').click();
    await expect(text(ana.page, name)).toHaveCount(0);
  }

  await link(page, 'Edit date').click();
  await choosePlace(page, 'Venue', 'A mistake', /^Use “/);
  await button(page, 'Clear Venue').click();
  await save(page);
  await expect(text(ana.page, 'La Soierie')).toHaveCount(0);
  expect((await admin.rows(tourId)).all('place')).toHaveLength(2);
});

test('a CSV is previewed, asks what it must, and is added once', async ({ user }) => {
  const admin = await user('Max Manager', LAPTOP);
  const { page } = admin;
  const sheet =
    '\ufeffcity;date;cancel;place;x;y\nGlendale;03.05.2031;false;Desert Bowl;-112.26;33.53\nGlendale;04.05.2031;false;Desert Bowl;-122.26;33.53\nVienna;09.05.2031;true;Flusshalle;16.42;48.21\n';
  await page.goto(`/t/${await admin.createTour()}`);
  const preview = async () => {
    await tab(page, 'Import dates').click();
    await chooseFile(page, 'Choose a file', 'routing.csv', sheet);
    await page.getByRole('radio', { name: 'Day first: 3 May' }).click();
  };
  await preview();
  await expect(text(page, '3 dates · 1 cancelled')).toBeVisible();
  await expect(text(page, 'Line 3: The coordinates')).toBeVisible();
  await button(page, 'Add 3 dates').click();
  await expect(text(page, 'Glendale time (MST)')).toBeVisible();
  await expect(text(link(page, 'Vienna'), 'Vienna')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );
  await preview();
  await expect(button(page, 'Nothing to add')).toBeDisabled();
});

test('a long list opens at today, and arrows and swipes go from day to day', async ({ user }) => {
  const admin = await user('Max Manager');
  const { page } = admin;
  const tourId = await admin.createTour();
  const dates = Array.from({ length: 200 }, (_, n) =>
    aDate({ date: inDays(n - 120), city: `City ${n}` }),
  );
  await admin.run(tourId, 'date.import', { places: [], dates, items: [] });
  await page.goto(`/t/${tourId}/dates`);
  await expect(link(page, 'Today')).toBeInViewport({ ratio: 1 });
  await link(page, 'Today').click();
  await button(page, 'Next day').click();
  await expect(heading(page, 'City 121')).toBeVisible();

  const touch = await page.context().newCDPSession(page);
  for (const [type, touchPoints] of [
    ['touchStart', [{ x: 320, y: 600 }]],
    ['touchMove', [{ x: 90, y: 610 }]],
    ['touchEnd', []],
  ]) {
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await expect(heading(page, 'City 122')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`${dates[122].id}$`));
});
