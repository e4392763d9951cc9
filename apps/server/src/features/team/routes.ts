import { claimLink, getInviteCode, issueLink, joinTour, previewLink } from '@tto/model/api/tours';
import type { Api } from '../../http/api';
import { refuse } from '../../refusal';
import { limitFailures } from '../auth/limits';
import { summaryOf } from '../tours';
import { inviteCodeOf } from './invite-code';
import { joinWithCode } from './joining';
import { describeLink, makeLink, spendLink } from './personal-links';

export function teamRoutes(api: Api): void {
  const { context } = api;

  api.handle(getInviteCode, async ({ caller, params }) => {
    // Read before the check, so that someone being removed cannot catch the new code.
    const code = await inviteCodeOf(context.database.sql, params.id);
    await context.tours.readAsAdmin(params.id, caller.userId);
    return { code: code ?? refuse('notFound') };
  });

  api.handle(joinTour, async ({ caller: { userId }, body, request }) => {
    const tourId = await limitFailures(
      context,
      [
        ['wrongInvitesPerUser', userId],
        ['wrongInvitesPerAddress', request.ip],
      ],
      () => joinWithCode(context, userId, body.code),
    );
    return summaryOf(context, userId, tourId);
  });

  api.handle(issueLink, ({ caller, params, body }) =>
    makeLink(context, { ...body, tourId: params.id, issuedBy: caller.userId }),
  );

  api.handle(previewLink, ({ body }) => describeLink(context, body.secret));

  api.handle(claimLink, async ({ caller, body }) => {
    const { tourId } = await spendLink(context, body.secret, caller);
    return summaryOf(context, caller.userId, tourId);
  });
}
