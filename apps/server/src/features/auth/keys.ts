import { createHmac, randomBytes, webcrypto } from 'node:crypto';
import { generateVAPIDKeys } from 'web-push';
import type { Sql } from '../../db/database';
import { keys } from '../../db/schema/accounts';
import { digest } from '../../secrets';

export interface Keys {
  /** Tells this installation from others. It is no secret. */
  installation: string;
  tokens: webcrypto.CryptoKey;
  webPush: { publicKey: string; privateKey: string };
  /** For codes, which are too short for a plain hash to hide. */
  keyedHash(text: string): string;
}

/** The stored value, which is `fresh` only for the first server that ever asks. */
async function storedKey(sql: Sql, name: string, fresh: string): Promise<string> {
  const [key] = await sql
    .insert(keys)
    .values({ name, value: fresh })
    .onConflictDoUpdate({ target: keys.name, set: { name } })
    .returning();
  if (!key) throw new Error(`Could not store the key ${name}`);
  return key.value;
}

export async function loadKeys(sql: Sql): Promise<Keys> {
  const tokens = await storedKey(sql, 'tokens', randomBytes(32).toString('hex'));
  const codes = await storedKey(sql, 'codes', randomBytes(32).toString('hex'));
  const webPush = await storedKey(sql, 'web-push', JSON.stringify(generateVAPIDKeys()));
  return {
    webPush: JSON.parse(webPush),
    installation: digest(tokens).slice(0, 8),
    tokens: await webcrypto.subtle.importKey(
      'raw',
      Buffer.from(tokens, 'hex'),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
    keyedHash: (text) => createHmac('sha256', codes).update(text).digest('base64url'),
  };
}
