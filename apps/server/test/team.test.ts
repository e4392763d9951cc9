import { deleteAccount, getAccount, saveProfile, signIn } from '@tto/model/api/account';
import {
  claimLink,
  createTour,
  deleteTour,
  issueLink,
  joinTour,
  listTours,
  previewLink,
} from '@tto/model/api/tours';
import { only } from '@tto/model/audience';
import { DAY_MS } from '@tto/model/calendar';
import { describe, expect, test } from 'vitest';
import { aDate, anItem, aPerson } from '../../../packages/model/test/edits';
import { outcome, useServer } from './harness';
import { Person } from './person';

const server = useServer();

const join = (person, code) => outcome(person.api.call(joinTour, { body: { code } }));
const tap = (secret) => server.api().call(signIn, { body: { provider: 'link', secret } });

async function linkFor(issuer, tourId, membershipId) {
  return (await issuer.api.call(issueLink, { params: { id: tourId }, body: { membershipId } }))
    .secret;
}

async function tourWithDriver(fields = {}) {
  const { tourId, admin, members } = await server.tour('Ana');
  const driver = aPerson({ phone: '+33639980123', ...fields });
  await admin.run(tourId, 'person.save', driver);
  return {
    tourId,
    admin,
    ana: members[0],
    driver,
    secret: await linkFor(admin, tourId, driver.id),
  };
}

async function promote(admin, tourId, person) {
  const { id } = await person.membership(tourId);
  await admin.run(tourId, 'person.setRole', { id, role: 'admin' });
  return id;
}

describe('the invite code', () => {
  test('has no look-alikes, ignores case and spaces, and its use is told to admins', async () => {
    const { tourId, admin } = await server.tour();
    const code = await admin.inviteCode(tourId);
    expect(code).toMatch(/^[^0O1ILa-z]{6}$/);
    const ana = await server.person('Ana');
    for (const typed of [` ${code.slice(0, 3)} ${code.slice(3).toLowerCase()}`, code])
      expect(await join(ana, typed)).toBe('ok');
    const person = await ana.membership(tourId);
    expect(person).toMatchObject({ name: 'Ana', role: 'member' });
    expect((await admin.rows(tourId)).all('notice')).toMatchObject([
      { type: 'joined', fromId: person.id },
    ]);
  });

  test('cannot be guessed at length', async () => {
    const { tourId, admin } = await server.tour();
    const guesser = await server.person('Guesser');
    for (let tries = 0; tries < 10; tries++)
      expect(await join(guesser, 'OOOOOO')).toBe('codeNotFound');
    expect(await join(guesser, await admin.inviteCode(tourId))).toBe('tooManyTries');
  });

  test.each(['person.remove', 'person.detach'])('changes on %s', async (command) => {
    const { tourId, admin, ana } = await tourWithDriver();
    const code = await admin.inviteCode(tourId);
    await admin.run(tourId, command, await ana.membership(tourId));
    expect(await join(ana, code)).toBe('codeNotFound');
  });
});

describe('a personal link', () => {
  test('survives previews, and makes a new account once, whatever address the admin typed', async () => {
    const owner = await server.person('Owner of the address');
    const { tourId, driver, secret } = await tourWithDriver({ email: owner.email });
    expect(await server.api().call(previewLink, { body: { secret } })).toEqual({
      tourName: 'Autumn Run',
      personName: 'Driver',
    });
    const { token, user } = await tap(secret);
    expect(user).toMatchObject({ displayName: 'Driver', signInEmail: null });
    expect(user.id).not.toBe(owner.userId);
    expect((await new Person(server, token, user.id).membership(tourId)).id).toBe(driver.id);
    expect(await outcome(tap(secret))).toBe('linkNotFound');
  });

  test('can be tapped again for a while by the device whose answer was lost, and by no other', async () => {
    const { secret } = await tourWithDriver();
    const send = (idempotencyKey) =>
      server.api().call(signIn, { body: { provider: 'link', secret }, idempotencyKey });
    const { user } = await send('mine');
    expect([(await send('mine')).user, await outcome(send('theirs'))]).toEqual([
      user,
      'linkNotFound',
    ]);
    server.now += DAY_MS;
    expect(await outcome(send('mine'))).toBe('linkNotFound');
  });

  test('is spent by one of two taps at once', async () => {
    const { secret } = await tourWithDriver();
    expect((await Promise.all([outcome(tap(secret)), outcome(tap(secret))])).toSorted()).toEqual([
      'linkNotFound',
      'ok',
    ]);
  });

  test('attaches to the signed-in account, unless that is in the tour already', async () => {
    const { tourId, admin, driver, secret } = await tourWithDriver();
    expect(await outcome(admin.api.call(claimLink, { body: { secret } }))).toBe('alreadyInTour');
    const dee = await server.person('Dee');
    await dee.api.call(claimLink, { body: { secret } });
    expect(await dee.membership(tourId)).toMatchObject({
      id: driver.id,
      name: 'Dee',
      phone: driver.phone,
    });
  });

  test('dies when it expires, is replaced, or its issuer stops being an admin', async () => {
    const { tourId, admin, ana, driver, secret } = await tourWithDriver();
    const id = await promote(admin, tourId, ana);
    const anas = await linkFor(ana, tourId, driver.id);
    expect(await outcome(tap(secret))).toBe('linkNotFound');

    await admin.run(tourId, 'person.setRole', { id, role: 'member' });
    await promote(admin, tourId, ana);
    expect(await outcome(tap(anas))).toBe('linkNotFound');

    const late = await linkFor(admin, tourId, driver.id);
    server.now += 14 * DAY_MS;
    expect(await outcome(tap(late))).toBe('linkNotFound');
  });

  test('replaces a lost phone after a detach, and never opens a joined person’s account', async () => {
    const { tourId, admin, ana } = await tourWithDriver();
    const person = await ana.membership(tourId);
    expect(await outcome(linkFor(admin, tourId, person.id))).toBe('alreadyJoined');
    await admin.run(tourId, 'person.detach', person);
    expect((await tap(await linkFor(admin, tourId, person.id))).user.id).not.toBe(ana.userId);
    expect(await outcome(ana.rows(tourId))).toBe('notFound');
  });
});

describe('people', () => {
  test('a merge gives the newcomer both plans and does not raise their role', async () => {
    const { tourId, admin, ana, driver, secret } = await tourWithDriver();
    const newcomer = await ana.membership(tourId);
    const date = aDate();
    const items = [driver, newcomer].map(({ id }) =>
      anItem(date.id, { private: true, assignees: only(id) }),
    );
    await admin.run(tourId, 'date.import', { places: [], dates: [date], items });
    await admin.run(tourId, 'person.setRole', { id: driver.id, role: 'admin' });
    await admin.run(tourId, 'person.merge', { newcomerId: newcomer.id, intoId: driver.id });

    expect(await ana.membership(tourId)).toMatchObject({
      id: driver.id,
      name: 'Ana',
      role: 'member',
      phone: driver.phone,
    });
    const rows = await ana.rows(tourId);
    expect([rows.all('scheduleItem').length, rows.all('membership').length]).toEqual([2, 2]);
    expect(await outcome(tap(secret))).toBe('linkNotFound');
  });

  test('once someone has joined, their profile and not the admin gives their details', async () => {
    const { tourId, admin, ana } = await tourWithDriver();
    await ana.api.call(saveProfile, {
      body: { displayName: 'Ana B', phone: '+442079460123;ext=12' },
    });
    const person = await ana.membership(tourId);
    expect(person).toMatchObject({ name: 'Ana B', phone: '+442079460123;ext=12' });
    expect(await outcome(admin.run(tourId, 'person.save', { ...person, name: 'X' }))).toBe(
      'alreadyJoined',
    );
    expect(await outcome(admin.run(tourId, 'person.save', { ...person, jobTitle: 'Drums' }))).toBe(
      'ok',
    );
  });

  test('a tour keeps an admin who has joined, also when two leave at once', async () => {
    const { tourId, admin, ana, driver } = await tourWithDriver();
    await admin.run(tourId, 'person.setRole', { id: driver.id, role: 'admin' });
    expect(await outcome(admin.run(tourId, 'tour.leave', {}))).toBe('lastAdmin');
    await promote(admin, tourId, ana);
    const results = await Promise.all(
      [admin, ana].map((person) => outcome(person.run(tourId, 'tour.leave', {}))),
    );
    expect(results.toSorted()).toEqual(['lastAdmin', 'ok']);
  });
});

describe('tours and accounts', () => {
  test('creating a tour twice makes one, and its id cannot be taken over', async () => {
    const { tourId, admin } = await server.tour();
    const body = { id: tourId, name: 'Again' };
    expect(await admin.api.call(createTour, { body })).toMatchObject({ name: 'Autumn Run' });
    expect(await outcome((await server.person('Other')).api.call(createTour, { body }))).toBe(
      'conflict',
    );
  });

  test('only a sole member deletes a tour, and then nothing of it is left', async () => {
    const { tourId, admin, ana } = await tourWithDriver();
    const date = aDate();
    await admin.run(tourId, 'date.import', { places: [], dates: [date], items: [anItem(date.id)] });
    const params = { id: tourId };
    expect(await outcome(admin.api.call(deleteTour, { params }))).toBe('notSoleMember');
    await ana.run(tourId, 'tour.leave', {});
    await admin.api.call(deleteTour, { params });
    expect(await admin.api.call(listTours)).toEqual([]);
    expect(await server.query('select from history where "tourId" = $1', [tourId])).toEqual([]);
  });

  test('deleting an account erases its details everywhere, history and former tours included', async () => {
    const details = { name: 'Zebedee', phone: '+33639980777', email: 'zebedee@example.org' };
    const { admin, secret } = await tourWithDriver(details);
    const zeb = await server.person('Zebedee Quill', details.email);
    await zeb.api.call(claimLink, { body: { secret } });
    const former = await admin.createTour('Former');
    await (await zeb.join(admin, former)).run(former, 'tour.leave', {});
    await zeb.createTour('His own');
    expect(await outcome(admin.api.call(deleteAccount))).toBe('lastAdmin');

    await zeb.api.call(deleteAccount);
    expect(await outcome(zeb.api.call(getAccount))).toBe('signedOut');
    for (const { tablename } of await server.query(
      `select tablename from pg_tables where schemaname = 'public'`,
    )) {
      expect(JSON.stringify(await server.query(`select * from "${tablename}"`))).not.toMatch(
        /zebedee|39980777|His own/i,
      );
    }
  });
});
