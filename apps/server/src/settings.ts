import { isIP } from 'node:net';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import * as v from 'valibot';
import { PlainError } from './plain-error';

export interface Settings {
  port: number;
  host: string;
  /** The address that people use, without a trailing slash. */
  publicUrl: string | null;
  dataDir: string;
  databaseUrl: string | null;
  /** The folder of the Postgres programs for the private cluster. Null means: look for one. */
  postgresBin: string | null;
  smtpUrl: string | null;
  mailFrom: string;
  /** Null turns online place search off. */
  photonUrl: string | null;
  /** Null turns street maps off. */
  mapStyleUrl: string | null;
  expoAccessToken: string | null;
  /** A Web Push service of one's own, beside the browser makers'. */
  webPushOrigin: string | null;
  /** Addresses or ranges of the proxies whose forwarded headers are believed. */
  trustedProxies: string[];
}

function address(protocols: string[], example: string): v.GenericSchema<string> {
  const isOne = (text: string): boolean =>
    protocols.includes(URL.parse(text)?.protocol.slice(0, -1) ?? '');
  return v.pipe(v.string(), v.check(isOne, `an address such as ${example}`));
}

/** A web service that `off` turns off. */
function service(fallback: string): v.GenericSchema<string | undefined, string | null> {
  return v.pipe(
    v.optional(v.string(), fallback),
    v.transform((text) => (text === 'off' ? null : text.replace(/\/+$/, ''))),
    v.nullable(address(['http', 'https'], `${fallback}, or "off"`)),
  );
}

const PORT_RULE = 'a number from 1 to 65535';

const environment = v.object({
  PORT: v.pipe(
    v.optional(v.string(), '3000'),
    v.digits(PORT_RULE),
    v.transform(Number),
    v.minValue(1, PORT_RULE),
    v.maxValue(65535, PORT_RULE),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PUBLIC_URL: v.optional(
    v.pipe(
      address(['http', 'https'], 'https://tours.example.org'),
      v.transform((text) => new URL(text)),
      v.check((url) => url.href === `${url.origin}/`, 'an address with no path after its host'),
      v.transform((url) => url.origin),
    ),
  ),
  DATA_DIR: v.optional(v.string(), envPaths('touring-team-organiser', { suffix: '' }).data),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'an address such as postgres://user:password@host/database'),
    ),
  ),
  POSTGRES_BIN: v.optional(v.string()),
  SMTP_URL: v.optional(address(['smtp', 'smtps'], 'smtps://user:password@mail.example.org')),
  MAIL_FROM: v.optional(v.pipe(v.string(), v.includes('@', 'an email address'))),
  PHOTON_URL: service('https://photon.komoot.io'),
  MAP_STYLE_URL: service('https://tiles.openfreemap.org/styles/liberty'),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  WEB_PUSH_ORIGIN: v.optional(address(['http', 'https'], 'https://push.example.org')),
  TRUSTED_PROXIES: v.pipe(
    v.optional(v.string(), ''),
    v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
    v.everyItem(
      (proxy) => isIP(proxy.replace(/\/\d{1,3}$/, '')) > 0,
      'a list of IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    ),
  ),
});

export function parseSettings(env: NodeJS.ProcessEnv): Settings {
  // An empty value, as a compose file gives for an unset one, means the default.
  const given = Object.keys(environment.entries).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const result = v.safeParse(environment, Object.fromEntries(given), { abortEarly: true });
  if (!result.success) {
    // The value is not repeated, since it may hold a password.
    const [issue] = result.issues;
    throw new PlainError(`${v.getDotPath(issue)} must be ${issue.message}.`);
  }
  const { output } = result;
  const ownHost = URL.parse(output.PUBLIC_URL ?? '')?.hostname ?? 'localhost';
  return {
    port: output.PORT,
    host: output.HOST,
    publicUrl: output.PUBLIC_URL ?? null,
    dataDir: resolve(output.DATA_DIR),
    databaseUrl: output.DATABASE_URL ?? null,
    postgresBin: output.POSTGRES_BIN ?? null,
    smtpUrl: output.SMTP_URL ?? null,
    mailFrom: output.MAIL_FROM ?? `Touring Team Organiser <tours@${ownHost}>`,
    photonUrl: output.PHOTON_URL,
    mapStyleUrl: output.MAP_STYLE_URL,
    expoAccessToken: output.EXPO_ACCESS_TOKEN ?? null,
    webPushOrigin: URL.parse(output.WEB_PUSH_ORIGIN ?? '')?.origin ?? null,
    trustedProxies: output.TRUSTED_PROXIES,
  };
}
