import * as v from 'valibot';
import { email, emailAddress, id, instant, phone, requiredText, text } from '../fields';
import { done, route } from './route';

export const user = v.object({
  id,
  /** Empty until a new user has given their name. */
  displayName: v.string(),
  phone: v.string(),
  /** Shown to the team. It never signs in. */
  email: v.string(),
  /** Proven by its code. Null for an account that was made by a personal link. */
  signInEmail: v.nullable(v.string()),
});

export type User = v.InferOutput<typeof user>;

export const profile = v.object({ displayName: requiredText(80), phone, email });

/** People retype and paste codes with spaces, dashes and in either case. */
export const typedCode = v.pipe(
  text(40),
  v.transform((code) => code.replace(/[\s-]/g, '').toUpperCase()),
  v.minLength(1, 'required'),
);

export const secret = requiredText(100);

const device = v.optional(text(80));

export const serverInfo = route({
  method: 'GET',
  path: '/server',
  summary: 'What this server can do, and where others reach it',
  open: true,
  reply: v.object({
    /** The address for links and QR codes; null when only the client's own is known. */
    publicUrl: v.nullable(v.string()),
    onlineSearch: v.boolean(),
    /** A MapLibre style, or null where street maps are turned off. */
    mapStyleUrl: v.nullable(v.string()),
    /** The public key with which a browser subscribes to Web Push. */
    webPushKey: v.string(),
  }),
});

export const requestCode = route({
  method: 'POST',
  path: '/auth/code',
  summary: 'Send a six-digit sign-in code',
  open: true,
  body: v.object({ email: emailAddress }),
  reply: v.object({ sentTo: v.picklist(['mail', 'terminal']) }),
});

export const signIn = route({
  method: 'POST',
  path: '/auth/session',
  summary: 'Sign in by email code, by personal link, or with a pairing that was confirmed',
  open: true,
  body: v.variant('provider', [
    v.object({ provider: v.literal('email'), email: emailAddress, code: typedCode, device }),
    v.object({ provider: v.literal('link'), secret, device }),
    v.object({ provider: v.literal('device'), secret, device }),
  ]),
  reply: v.object({
    /** Left out when it is set as a cookie. */
    token: v.optional(v.string()),
    user,
    /** The tour that a personal link led into. */
    tourId: v.optional(id),
  }),
});

export const signOut = route({
  method: 'DELETE',
  path: '/auth/session',
  summary: 'Sign out, and forget this sign-in’s push token',
  reply: done,
});

export const startPairing = route({
  method: 'POST',
  path: '/auth/pairings',
  summary: 'On a new device: get a code to confirm on one that is signed in',
  open: true,
  body: v.object({ device: text(80) }),
  reply: v.object({ code: v.string(), secret: v.string(), expiresAt: instant }),
});

export const previewPairing = route({
  method: 'POST',
  path: '/auth/pairings/preview',
  summary: 'Name the device that shows this code',
  body: v.object({ code: typedCode }),
  reply: v.object({ device: v.string() }),
});

export const confirmPairing = route({
  method: 'POST',
  path: '/auth/pairings/confirm',
  summary: 'Let the device that shows this code into my account',
  body: v.object({ code: typedCode }),
  reply: done,
});

export const getAccount = route({ method: 'GET', path: '/me', summary: 'My account', reply: user });

export const saveProfile = route({
  method: 'PATCH',
  path: '/me',
  summary: 'Change my profile, in each of my tours too',
  body: v.partial(profile),
  reply: user,
});

export const setSignInAddress = route({
  method: 'POST',
  path: '/me/sign-in-address',
  summary: 'Add or change my sign-in address, proven by a code from /auth/code',
  body: v.object({ email: emailAddress, code: typedCode }),
  reply: user,
});

export const deleteAccount = route({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete my account, leave my tours and erase my details from their history',
  reply: done,
});

export const listSignIns = route({
  method: 'GET',
  path: '/me/sessions',
  summary: 'The devices on which I am signed in',
  reply: v.array(v.object({ id, device: v.string(), createdAt: instant, current: v.boolean() })),
});

export const endSignIn = route({
  method: 'DELETE',
  path: '/me/sessions/:id',
  summary: 'Sign one of my devices out',
  reply: done,
});

export const registerDevice = route({
  method: 'POST',
  path: '/devices',
  summary: 'Register an Expo push token, or a Web Push endpoint with its keys, for this sign-in',
  body: v.object({
    token: requiredText(1000),
    keys: v.optional(v.object({ p256dh: requiredText(200), auth: requiredText(100) })),
  }),
  reply: done,
});

export const unregisterDevice = route({
  method: 'DELETE',
  path: '/devices',
  summary: 'Stop pushes to this sign-in',
  reply: done,
});
