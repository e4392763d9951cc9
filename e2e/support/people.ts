/** Each person has a browser of their own, and an API client for setting a scene. */
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { addDays } from '@tto/model/calendar';
import { showDayAt } from '@tto/model/time';
import type { Person } from '../../apps/server/test/person';
import { startPhoton } from '../../apps/server/test/photon-stand-in';
import { startPushServices } from '../../apps/server/test/push-stand-in';
import { startTiles } from './tiles';
import { aDate, aPlace } from '../../packages/model/test/edits';
import { startTto, type Tto } from './server';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
export const LAPTOP = { viewport: { width: 1440, height: 900 }, hasTouch: false };

/** Far from the tours, so that a time shown in the device's zone would be wrong. */
const DEFAULTS = {
  ...PHONE,
  locale: 'en-GB',
  timezoneId: 'America/Chicago',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export type User = Person & { page: Page };

export const inDays = (days: number) => addDays(showDayAt(Date.now(), 'Europe/Paris'), days);

/** A service that is out of reach, on loopback for as long as a worker runs. */
const standIn = (start) => [
  async ({}, use) => {
    const service = await start();
    await use(service);
    service.close();
  },
  { scope: 'worker' },
];

export const test = base.extend<
  {
    newPage(options?: BrowserContextOptions): Promise<Page>;
    user(name: string, options?: BrowserContextOptions): Promise<User>;
  },
  {
    tto: Tto;
    pushServices: Awaited<ReturnType<typeof startPushServices>>;
    tiles: Awaited<ReturnType<typeof startTiles>>;
    photon: Awaited<ReturnType<typeof startPhoton>>;
  }
>({
  photon: standIn(startPhoton),
  pushServices: standIn(startPushServices),
  tiles: standIn(startTiles),

  tto: [
    async ({ photon, pushServices, tiles }, use) => {
      const tto = await startTto({
        PHOTON_URL: photon.url,
        MAP_STYLE_URL: `${tiles.url}/style`,
        EXPO_BASE_URL: pushServices.url,
        WEB_PUSH_ORIGIN: pushServices.url,
      });
      await use(tto);
      await tto.stop();
    },
    { scope: 'worker' },
  ],

  async newPage({ browser, tto }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ ...DEFAULTS, baseURL: tto.url, ...options });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(error.error().stack ?? ''));
      return context.newPage();
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },

  async user({ newPage, tto }, use) {
    await use(async (displayName, options) => {
      const person = await tto.person(displayName);
      const page = await newPage(options);
      await page.request.post('/auth/session', {
        data: await tto.proofFor(person.email),
        headers: { 'x-cookie-session': '1' },
      });
      return Object.assign(person, { page });
    });
  },
});

/** A tour that plays Lyon today and Geneva tomorrow. */
export async function tourOf(admin: Person, ...members: Person[]) {
  const tourId = await admin.createTour();
  for (const member of members) await member.join(admin, tourId);
  const venue = aPlace();
  const lyon = aDate({ date: inDays(0), venueId: venue.id });
  const geneva = aDate({
    date: inDays(1),
    city: 'Geneva',
    country: 'CH',
    timeZone: 'Europe/Zurich',
  });
  await admin.run(tourId, 'date.import', { places: [venue], dates: [lyon, geneva], items: [] });
  const at = (page: string) => `/t/${tourId}/${page}`;
  return { tourId, venue, lyon, geneva, at, day: at(`dates/${lyon.id}`) };
}

export { expect };
