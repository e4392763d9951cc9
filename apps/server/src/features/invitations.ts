import { canSee, joinedAdmins } from '@tto/model/access';
import type { CommandInputs } from '@tto/model/commands';
import { takesRequests } from '@tto/model/invitations';
import type { Fields, Row } from '@tto/model/rows';
import { refuse } from '../refusal';
import type { HandlersOf, Work } from '../sync/run-command';
import { sendNotice } from './notices';

type Request = Row<'invitationRequest'>;

export const invitationHandlers: HandlersOf<'invitation'> = {
  'invitation.request': (work, input) =>
    tell(work, joinedAdmins(work.draft), 'guestRequest', requestPlaces(work, input)),

  'invitation.decide': (work, { id, ...decision }) => {
    const request = settle(work, id, decision);
    const requester = work.draft.get('membership', request.requesterId);
    return tell(work, requester ? [requester] : [], 'guestDecision', request);
  },

  'invitation.cancel': (work, { id }) => settle(work, id, { status: 'cancelled', reply: '' }),
};

function tell(
  work: Work,
  people: Row<'membership'>[],
  type: Fields<'notice'>['type'],
  { id, showDateId }: Request,
): Promise<void> {
  const fromId = work.viewer.id;
  const others = people.filter((person) => person.id !== fromId);
  return sendNotice(work, others, { type, fromId, showDateId, requestId: id });
}

function requestPlaces(
  { draft, viewer, context }: Work,
  { id, ...request }: CommandInputs['invitation.request'],
): Request {
  const showDate =
    draft.get('showDate', request.showDateId) ??
    refuse('unknownReference', { field: 'showDateId' });
  if (!takesRequests(showDate, context.now())) refuse('requestsClosed', { field: 'showDateId' });
  const show = draft.get('scheduleItem', request.showId);
  if (show && !(show.show && show.showDateId === showDate.id && canSee(viewer, show))) {
    refuse('unknownReference', { field: 'showId' });
  }
  const undecided = { status: 'pending', reply: '', decidedAt: null } as const;
  return draft.add('invitationRequest', id, { ...request, ...undecided, requesterId: viewer.id });
}

function settle(
  { draft, viewer }: Work,
  id: string,
  outcome: Pick<Request, 'status' | 'reply'>,
): Request {
  const request = draft.existing('invitationRequest', { id });
  if (!canSee(viewer, request)) refuse('notFound');
  if (outcome.status === 'cancelled' && request.requesterId !== viewer.id) refuse('notAllowed');
  if (request.status !== 'pending') refuse('alreadyDecided', { current: request });
  return draft.update(request, { ...outcome, decidedAt: draft.stamp.updatedAt });
}
