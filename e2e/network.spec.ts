import { anItem } from '../packages/model/test/edits';
import {
  button,
  field,
  heading,
  installed,
  link,
  save,
  signInByEmail,
  text,
} from './support/actions';
import { expect, test, tourOf } from './support/people';

test('on plain HTTP and another host, one can sign in, write, copy, hear changes and keep a cache', async ({
  user,
  newPage,
  tto,
}) => {
  const admin = await user('Max Manager');
  const { tourId, lyon, day } = await tourOf(admin);
  const page = await newPage({ baseURL: `http://tour.test:${tto.port}`, permissions: [] });
  await page.goto(day);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await signInByEmail(page, tto, admin.email);

  await text(page, '21 quai des Fileuses').click({ delay: 900 });
  await expect(text(page, /^Copied$/)).toBeVisible();
  await link(page, 'Add item').click();
  await field(page, 'Title').press('ControlOrMeta+v');
  await save(page);
  await expect(link(page, '21 quai des Fileuses, Lyon')).toBeVisible();

  await page.route('**/changes*', (route) => route.abort());
  await admin.run(tourId, 'item.save', { item: anItem(lyon.id, { title: 'By the socket' }) });
  await expect(link(page, 'By the socket')).toBeVisible();
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.reload();
  await expect(link(page, 'By the socket')).toBeVisible();
});

test('a request that takes eight seconds shows the cached day and a banner, until a retry gets through', async ({
  user,
}) => {
  const ana = await user('Ana Alto', { serviceWorkers: 'block' });
  const { page } = ana;
  await page.goto((await tourOf(ana)).day);
  await expect(heading(page, 'Lyon')).toBeVisible();

  let stalled = true;
  await page.route(/\/(me|tours)\b/, (route) => stalled || route.continue());
  await page.reload();
  await expect(heading(page, 'Lyon')).toBeVisible();
  await expect(text(page, 'The server is slow to answer')).toBeVisible();
  stalled = false;
  await expect(text(page, 'The server is slow to answer')).toBeHidden({ timeout: 40_000 });
});

test('the app can be installed, and its sample tour opens offline on today', async ({ user }) => {
  const { page } = await user('Ana Alto');
  await page.goto('/');
  await button(page, 'Explore a sample tour').click();
  await expect(text(page, 'Room 214')).toBeVisible();
  await installed(page);
  const { installabilityErrors } = await (
    await page.context().newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await page.context().setOffline(true);
  await page.goto('/');
  await expect(page.getByRole('region', { name: 'Your next call' })).toBeVisible();
  await link(page, 'Edit date').click();
  await expect(button(page, 'Save')).toBeDisabled();
});
