import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EVERYONE } from '@tto/model/audience';
import { getDocumentAsync } from 'expo-document-picker';
import * as Notifications from 'expo-notifications';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import Pages from '@/features/documents/pages';
import { admin, onTour, press } from './phone';

test('a document is fetched ahead, handed to the viewer, and shared as a real file with its extension', async () => {
  await onTour('documents');
  await screen.findByText('Saved offline');
  await press(/Technical sheet/, 'link');
  await waitFor(() => expect(Pages).toHaveBeenCalled());
  const shown = Buffer.from(await Pages.mock.lastCall[0].loadBase64(), 'base64');
  expect(shown.toString('latin1')).toMatch(/^%PDF/);

  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([uri, mimeType]).toEqual([
    expect.stringMatching(/^file:\/\/.*\/Technical sheet\.pdf$/),
    'application/pdf',
  ]);
  expect(readFileSync(uri.replace('file://', '')).equals(shown)).toBe(true);
});

test('a picked file with no size or type is uploaded by its address', async () => {
  const path = join(process.env.TEST_FOLDER, `${randomUUID()}.txt`);
  writeFileSync(path, 'Set list');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Set list.txt', uri: `file://${path}` }] });
  // React Native's XMLHttpRequest streams the file that `{uri}` names.
  globalThis.XMLHttpRequest = class {
    headers = {};
    upload = {};
    open = (method, url) => Object.assign(this, { method, url });
    setRequestHeader = (name, value) => (this.headers[name] = value);
    async send({ uri }) {
      const answer = await fetch(this.url, {
        ...this,
        body: readFileSync(uri.replace('file://', '')),
      });
      Object.assign(this, { status: answer.status, response: await answer.json() }).onloadend();
    }
  };
  const { tourId } = await onTour('document/new', 'admin');
  await press('Choose a file');
  await screen.findByText('Set list.txt · 1 KB');
  await press('Save');
  await screen.findByRole('link', { name: /Set list/ });
  expect((await admin.rows(tourId)).all('document').at(-1)).toMatchObject({
    title: 'Set list',
    sizeBytes: 8,
  });
});

test('the map draws its pins, and a callout leads to the day', async () => {
  await onTour('map');
  await screen.findByRole('button', { name: 'List' });
  const frame = screen.UNSAFE_root.findAll(
    ({ props }) => props.onLayout && props.style?.overflow === 'hidden',
  ).at(-1);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await press(/^Luftschloss/);
  await press('Open day', 'link');
  await screen.findByText(/Berlin time/);
});

test('turning notifications on asks, makes Android’s channel and registers the token; a tap opens its page', async () => {
  const { tourId } = await onTour('notifications');
  const requests = jest.spyOn(globalThis, 'fetch');
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  await press('Turn on notifications');
  await waitFor(() => expect(screen.queryByText('Turn on notifications')).toBeNull());
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'project' });
  expect(requests).toHaveBeenCalledWith(
    expect.stringMatching(/\/devices$/),
    expect.objectContaining({ body: '{"token":"ExponentPushToken[phone]"}' }),
  );
  expect(Notifications.setNotificationChannelAsync.mock.lastCall?.[0]).toBe(
    { android: 'default' }[Platform.OS],
  );

  const notice = {
    id: randomUUID(),
    title: 'Bus at nine',
    body: 'From the stage door',
    to: EVERYONE,
  };
  await admin.run(tourId, 'notice.send', notice);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  tap({
    notification: { request: { content: { data: { url: `/t/${tourId}/notice/${notice.id}` } } } },
  });
  await screen.findByText('From the stage door');
});

test('a denied permission shows the banner, which leads to the phone’s settings, above a working inbox', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await onTour('notifications');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByText('Bring your passport for Geneva')).toBeTruthy();
});
