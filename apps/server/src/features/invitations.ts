import { canSee } from '@tto/model/access';
import type { CommandInputs } from '@tto/model/commands';
import type { Fields } from '@tto/model/rows';
import { hasPassed } from '@tto/model/tour-days';
import { refuse } from '../refusal';
import type { HandlersOf, Work } from '../sync/run-command';

export const invitationHandlers: HandlersOf<'invitation'> = {
  'invitation.request': requestPlaces,
  'invitation.decide': (work, { id, ...decision }) => settle(work, id, decision),
  'invitation.cancel': (work, { id }) => settle(work, id, { status: 'cancelled', reply: '' }),
};

function requestPlaces(
  { draft, viewer, context }: Work,
  { id, ...request }: CommandInputs['invitation.request'],
): void {
  const showDate =
    draft.get('showDate', request.showDateId) ??
    refuse('unknownReference', { field: 'showDateId' });
  if (hasPassed(showDate, context.now())) refuse('requestsClosed', { field: 'showDateId' });
  const show = draft.get('scheduleItem', request.showId);
  if (show && !(show.show && show.showDateId === showDate.id && canSee(viewer, show))) {
    refuse('unknownReference', { field: 'showId' });
  }
  const undecided = { status: 'pending', reply: '', decidedAt: null } as const;
  draft.add('invitationRequest', id, { ...request, ...undecided, requesterId: viewer.id });
}

function settle(
  { draft, viewer }: Work,
  id: string,
  outcome: Pick<Fields<'invitationRequest'>, 'status' | 'reply'>,
): void {
  const request = draft.existing('invitationRequest', { id });
  if (!canSee(viewer, request)) refuse('notFound');
  if (outcome.status === 'cancelled' && request.requesterId !== viewer.id) refuse('notAllowed');
  if (request.status !== 'pending') refuse('alreadyDecided', { current: request });
  draft.update(request, { ...outcome, decidedAt: draft.stamp.updatedAt });
}
