import { randomUUID } from 'node:crypto';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Api } from '@tto/client/api';
import { createSampleTour, issueLink } from '@tto/model/api/tours';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { createElement } from 'react';
import { account } from '@/data/account';
import { Person } from '../../server/test/person';

configure({ asyncUtilTimeout: Number(process.env.PATIENCE_MS ?? 30_000) });

const serverUrl = process.env.TEST_SERVER!;
const api = (token: string) =>
  new Api({ serverUrl, token, userId: null, usesCookie: false, timeoutMs: 60_000 });

export const admin = new Person({ api }, process.env.TEST_ADMIN_TOKEN!, '');

export function openApp(initialUrl: string) {
  // Not the router's own `renderRouter`, whose fake timers would stop the real network.
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(createElement(ExpoRoot, { context: getMockContext('./src/app'), location: initialUrl }));
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

/** A sample tour, and a personal link for its singer. */
export async function invited(role: 'admin' | 'member' = 'member') {
  const { id: tourId } = await admin.api.call(createSampleTour, { body: { id: randomUUID() } });
  const rows = await admin.rows(tourId);
  const { id } = rows.all('membership').find(({ jobTitle }) => jobTitle === 'Vocals')!;
  await admin.run(tourId, 'person.setRole', { id, role });
  const { secret } = await admin.api.call(issueLink, {
    params: { id: tourId },
    body: { membershipId: id },
  });
  return { tourId, rows, secret, serverUrl };
}

/** The app, signed in as that singer and open on a page of the tour. */
export async function onTour(page = '', role: 'admin' | 'member' = 'member') {
  const tour = await invited(role);
  account.setServer(serverUrl);
  await account.signIn({ provider: 'link', secret: tour.secret });
  openApp(`/t/${tour.tourId}/${page}`);
  return tour;
}

// Changes arrive from a real socket at their own pace, so they cannot be wrapped in act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
afterEach(() => account.signOut());
