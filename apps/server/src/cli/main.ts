import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { packageFile } from '../package-files';
import { hasCode, PlainError } from '../plain-error';
import { parseSettings } from '../settings';
import { serve } from './serve';

const HELP = `Usage: tto [serve] [--wifi]

Serves Touring Team Organiser: the API, the web app and, unless DATABASE_URL is set, its own Postgres.

  --wifi      Let phones on the same network in, and print a QR code for them
  --version   Print the version
  --help      Print this

Settings come from the environment: PORT, HOST, PUBLIC_URL, DATA_DIR, DATABASE_URL, SMTP_URL and
others. See ${packageFile('docs/self-hosting.md')}`;

async function main(): Promise<void> {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { wifi: flag, version: flag, help: { ...flag, short: 'h' } },
  });
  const command = positionals.join(' ') || 'serve';
  if (values.help) return console.log(HELP);
  if (values.version) {
    return console.log(JSON.parse(readFileSync(packageFile('package.json'), 'utf8')).version);
  }
  if (command !== 'serve') throw new PlainError(`"${command}" is not a command; see tto --help.`);
  await serve(parseSettings(process.env), values.wifi ?? false);
}

main().catch((error: unknown) => {
  if (hasCode(error, 'ERR_PARSE_ARGS_UNKNOWN_OPTION', 'ERR_PARSE_ARGS_INVALID_OPTION_VALUE')) {
    console.error(`${String(error).replace(/^.*?: |\. To specify.*/gs, '')}; see tto --help.`);
  } else {
    console.error(error instanceof PlainError ? error.message : error);
  }
  process.exit(1);
});
