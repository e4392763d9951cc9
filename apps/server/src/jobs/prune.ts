import { DAY_MS } from '@tto/model/calendar';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { attempts, emailCodes, pairings, sessions } from '../db/schema/accounts';
import { personalLinks } from '../db/schema/tours';

/** Only tidies: each reader of these tables checks the expiry itself. */
export async function prune({ database, files, now }: Context): Promise<void> {
  for (const table of [attempts, emailCodes, pairings, sessions, personalLinks]) {
    await database.sql.delete(table).where(lt(table.expiresAt, new Date(now())));
  }
  await files.dropUploadsBefore(now() - DAY_MS);
}
