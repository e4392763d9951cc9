/** What each npm script does, once `run.mjs` has installed the packages. */
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { build, SERVER_BUNDLE } from './build/build';
import { APP, runExpo, runNode } from './run-program';
import { ensureChromium, ensureSqlite } from './test-tools';

const TSX = 'node_modules/tsx/dist/cli.mjs';

/** npm passes a SIGTERM only to the shell that it started us with, which dies without telling us. */
function stopWithParent(): void {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 300).unref();
}

/** In this process, so that there is no one between a signal and the server. */
async function tto(args: string[]): Promise<void> {
  stopWithParent();
  await build();
  process.argv = [process.execPath, 'tto', ...args];
  await import(pathToFileURL(resolve(SERVER_BUNDLE)).href);
}

async function e2e(args: string[]): Promise<void> {
  ensureChromium();
  await build();
  runNode('node_modules/@playwright/test/cli.js', ['test', ...args]);
}

async function unit(args: string[]): Promise<void> {
  ensureSqlite();
  await build(['gazetteer', 'server']);
  runNode('node_modules/vitest/vitest.mjs', ['run', ...args]);
}

async function native(args: string[]): Promise<void> {
  ensureSqlite();
  await build(['gazetteer', 'server']);
  runNode('node_modules/jest/bin/jest.js', args, { cwd: APP });
}

const tasks: Record<string, (args: string[]) => unknown> = {
  install: () => undefined,
  build: () => build(),
  tto,
  unit,
  native,
  e2e,
  package: () => runNode(TSX, ['scripts/test-package.ts']),

  async test() {
    ensureChromium();
    await unit([]);
    await native([]);
    await e2e([]);
  },

  async dev() {
    stopWithParent();
    await build(['gazetteer', 'staticFiles']);
    await (await import('./dev')).dev();
  },

  async bench(args) {
    ensureChromium();
    await build();
    runNode(TSX, ['bench/main.ts', ...args]);
  },

  phones() {
    // Hermes's compiler is not built for Linux on Arm.
    const source =
      process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    const output = resolve('dist/phones');
    runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...source]);
    console.log(`The iOS and Android bundles are in ${output}`);
  },
};

export async function runTask(name: string, args: string[]): Promise<void> {
  const task = tasks[name];
  if (!task) throw new Error(`No such task: ${name}`);
  await task(args);
}
