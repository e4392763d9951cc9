import type { Row } from './rows';

/** The page of the tour that a notice leads to, from the inbox and from a push alike. */
export function pageOfNotice(notice: Row<'notice'>): string {
  // Arriving with this in the address is what marks it as read.
  return `${pathOf(notice)}?read=${notice.id}`;
}

function pathOf({ id, type, showDateId }: Row<'notice'>): string {
  if (type === 'joined') return 'team';
  if (type === 'guestRequest' || type === 'guestDecision') return 'invitations';
  return type === 'cancelled' && showDateId ? `dates/${showDateId}` : `notice/${id}`;
}
