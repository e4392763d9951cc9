/** Builds what is out of date. A part is current when the hash of its sources is the one noted. */
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

export const SERVER_BUNDLE = 'apps/server/dist/tto.js';

interface Part {
  says: string;
  sources: string[];
  output: string;
  /** Imports its tools only now, so that a start with nothing to build stays quick. */
  make(output: string): Promise<void>;
}

const parts = {
  gazetteer: {
    says: 'the list of cities',
    sources: [
      'scripts/build/gazetteer.ts',
      'apps/server/src/features/places/gazetteer-file.ts',
      'packages/model/src/search-text.ts',
    ],
    output: 'dist/gazetteer.json',
    make: async (output) => (await import('./gazetteer')).buildGazetteer(output),
  },
  server: {
    says: 'the server',
    sources: [
      'scripts/build/server.ts',
      'apps/server/src',
      'packages/model/src',
      'packages/formats/src',
    ],
    output: SERVER_BUNDLE,
    make: async (output) => (await import('./server')).bundleServer(output),
  },
  staticFiles: {
    says: 'the app’s static files',
    sources: ['scripts/build/static-files.ts', 'apps/mobile/assets'],
    output: 'apps/mobile/public/static',
    make: async (output) => (await import('./static-files')).copyStaticFiles(output),
  },
  web: {
    says: 'the web app, which takes a minute or two',
    sources: [
      'scripts/build/web.ts',
      ...['src', 'public', 'app.config.ts', 'babel.config.js', 'metro.config.js'].map(
        (name) => `apps/mobile/${name}`,
      ),
      'packages/model/src',
      'packages/client/src',
    ],
    output: 'dist/web',
    make: async (output) => (await import('./web')).buildWeb(output),
  },
} satisfies Record<string, Part>;

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function hashOf(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...sources].flatMap(filesIn)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function build(only?: (keyof typeof parts)[]): Promise<void> {
  mkdirSync('dist/built', { recursive: true });
  for (const [name, { says, sources, output, make }] of Object.entries(parts)) {
    if (only?.every((wanted) => wanted !== name)) continue;
    const [note, hash] = [`dist/built/${name}`, hashOf(sources)];
    if (existsSync(output) && existsSync(note) && readFileSync(note, 'utf8') === hash) continue;
    console.error(`Building ${says}…`);
    rmSync(note, { force: true });
    await make(output);
    writeFileSync(note, hash);
  }
}
