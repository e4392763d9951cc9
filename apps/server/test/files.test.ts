import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { getFileLink } from '@tto/model/api/files';
import { deleteTour } from '@tto/model/api/tours';
import { EVERYONE, only } from '@tto/model/audience';
import { MAX_FILE_BYTES } from '@tto/model/entities/document';
import { MINUTE_MS } from '@tto/model/time';
import { expect, onTestFinished, test } from 'vitest';
import { aDate } from '../../../packages/model/test/edits';
import { TestDevice } from './device';
import { outcome, useServer } from './harness';

const server = useServer();
const soon = (read) => expect.poll(read, { timeout: 20_000 });

const onDisk = (tourId) =>
  readdirSync(server.dataDir, { recursive: true }).filter(
    (path) =>
      path.includes(tourId) &&
      statSync(join(server.dataDir, path), { throwIfNoEntry: false })?.isFile(),
  );
const linkTo = async (person, tourId, docId) =>
  server.url + (await person.api.call(getFileLink, { params: { tourId, docId } })).url;
const statusOf = async (url) => (await fetch(url)).status;

async function onPhone(person, tourId) {
  const device = await new TestDevice(server).signIn(person.email);
  onTestFinished(() => device.quit());
  const kept = () =>
    [...device.kept.values()].map((bytes) => Buffer.from(bytes).toString()).toSorted();
  return { device, kept, tour: await device.open(tourId) };
}

test('25 MB goes in; a byte more is refused, announced or not, and leaves nothing', async () => {
  const { tourId, admin } = await server.tour();
  const tooLarge = Buffer.alloc(MAX_FILE_BYTES + 1);
  for (const body of [tooLarge, new Blob([tooLarge]).stream()]) {
    expect(await outcome(admin.upload(tourId, randomUUID(), body))).toBe('tooLarge');
  }
  expect(onDisk(tourId)).toEqual([]);
  await admin.addDocument(tourId, {}, tooLarge.subarray(1));
  expect((await admin.rows(tourId)).all('document')).toMatchObject([{ sizeBytes: MAX_FILE_BYTES }]);
});

test('an upload that breaks off leaves no file, and another tour’s upload cannot be published', async () => {
  const { tourId, admin } = await server.tour();
  const id = randomUUID();
  let sender;
  const broken = admin.upload(
    tourId,
    id,
    new ReadableStream({ start: (stream) => (sender = stream).enqueue(Buffer.alloc(1000)) }),
  );
  await soon(() => onDisk(tourId)).toHaveLength(1);
  sender.error(new Error('Tunnel'));
  await expect(broken).rejects.toThrow();
  await soon(() => onDisk(tourId)).toEqual([]);

  const upload = {
    uploadId: await admin.upload(await admin.createTour(), id, 'x'),
    fileName: 'x',
    mimeType: '',
  };
  const input = {
    id,
    version: null,
    title: 'x',
    category: 'other',
    showDateId: null,
    visibleTo: EVERYONE,
    upload,
  };
  expect(await outcome(admin.run(tourId, 'document.save', input))).toBe('fileMissing');
});

test('a page or an SVG is only ever a download, whatever its name', async () => {
  const { tourId, admin } = await server.tour();
  const page = new Blob(['<script>alert(1)</script>'], { type: 'text/html' });
  const { id } = await admin.addDocument(tourId, {}, page, '../é"\r\nx: y.html');
  const response = await fetch(await linkTo(admin, tourId, id));
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': "attachment; filename*=UTF-8''..%2F%C3%A9%22%0D%0Ax%3A%20y.html",
    'x-content-type-options': 'nosniff',
    'content-security-policy': "sandbox; default-src 'none'",
  });
  expect(await response.text()).toBe(await page.text());
});

test('a link is for one document and ten minutes, and dies with its holder’s access', async () => {
  const {
    tourId,
    admin,
    members: [ana],
  } = await server.tour('Ana');
  const [ticket, other] = [await admin.addDocument(tourId), await admin.addDocument(tourId)];
  const link = await linkTo(ana, tourId, ticket.id);
  expect([await statusOf(link), await statusOf(link.replace(ticket.id, other.id))]).toEqual([
    200, 404,
  ]);
  server.now += 10 * MINUTE_MS;
  expect(await statusOf(link)).toBe(403);

  const renewed = await linkTo(ana, tourId, ticket.id);
  await admin.run(tourId, 'document.save', {
    ...(await admin.rows(tourId)).get('document', ticket.id),
    visibleTo: only(),
  });
  expect(await statusOf(renewed)).toBe(404);
});

test('a new version takes the old one’s place on the server and on devices, and deleting removes it', async () => {
  const { tourId, admin } = await server.tour();
  const visibleTo = only((await admin.membership(tourId)).id);
  const first = await admin.addDocument(tourId, { visibleTo }, 'First');
  const { kept } = await onPhone(admin, tourId);
  await soon(kept).toEqual(['First']);

  const second = await admin.addDocument(tourId, { ...first, visibleTo }, 'Second');
  await soon(kept).toEqual(['Second']);
  await soon(() =>
    onDisk(tourId).filter((path) => path.includes(`tours/${tourId}/${first.id}`)),
  ).toHaveLength(1);
  await admin.run(tourId, 'document.delete', second);
  await soon(() => onDisk(tourId)).toEqual([]);

  await admin.addDocument(tourId, { visibleTo });
  await soon(kept).toHaveLength(1);
  await admin.api.call(deleteTour, { params: { id: tourId } });
  await soon(() => [onDisk(tourId), kept()]).toEqual([[], []]);
});

test('a device fetches ahead my own and my week’s, keeps what I open, and drops all on signing out', async () => {
  const {
    tourId,
    admin,
    members: [ana],
  } = await server.tour('Ana');
  for (const date of ['2027-01-31', '2027-02-01', '2027-02-08', '2027-02-09']) {
    const edit = aDate({ date });
    await admin.run(tourId, 'date.save', { date: edit });
    await admin.addDocument(tourId, { showDateId: edit.id }, date);
  }
  const general = await admin.addDocument(tourId, {}, 'General');
  await admin.addDocument(tourId, { visibleTo: only((await ana.membership(tourId)).id) }, 'Mine');
  const { device, tour, kept } = await onPhone(ana, tourId);
  await soon(kept).toEqual(['2027-02-01', '2027-02-08', 'Mine']);

  // Seven bytes, as the document has.
  device.intercept = (url, init) =>
    url.includes('link=') ? new Response('<wifi/>') : fetch(url, init);
  const open = () => tour.files.open(tour.rows.get('document', general.id));
  expect(await outcome(open())).toBe('interrupted');

  device.intercept = (url, init) => {
    if (url.includes('link='))
      [server.now, device.intercept] = [server.now + 11 * MINUTE_MS, fetch];
    return fetch(url, init);
  };
  await open();
  device.setOffline(true);
  expect(Buffer.from(await open()).toString()).toBe('General');
  await device.account.signOut();
  expect(kept()).toEqual([]);
});
