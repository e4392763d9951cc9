import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { resolve } from 'node:path';

export const APP = resolve('apps/mobile');

export const EXPO_ENV = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const EXPO = resolve('node_modules/expo/bin/cli');

/** Ends this process too if the program fails. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(program, args, { stdio: 'inherit', ...options });
  if (error) console.error(error.message);
  if (status !== 0) process.exit(status ?? 1);
}

export function runNode(script: string, args: string[], options?: SpawnSyncOptions): void {
  run(process.execPath, [resolve(script), ...args], options);
}

/** Its chatter is shown only if it fails. */
export function runExpo(args: string[]): void {
  const options = { cwd: APP, env: EXPO_ENV, encoding: 'utf8', maxBuffer: Infinity } as const;
  const { status, stdout, stderr } = spawnSync(process.execPath, [EXPO, ...args], options);
  if (status === 0) return;
  console.error(stdout, stderr);
  process.exit(1);
}
