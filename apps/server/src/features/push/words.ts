import { midnightUtc } from '@tto/model/calendar';
import { pageOfNotice } from '@tto/model/notices';
import type { Row } from '@tto/model/rows';
import type { TourRows } from '@tto/model/tour-rows';
import type { Push } from '../../adapters/push';

const day = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

/** It shows on a locked screen, so a message's body and a reply, which may hold codes, stay out. */
export function pushFor(rows: TourRows, notice: Row<'notice'>): Push {
  const showDate = rows.get('showDate', notice.showDateId);
  const when = showDate
    ? `${day.format(midnightUtc(showDate.date))} ${showDate.city}`.trim()
    : 'A date';
  const from = rows.get('membership', notice.fromId)?.name ?? 'Someone';
  const status = rows.get('invitationRequest', notice.requestId)?.status;
  const bodies = {
    message: notice.title,
    joined: `${from} has joined the tour`,
    cancelled: `${when} is cancelled`,
    guestRequest: `${from} asks for guest places: ${when}`,
    guestDecision: `Your guest request was ${status}: ${when}`,
  };
  const title = rows.get('tour', notice.tourId)?.name ?? '';
  return { title, body: bodies[notice.type], url: `/t/${notice.tourId}/${pageOfNotice(notice)}` };
}
