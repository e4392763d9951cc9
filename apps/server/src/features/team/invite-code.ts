import { eq } from 'drizzle-orm';
import type { Sql, Transaction } from '../../db/database';
import { tourHeads } from '../../db/schema/tours';
import { randomCode } from '../../secrets';

export async function tourWithCode(sql: Sql, code: string): Promise<string | undefined> {
  const [head] = await sql.select().from(tourHeads).where(eq(tourHeads.inviteCode, code));
  return head?.tourId;
}

export async function inviteCodeOf(sql: Sql, tourId: string): Promise<string | undefined> {
  const [head] = await sql.select().from(tourHeads).where(eq(tourHeads.tourId, tourId));
  return head?.inviteCode;
}

export async function unusedInviteCode(tx: Transaction): Promise<string> {
  const code = randomCode(6);
  return (await tourWithCode(tx.sql, code)) ? unusedInviteCode(tx) : code;
}

export async function replaceInviteCode(tx: Transaction, tourId: string): Promise<void> {
  const inviteCode = await unusedInviteCode(tx);
  await tx.sql.update(tourHeads).set({ inviteCode }).where(eq(tourHeads.tourId, tourId));
}
