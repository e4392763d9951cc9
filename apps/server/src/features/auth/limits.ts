import { MINUTE_MS } from '@tto/model/time';
import { inArray, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { attempts } from '../../db/schema/accounts';
import { refuse } from '../../refusal';

/** Limits per IP address are high, because a whole company shares one hotel wifi. */
const limits = {
  codesPerEmail: { tries: 10, minutes: 60 },
  codesPerAddress: { tries: 300, minutes: 60 },
  wrongCodesPerEmail: { tries: 20, minutes: 24 * 60 },
  pairingsPerAddress: { tries: 300, minutes: 60 },
  wrongPairingsPerUser: { tries: 10, minutes: 15 },
  wrongInvitesPerUser: { tries: 10, minutes: 15 },
  wrongInvitesPerAddress: { tries: 100, minutes: 60 },
};

/** Each limit that applies, with whom it is counted for. */
type Subjects = [limit: keyof typeof limits, subject: string][];

/** Counts a try, and refuses it once a limit is passed. Returns the counters' keys. */
export async function countTry(
  { database, keys, now }: Context,
  subjects: Subjects,
): Promise<string[]> {
  const counted: string[] = [];
  for (const [limit, subject] of subjects) {
    const key = keys.keyedHash(`${limit} ${subject}`);
    const expiresAt = new Date(now() + limits[limit].minutes * MINUTE_MS);
    const lapsed = sql`${attempts.expiresAt} <= ${new Date(now())}`;
    const [counter] = await database.sql
      .insert(attempts)
      .values({ key, count: 1, expiresAt })
      .onConflictDoUpdate({
        target: attempts.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then ${expiresAt} else ${attempts.expiresAt} end`,
        },
      })
      .returning();
    if (!counter || counter.count > limits[limit].tries) refuse('tooManyTries');
    counted.push(key);
  }
  return counted;
}

/** Counts first and gives the try back on success, so that guesses sent at once cannot slip by. */
export async function limitFailures<T>(
  context: Context,
  subjects: Subjects,
  attempt: () => Promise<T>,
): Promise<T> {
  const counted = await countTry(context, subjects);
  const result = await attempt();
  await context.database.sql
    .update(attempts)
    .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
    .where(inArray(attempts.key, counted));
  return result;
}
