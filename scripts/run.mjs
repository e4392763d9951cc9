// Behind every npm script. It is plain JavaScript because it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const [major, minor] = process.versions.node.split('.').map(Number);
if (major * 100 + minor < 2019) {
  console.error(`Node 20.19 or later is needed, and this is ${process.version}.`);
  process.exit(1);
}

const stamp = 'node_modules/.installed';
const lockHash = () => createHash('sha256').update(readFileSync('package-lock.json')).digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== lockHash()) {
  console.error('Installing packages…');
  const verb = existsSync('node_modules') ? 'install' : 'ci';
  // No install script is needed to run, and one of them takes minutes and a compiler.
  const options =
    '--ignore-scripts --include=dev --global=false --dry-run=false --no-audit --no-fund';
  const { status } = spawnSync(`npm ${verb} ${options} --loglevel=error`, {
    shell: true,
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(1);
  writeFileSync(stamp, lockHash());
}

const { tsImport } = await import('tsx/esm/api');
const { runTask } = await tsImport('./tasks.ts', import.meta.url);
await runTask(process.argv[2], process.argv.slice(3));
