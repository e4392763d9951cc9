import {
  confirmPairing,
  endSignIn,
  getAccount,
  listSignIns,
  previewPairing,
  registerDevice,
  requestCode,
  saveProfile,
  setSignInAddress,
  signIn,
  signOut,
  startPairing,
} from '@tto/model/api/account';
import { DAY_MS } from '@tto/model/calendar';
import { MINUTE_MS } from '@tto/model/time';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';
import { WebSocket } from 'ws';
import { outcome, useServer } from './harness';

const server = useServer();

const byEmail = (email, code) =>
  server.api().call(signIn, { body: { provider: 'email', email, code } });
const wrong = (code) => (code === '000000' ? '000001' : '000000');

describe('email code', () => {
  test('gives a token that carries the user, and the same account in any letter case', async () => {
    const first = await byEmail('ana@example.org', await server.codeFor('ana@example.org'));
    expect(server.printed.at(-1)).toMatch(/^Sign-in code for ana@example\.org: \d{6}$/);
    expect(decodeJwt(first.token).sub).toBe(first.user.id);
    const again = await byEmail(' Ana@Example.org ', await server.codeFor('ana@example.org'));
    expect(again.user.id).toBe(first.user.id);
  });

  test('works once, for ten minutes and five tries', async () => {
    const email = 'once@example.org';
    let code = await server.codeFor(email);
    const both = await Promise.all([outcome(byEmail(email, code)), outcome(byEmail(email, code))]);
    expect(both.toSorted()).toEqual(['ok', 'wrongCode']);

    code = await server.codeFor(email);
    server.now += 10 * MINUTE_MS;
    expect(await outcome(byEmail(email, code))).toBe('wrongCode');

    code = await server.codeFor(email);
    for (let tries = 0; tries < 5; tries++) await outcome(byEmail(email, wrong(code)));
    expect(await outcome(byEmail(email, code))).toBe('wrongCode');
  });

  test('caps failures and sends across codes', async () => {
    const email = 'capped@example.org';
    for (let codes = 0; codes < 5; codes++) {
      const code = await server.codeFor(email);
      for (let tries = 0; tries < 4; tries++) await outcome(byEmail(email, wrong(code)));
    }
    expect(await outcome(byEmail(email, await server.codeFor(email)))).toBe('tooManyTries');
    for (let codes = 6; codes < 10; codes++) await server.codeFor(email);
    expect(await outcome(server.api().call(requestCode, { body: { email } }))).toBe('tooManyTries');
    server.now += DAY_MS;
    expect(await outcome(byEmail(email, await server.codeFor(email)))).toBe('ok');
  });

  test('is not stored in clear', async () => {
    const code = await server.codeFor('hashed@example.org');
    const [row] = await server.query(
      `select "codeHash" from email_codes where email = 'hashed@example.org'`,
    );
    expect(row.codeHash).not.toContain(code);
  });

  test('an address typed on a profile neither signs in to that account nor can be taken over', async () => {
    const ana = await server.person('Ana');
    await ana.api.call(saveProfile, { body: { email: 'typed@example.org' } });
    const { user } = await byEmail('typed@example.org', await server.codeFor('typed@example.org'));
    expect(user.id).not.toBe(ana.userId);
    const body = { email: 'typed@example.org', code: await server.codeFor('typed@example.org') };
    expect(await outcome(ana.api.call(setSignInAddress, { body }))).toBe('addressTaken');
  });
});

describe('a sign-in', () => {
  test('renews with use, and lapses without', async () => {
    const ana = await server.person('Ana');
    for (const [days, expected] of [
      [300, 'ok'],
      [300, 'ok'],
      [366, 'signedOut'],
    ]) {
      server.now += days * DAY_MS;
      expect(await outcome(ana.api.call(getAccount))).toBe(expected);
    }
  });

  test('can be ended from another of its owner’s devices, and by nobody else', async () => {
    const [phone, stranger] = [await server.person('Ana'), await server.person('Ben')];
    const laptop = await server.person('Ana', phone.email);
    const params = { id: (await laptop.api.call(listSignIns)).find(({ current }) => !current).id };
    expect(await outcome(stranger.api.call(endSignIn, { params }))).toBe('notFound');
    await laptop.api.call(endSignIn, { params });
    expect([
      await outcome(phone.api.call(getAccount)),
      await outcome(laptop.api.call(getAccount)),
    ]).toEqual(['signedOut', 'ok']);
  });

  test('cannot be made without the key', async () => {
    const unsigned = new UnsecuredJWT(decodeJwt((await server.person('Ana')).token)).encode();
    expect(await outcome(server.api(unsigned).call(getAccount))).toBe('signedOut');
  });

  test('ends on signing out, with its push token, which otherwise follows the last user', async () => {
    const [ana, ben] = [await server.person('Ana'), await server.person('Ben')];
    const owners = () =>
      server.query('select "userId" from devices join sessions on id = "sessionId"');
    for (const person of [ana, ben]) {
      await person.api.call(registerDevice, {
        body: { token: 'ExponentPushToken[x]' },
      });
    }
    expect(await owners()).toEqual([{ userId: ben.userId }]);
    await ben.api.call(signOut);
    expect(await outcome(ben.api.call(getAccount))).toBe('signedOut');
    expect(await owners()).toEqual([]);
  });
});

describe('another device', () => {
  const open = () => server.api().call(startPairing, { body: { device: 'Laptop' } });
  const claim = (secret) => server.api().call(signIn, { body: { provider: 'device', secret } });

  test('gets in once, and only after the signed-in device confirms', async () => {
    const ana = await server.person('Ana');
    const { code, secret } = await open();
    expect(await ana.api.call(previewPairing, { body: { code: code.toLowerCase() } })).toEqual({
      device: 'Laptop',
    });
    expect(await outcome(claim(secret))).toBe('notConfirmed');
    await ana.api.call(confirmPairing, { body: { code } });
    expect(await outcome(claim(code))).toBe('wrongCode');
    expect((await claim(secret)).user.id).toBe(ana.userId);
    expect(await outcome(claim(secret))).toBe('wrongCode');
  });

  test('has five minutes', async () => {
    const ana = await server.person('Ana');
    const { code } = await open();
    server.now += 5 * MINUTE_MS;
    expect(await outcome(ana.api.call(confirmPairing, { body: { code } }))).toBe('wrongCode');
  });
});

describe('in a browser', () => {
  async function browser() {
    const { tourId, admin } = await server.tour();
    const response = await fetch(`${server.url}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-cookie-session': '1' },
      body: JSON.stringify({
        provider: 'email',
        email: admin.email,
        code: await server.codeFor(admin.email),
      }),
    });
    const setCookie = response.headers.get('set-cookie');
    return { tourId, setCookie, cookie: setCookie.split(';')[0], reply: await response.json() };
  }

  test('the token is an HttpOnly cookie that scripts never see', async () => {
    const { setCookie, reply } = await browser();
    expect(setCookie).toContain('HttpOnly');
    expect(reply.token).toBeUndefined();
  });

  test('writes and sockets must come from our own pages', async () => {
    const { tourId, cookie } = await browser();
    const write = async (headers) =>
      (await fetch(`${server.url}/me`, { method: 'PATCH', headers: { cookie, ...headers } }))
        .status;
    const connect = (origin) =>
      new Promise((resolve) => {
        const socket = new WebSocket(`${server.url}/tours/${tourId}/socket`, {
          origin,
          headers: { cookie },
        });
        socket.on('message', () => (socket.close(), resolve('open')));
        socket.on('error', (error) => resolve(error.message));
      });
    expect([
      await write({ origin: server.url }),
      await write({ origin: 'https://other.example' }),
      await write({}),
    ]).toEqual([200, 403, 403]);
    expect(await connect(server.url)).toBe('open');
    expect(await connect('https://other.example')).toContain('403');
  });

  test('a tab of the previous user gets nothing of the next one', async () => {
    const { cookie } = await browser();
    const previous = await server.person('Previous');
    const response = await fetch(`${server.url}/tours`, {
      headers: { cookie, 'x-user': previous.userId },
    });
    expect(response.status).toBe(401);
  });
});
