import { viewerOf } from '@tto/model/access';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/schema/accounts';
import type { Jobs } from '../../jobs/queue';

export async function mailJoin(
  { database, tours, mailer, settings }: Context,
  { tourId, newcomerId, adminUserId }: Jobs['mailJoin'],
): Promise<void> {
  const [admin] = await database.sql.select().from(users).where(eq(users.id, adminUserId));
  const rows = (await tours.current(tourId))?.rows;
  const tour = rows?.get('tour', tourId);
  const newcomer = rows?.get('membership', newcomerId);
  const stillAdmin = rows && viewerOf(rows, adminUserId)?.role === 'admin';
  if (!mailer || !admin?.signInEmail || !tour || !newcomer || !stillAdmin) return;

  const team = settings.publicUrl ? `${settings.publicUrl}/t/${tourId}/team` : 'the Team screen';
  await mailer({
    to: admin.signInEmail,
    subject: `${newcomer.name} joined ${tour.name}`,
    text: `${newcomer.name} joined ${tour.name}, and can now read its dates and hotels.

If you do not know them, remove them at ${team}`,
  });
}
