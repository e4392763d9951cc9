import {
  confirmPairing,
  previewPairing,
  requestCode,
  signIn,
  signOut,
  startPairing,
  type User,
} from '@tto/model/api/account';
import { COOKIE_SESSION_HEADER, type Parsed } from '@tto/model/api/route';
import type { Context } from '../../context';
import { headerOf, type Api } from '../../http/api';
import { clearSessionCookie, setSessionCookie } from '../../http/caller';
import { findUser, userWithAddress } from '../account/users';
import { signInByLink } from '../team/personal-links';
import { proveAddress, sendCode } from './email-code';
import { answerPairing, openPairing, spendPairing } from './pairing';
import { endSession, startSession } from './sessions';

export function authRoutes(api: Api): void {
  const { context } = api;

  api.handle(requestCode, async ({ body, request }) => ({
    sentTo: await sendCode(context, body.email, request.ip),
  }));

  api.handle(signIn, async ({ body, request, reply }) => {
    const proven = await prove(context, body, headerOf(request, 'idempotency-key'));
    const token = await startSession(context, proven.user.id, body.device ?? '');
    if (!headerOf(request, COOKIE_SESSION_HEADER)) return { token, ...proven };
    setSessionCookie(context, reply, token);
    return proven;
  });

  api.handle(signOut, async ({ caller, reply }) => {
    await endSession(context, caller.sessionId);
    clearSessionCookie(context, reply);
    return {};
  });

  api.handle(startPairing, ({ body, request }) => openPairing(context, body.device, request.ip));

  api.handle(previewPairing, async ({ caller, body }) => ({
    device: await answerPairing(context, caller, { ...body, confirm: false }),
  }));

  api.handle(confirmPairing, async ({ caller, body }) => {
    await answerPairing(context, caller, { ...body, confirm: true });
    return {};
  });
}

async function prove(
  context: Context,
  proof: Parsed<typeof signIn.body>,
  idempotencyKey: string | undefined,
): Promise<{ user: User; tourId?: string }> {
  const { sql } = context.database;
  switch (proof.provider) {
    case 'email':
      await proveAddress(context, proof.email, proof.code);
      return { user: await userWithAddress(sql, proof.email) };
    case 'link':
      return signInByLink(context, proof.secret, idempotencyKey);
    case 'device':
      return { user: await findUser(sql, await spendPairing(context, proof.secret)) };
  }
}
