import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Api } from '@tto/client/api';
import { requestCode, saveProfile, signIn } from '@tto/model/api/account';
import getPort from 'get-port';
import { Person } from '../../apps/server/test/person';

/** The built program with a Postgres of its own, as `npm start` runs it. */
export async function startTto(env: Record<string, string> = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tto-e2e-'));
  const port = await getPort();
  const child = spawn(
    process.execPath,
    [fileURLToPath(new URL('../../apps/server/dist/tto.js', import.meta.url))],
    {
      env: {
        PATH: process.env.PATH,
        DATA_DIR,
        PORT: String(port),
        PHOTON_URL: 'off',
        MAP_STYLE_URL: 'off',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exited = once(child, 'exit');
  let printed = '';
  child.stdout.on('data', (text: Buffer) => (printed += text));
  await Promise.race([once(child.stdout, 'data'), exited]);
  if (!printed.includes('is running at')) throw new Error('The server did not start');

  const url = `http://127.0.0.1:${port}`;
  const api = (token: string | null = null) =>
    new Api({ serverUrl: url, token, userId: null, usesCookie: false, timeoutMs: 120_000 });

  /** Runs `ask`, and returns the code that the terminal then shows. */
  async function codeFor(email: string, ask: () => Promise<unknown>) {
    const from = printed.length;
    const code = () => printed.slice(from).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6);
    await ask();
    while (!code()) await once(child.stdout, 'data', { signal: AbortSignal.timeout(30_000) });
    return code()!;
  }

  async function proofFor(email: string) {
    const code = await codeFor(email, () => api().call(requestCode, { body: { email } }));
    return { provider: 'email' as const, email, code };
  }

  return {
    port,
    url,
    pid: child.pid!,
    api,
    codeFor,
    proofFor,

    async person(displayName: string) {
      const email = `${displayName.split(' ')[0]!.toLowerCase()}.${randomUUID().slice(0, 6)}@example.org`;
      const { token, user } = await api().call(signIn, { body: await proofFor(email) });
      await api(token).call(saveProfile, { body: { displayName } });
      return new Person({ api }, token!, user.id, email);
    },

    async stop() {
      child.kill();
      await exited;
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

export type Tto = Awaited<ReturnType<typeof startTto>>;
