/** Expo's push service for phones, and the browser makers' for Web Push. */
import type { Expo } from 'expo-server-sdk';
import { generateRequestDetails } from 'web-push';
import type { Keys } from '../features/auth/keys';
import type { Settings } from '../settings';

export interface Push {
  title: string;
  body: string;
  /** The app's page that a tap opens. */
  url: string;
}

/** `gone`: the device will never take a push again. A failure that may pass is thrown instead. */
export type Outcome = { ticket?: string; error?: string; gone?: boolean };

export const EXPO_BATCH = 100;
const KEPT_SECONDS = 3 * 24 * 3600;
const TIMEOUT_MS = 15_000;

const PUSH_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|[\w.-]+\.(push\.apple\.com|push\.services\.mozilla\.com|notify\.windows\.com))$/;

/** The client gives the address, so anything else would let it aim our requests where it likes. */
export function isPushEndpoint({ webPushOrigin }: Settings, endpoint: string): boolean {
  const origin = URL.parse(endpoint)?.origin ?? '';
  return PUSH_SERVICES.test(origin) || origin === webPushOrigin;
}

export function isExpoToken(token: string): boolean {
  return /^Expo(nent)?PushToken\[.+\]$/.test(token);
}

async function expo({ expoAccessToken }: Settings): Promise<Expo> {
  const sdk = await import('expo-server-sdk');
  return new sdk.Expo({ accessToken: expoAccessToken ?? undefined });
}

// The service's own message is left out, because it repeats the token.
function failure({ details }: { details?: { error?: string } }): Outcome {
  return { error: details?.error ?? 'Unknown', gone: details?.error === 'DeviceNotRegistered' };
}

/** One outcome for each token, in their order. */
export async function sendExpoPush(
  settings: Settings,
  tokens: string[],
  { url, ...text }: Push,
): Promise<Outcome[]> {
  const delivery = {
    priority: 'high',
    channelId: 'default',
    sound: 'default',
    ttl: KEPT_SECONDS,
  } as const;
  const messages = tokens.map((to) => ({ to, ...text, data: { url }, ...delivery }));
  const tickets = await (await expo(settings)).sendPushNotificationsAsync(messages);
  return tickets.map((ticket) =>
    ticket.status === 'ok' ? { ticket: ticket.id } : failure(ticket),
  );
}

export async function readExpoReceipts(settings: Settings, tickets: string[]): Promise<Outcome[]> {
  const receipts = await (await expo(settings)).getPushNotificationReceiptsAsync(tickets);
  return Object.entries(receipts).map(([ticket, receipt]) => ({
    ticket,
    ...(receipt.status === 'error' && failure(receipt)),
  }));
}

export async function sendWebPush(
  settings: Settings,
  keys: Keys,
  subscription: { endpoint: string; keys: { p256dh: string; auth: string } },
  push: Push,
): Promise<Outcome> {
  if (!isPushEndpoint(settings, subscription.endpoint))
    return { error: 'UnknownService', gone: true };
  // Apple refuses a subject on localhost.
  const subject = settings.publicUrl?.startsWith('https:')
    ? settings.publicUrl
    : 'mailto:tours@example.org';
  const options = {
    vapidDetails: { subject, ...keys.webPush },
    TTL: KEPT_SECONDS,
    urgency: 'high',
  } as const;
  const { endpoint, headers, body } = generateRequestDetails(
    subscription,
    JSON.stringify(push),
    options,
  );
  const response = await fetch(endpoint, {
    method: 'POST',
    headers,
    body: new Uint8Array(body),
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  const { ok, status } = response;
  if (status === 429 || status >= 500) throw new Error(`The push service answered ${status}`);
  return ok ? {} : { error: `HTTP ${status}`, gone: status === 404 || status === 410 };
}
