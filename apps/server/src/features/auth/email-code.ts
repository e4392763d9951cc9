import { MINUTE_MS } from '@tto/model/time';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { emailCodes } from '../../db/schema/accounts';
import { refuse } from '../../refusal';
import { randomCode } from '../../secrets';
import { countTry, limitFailures } from './limits';

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

/** It never looks at accounts, so its answer cannot tell whether an address has one. */
export async function sendCode(
  context: Context,
  email: string,
  ip: string,
): Promise<'mail' | 'terminal'> {
  const { database, keys, mailer, log, now, print } = context;
  await countTry(context, [
    ['codesPerAddress', ip],
    ['codesPerEmail', email],
  ]);
  const code = randomCode(6, '0123456789');
  const fresh = {
    codeHash: keys.keyedHash(`${email} ${code}`),
    tries: 0,
    expiresAt: new Date(now() + CODE_MINUTES * MINUTE_MS),
  };
  await database.sql
    .insert(emailCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: emailCodes.email, set: fresh });

  if (!mailer) {
    print(`Sign-in code for ${email}: ${code}`);
    return 'terminal';
  }
  // Not a job: the queue would hold the code in clear, and the waiting user must hear of a failure.
  await mailer({
    to: email,
    subject: `${code} is your sign-in code`,
    text: `Your code for Touring Team Organiser is ${code}. It lasts ${CODE_MINUTES} minutes.

If you did not ask for it, ignore this mail: nobody can sign in without the code.`,
  }).catch((error: unknown) => {
    log.warn(`Could not mail a sign-in code: ${String(error)}`);
    refuse('mailFailed');
  });
  return 'mail';
}

/** Spends the code, or refuses. */
export function proveAddress(context: Context, email: string, code: string): Promise<void> {
  const { database, keys, now } = context;
  return limitFailures(context, [['wrongCodesPerEmail', email]], async () => {
    const ofAddress = eq(emailCodes.email, email);
    const [open] = await database.sql
      .update(emailCodes)
      .set({ tries: sql`${emailCodes.tries} + 1` })
      .where(
        and(
          ofAddress,
          lt(emailCodes.tries, TRIES_PER_CODE),
          gt(emailCodes.expiresAt, new Date(now())),
        ),
      )
      .returning();
    const matches = eq(emailCodes.codeHash, keys.keyedHash(`${email} ${code}`));
    const spent = open && (await database.sql.delete(emailCodes).where(and(ofAddress, matches)));
    if (!spent?.rowCount) refuse('wrongCode', { field: 'code' });
  });
}
