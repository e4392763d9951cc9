import { requestCode, signIn } from '@tto/model/api/account';
import { SMTPServer } from 'smtp-server';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { outcome, useServer } from './harness';
import { Person } from './person';

const inbox = [];
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('refused') ? new Error('No such user') : undefined),
  async onData(stream, { envelope }, done) {
    inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: await text(stream) });
    done();
  },
});
beforeAll(() => new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve)));
afterAll(() => new Promise((resolve) => smtp.close(resolve)));
const server = useServer(() => ({ smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}` }));

async function signInByMail(email) {
  expect(await server.api().call(requestCode, { body: { email } })).toEqual({ sentTo: 'mail' });
  const [code] = /\d{6}(?= is your sign-in code)/.exec(
    inbox.findLast(({ to }) => to[0] === email).text,
  );
  const { token, user } = await server
    .api()
    .call(signIn, { body: { provider: 'email', email, code } });
  return new Person(server, token, user.id);
}

test('the code goes by mail and not to the terminal', async () => {
  await signInByMail('ana@example.org');
  expect(server.printed).toEqual([]);
});

test('a mail that cannot be sent is reported to the person who waits for it', async () => {
  expect(
    await outcome(server.api().call(requestCode, { body: { email: 'refused@example.org' } })),
  ).toBe('mailFailed');
});

test('admins are mailed of a join, and a tour’s name stays out of the headers', async () => {
  const admin = await signInByMail('manager@example.org');
  const tourId = await admin.createTour('Run\r\nBcc: spy@example.org');
  await (await signInByMail('ben@example.org')).join(admin, tourId);
  const joinMail = () => inbox.find((mail) => mail.text.includes('ben joined'));
  await expect.poll(joinMail, { timeout: 30_000 }).toMatchObject({ to: ['manager@example.org'] });
  expect(joinMail().text.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});
