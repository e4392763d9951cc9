/** Who sent a request: by bearer token from phones and programs, by cookie from browsers. */
import { USER_HEADER } from '@tto/model/api/route';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Caller, Context } from '../context';
import { SESSION_MS, verifyToken } from '../features/auth/sessions';
import { refuse } from '../refusal';

// Cookies ignore ports, so two installations on one machine would otherwise sign each other out.
function cookieName({ keys }: Context): string {
  return `tto-${keys.installation}`;
}

export function cookieToken(context: Context, request: FastifyRequest): string | undefined {
  return request.cookies[cookieName(context)];
}

export function setSessionCookie(context: Context, reply: FastifyReply, token: string): void {
  reply.setCookie(cookieName(context), token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure:
      reply.request.protocol === 'https' || reply.request.headers.origin?.startsWith('https:'),
    maxAge: SESSION_MS / 1000,
  });
}

export function clearSessionCookie(context: Context, reply: FastifyReply): void {
  reply.clearCookie(cookieName(context), { path: '/' });
}

function isFromOurPages({ settings }: Context, request: FastifyRequest): boolean {
  const origin = URL.parse(request.headers.origin ?? '');
  if (!origin) return false;
  return (
    origin.host === request.host || origin.origin === URL.parse(settings.publicUrl ?? '')?.origin
  );
}

// A browser cannot add headers to a socket, so there the user is named in the query.
const socketQuery = v.object({ user: v.string() });

export async function callerOf(context: Context, request: FastifyRequest): Promise<Caller> {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const token = bearer ?? cookieToken(context, request) ?? refuse('signedOut');
  const onlyReads = ['GET', 'HEAD'].includes(request.method) && !request.headers.upgrade;
  if (!bearer && !onlyReads && !isFromOurPages(context, request)) refuse('notAllowed');

  const caller = (await verifyToken(context, token)) ?? refuse('signedOut');
  const named = v.is(socketQuery, request.query)
    ? request.query.user
    : request.headers[USER_HEADER];
  return named && named !== caller.userId ? refuse('signedOut') : caller;
}
