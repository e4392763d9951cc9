/**
 * Signing in from another device. The new device shows a code and keeps a secret; the signed-in
 * one confirms the code; the new one then trades its secret for a sign-in. Someone who only sees
 * the code gains nothing.
 */
import { MINUTE_MS } from '@tto/model/time';
import { and, eq, gt, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Caller, Context } from '../../context';
import { pairings, sessions } from '../../db/schema/accounts';
import { refuse } from '../../refusal';
import { digest, randomCode, randomSecret } from '../../secrets';
import { countTry, limitFailures } from './limits';

const PAIRING_MS = 5 * MINUTE_MS;

export async function openPairing(
  context: Context,
  device: string,
  ip: string,
): Promise<{ code: string; secret: string; expiresAt: string }> {
  await countTry(context, [['pairingsPerAddress', ip]]);
  const [code, secret] = [randomCode(8), randomSecret()];
  const expiresAt = new Date(context.now() + PAIRING_MS);
  await context.database.sql.insert(pairings).values({
    secretHash: digest(secret),
    codeHash: context.keys.keyedHash(code),
    device,
    expiresAt,
  });
  return { code, secret, expiresAt: expiresAt.toISOString() };
}

function unexpired({ now }: Context): SQL {
  return gt(pairings.expiresAt, new Date(now()));
}

/** Names the device that shows the code and, with `confirm`, lets it in. */
export function answerPairing(
  context: Context,
  { userId, sessionId }: Caller,
  { code, confirm }: { code: string; confirm: boolean },
): Promise<string> {
  return limitFailures(context, [['wrongPairingsPerUser', userId]], async () => {
    const showsCode = eq(pairings.codeHash, context.keys.keyedHash(code));
    const [pairing] = await context.database.sql
      .update(pairings)
      .set({ confirmedBy: confirm ? sessionId : null })
      .where(and(showsCode, isNull(pairings.confirmedBy), unexpired(context)))
      .returning();
    return pairing?.device ?? refuse('wrongCode', { field: 'code' });
  });
}

/** Returns the user who confirmed it. */
export async function spendPairing(context: Context, secret: string): Promise<string> {
  const { sql } = context.database;
  const holdsSecret = and(eq(pairings.secretHash, digest(secret)), unexpired(context));
  const [spent] = await sql
    .delete(pairings)
    .where(and(holdsSecret, isNotNull(pairings.confirmedBy)))
    .returning();
  if (!spent?.confirmedBy) {
    return refuse((await sql.$count(pairings, holdsSecret)) ? 'notConfirmed' : 'wrongCode');
  }
  const [session] = await sql.select().from(sessions).where(eq(sessions.id, spent.confirmedBy));
  return session?.userId ?? refuse('wrongCode');
}
