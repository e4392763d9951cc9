import type { Page } from '@playwright/test';
import { aDate, aPlace } from '../packages/model/test/edits';
import { button, handOff, installed, link, tab, text } from './support/actions';
import { expect, inDays, LAPTOP, test, tourOf, type User } from './support/people';
import { TILE_COLOUR } from './support/tiles';

const marker = (page: Page, name: RegExp) =>
  button(page.getByRole('group', { name: 'Map of the tour' }), name);

async function openMap(admin: User) {
  const tour = await tourOf(admin);
  const places = [
    aPlace({ name: 'Nordhalle', city: 'Oslo', lat: 59.9, lng: 10.75 }),
    aPlace({ name: 'Le Quai', city: 'Geneva', lat: 46.2, lng: 6.15 }),
  ];
  const dates = places.map(({ id, city }, n) => aDate({ date: inDays(3 + n), city, venueId: id }));
  await admin.run(tour.tourId, 'date.import', { places, dates, items: [] });
  await admin.page.goto(tour.at('map'));
  return admin.page;
}

/** The colour on the screen, whatever drew it. */
async function colourAt(page: Page, x: number, y: number) {
  const png = (await page.screenshot({ clip: { x, y, width: 1, height: 1 } })).toString('base64');
  return page.evaluate(async (base64) => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.drawImage(
      await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))])),
      0,
      0,
    );
    return [...canvas.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, png);
}

test('near places cluster and part on a tap; the map pans, zooms and fits again', async ({
  user,
}) => {
  const page = await openMap(await user('Max Manager'));
  await marker(page, /^La Soierie · Today · 1 more place/).click();
  const quai = marker(page, /^Le Quai/);
  const before = (await quai.boundingBox())!;
  await page.mouse.move(200, 600);
  await page.mouse.down();
  await page.mouse.move(140, 640, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await quai.boundingBox())!.x - before.x)).toBe(-60);

  await quai.click();
  expect(await handOff(page, button(page, 'Navigate to Le Quai'))).toContain('46.2,6.15');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1200);
  await expect(marker(page, /more place/)).toBeVisible();
  await button(page, 'Fit the tour').click();
  await expect(marker(page, /^Nordhalle/)).toBeInViewport();
});

test('Streets asks for tiles only after a tap, and offline the outline stays and the list is offered', async ({
  user,
  tiles,
}) => {
  tiles.asked.length = 0;
  const page = await openMap(await user('Max Manager', LAPTOP));
  await expect(button(page, 'Streets')).toBeVisible();
  expect(tiles.asked).toEqual([]);
  await button(page, 'Streets').click();
  await expect.poll(() => colourAt(page, 400, 400), { timeout: 60_000 }).toEqual(TILE_COLOUR);
  await expect(text(page, 'OpenStreetMap')).toBeVisible();
  await expect(marker(page, /^Nordhalle/)).toBeVisible();

  await installed(page);
  await page.context().setOffline(true);
  await expect(text(page, 'OpenStreetMap')).toBeHidden();
  await page.reload();
  await expect(marker(page, /^Nordhalle/)).toBeVisible();
  await button(page, 'Show the list').click();
  await expect(link(page, 'Nordhalle')).toBeVisible();
});

test('a map that cannot be drawn falls back to the list', async ({ user }) => {
  const admin = await user('Max Manager');
  await admin.page.goto((await tourOf(admin)).day);
  await tab(admin.page, 'Map').waitFor();
  await admin.page.evaluate(() => {
    const create = document.createElementNS.bind(document);
    document.createElementNS = (space, name) => (name === 'g' ? null : create(space, name));
  });
  await tab(admin.page, 'Map').click();
  await expect(text(admin.page, 'The map could not be drawn')).toBeVisible();
  await expect(link(admin.page, 'La Soierie').last()).toBeVisible();
});
