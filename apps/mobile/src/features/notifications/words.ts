import { t } from '@lingui/core/macro';
import type { Row } from '@tto/model/rows';
import type { TourRows } from '@tto/model/tour-rows';
import { dateLine } from '@/features/dates/words';
import { placesText, requestLook } from '@/features/invitations/words';
import { joinParts } from '@/i18n/format';
import { BellIcon, CalendarDaysIcon, TicketIcon, UserPlusIcon, type Icon } from '@/ui/icons';

export function noticeLook(
  rows: TourRows,
  notice: Row<'notice'>,
): { icon: Icon; title: string; detail: string } {
  const from = rows.get('membership', notice.fromId)?.name ?? t`Someone`;
  const showDate = rows.get('showDate', notice.showDateId);
  const date = showDate ? dateLine(showDate) : t`A date`;
  const request = rows.get('invitationRequest', notice.requestId);
  const guests = joinParts(request?.guestName, request && placesText(request.places), date);
  const status = requestLook(request?.status ?? 'pending').label;
  const looks = {
    message: { icon: BellIcon, title: notice.title, detail: from },
    joined: { icon: UserPlusIcon, title: t`${from} has joined`, detail: '' },
    cancelled: { icon: CalendarDaysIcon, title: t`Cancelled: ${date}`, detail: '' },
    guestRequest: { icon: TicketIcon, title: t`${from} asks for guest places`, detail: guests },
    guestDecision: { icon: TicketIcon, title: t`Guest request: ${status}`, detail: guests },
  };
  return looks[notice.type] ?? looks.message;
}
