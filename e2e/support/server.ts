import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import getPort from 'get-port';

/** The built program with a Postgres of its own, as `npm start` runs it. */
export async function startTto(env: Record<string, string> = {}) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'tto-e2e-'));
  const port = await getPort();
  const child = spawn(process.execPath, ['apps/server/dist/tto.js'], {
    env: { PATH: process.env.PATH, DATA_DIR, PORT: String(port), PHOTON_URL: 'off', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let printed = '';
  child.stdout.on('data', (text) => (printed += text));
  await Promise.race([once(child.stdout, 'data'), exited]);
  expect(printed).toContain('is running at');

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Runs `ask`, and returns the code that the terminal then shows. */
    async codeFor(email: string, ask: () => Promise<unknown>) {
      const from = printed.length;
      const code = () => printed.slice(from).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6);
      await ask();
      await expect.poll(code).toMatch(/^\d{6}$/);
      return code()!;
    },
    async stop() {
      child.kill();
      await exited;
      await rm(DATA_DIR, { recursive: true });
    },
  };
}

export type Tto = Awaited<ReturnType<typeof startTto>>;
