import {
  COOKIE_SESSION_HEADER,
  USER_HEADER,
  type ParamsOf,
  type Parsed,
  type Route,
  type Unparsed,
} from '@tto/model/api/route';
import { isProblemCode, type ProblemCode } from '@tto/model/problems';
import { problemReply, type ProblemReply } from '@tto/model/protocol';
import { createFetch } from 'ofetch';
import * as v from 'valibot';
import { Observable } from './observable';

export const TIMEOUT_MS = 8000;
const LARGE_BODY_TIMEOUT_MS = 120_000;

/** `slow` is a request that ran out of time. */
export type Reach = 'online' | 'offline' | 'slow';

export class ApiError extends Error {
  constructor(
    readonly code: ProblemCode | Exclude<Reach, 'online'> | 'interrupted',
    readonly details: Partial<ProblemReply> = {},
  ) {
    super(details.message ?? code);
  }
}

export function failedWith(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export interface Connection {
  serverUrl: string;
  /** Null in a browser, whose token is a cookie that scripts cannot read. */
  token: string | null;
  userId: string | null;
  usesCookie: boolean;
  fetch?: typeof fetch;
  timeoutMs?: number;
}

type Part<Name extends string, Value> = [Value] extends [undefined]
  ? unknown
  : keyof Value extends never
    ? Partial<Record<Name, Value>>
    : Record<Name, Value>;

export type CallOptions<R extends Route> = Part<'params', ParamsOf<R>> &
  Part<'query', Unparsed<R['query']>> &
  Part<'body', Unparsed<R['body']>> & { idempotencyKey?: string };

export interface Answer {
  ok: boolean;
  data: unknown;
}

interface AnyOptions {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: object;
  idempotencyKey?: string;
}

/** Calls the model's routes, and knows from each call whether the server can be reached. */
export class Api extends Observable<{ reach: Reach; signedOut: boolean }> {
  constructor(readonly connection: Connection) {
    super({ reach: 'online', signedOut: false });
  }

  get headers(): Record<string, string> {
    const { token, userId, usesCookie } = this.connection;
    return {
      accept: 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...(userId && { [USER_HEADER]: userId }),
      ...(usesCookie && { [COOKIE_SESSION_HEADER]: '1' }),
    };
  }

  call<R extends Route>(
    route: R,
    ...options: object extends CallOptions<R> ? [CallOptions<R>?] : [CallOptions<R>]
  ): Promise<Parsed<R['reply']>>;
  async call(route: Route, options: AnyOptions = {}): Promise<unknown> {
    return this.read(route, await this.send(route, options));
  }

  /** The reply, or else the failure, in what the server answered to a route. */
  read<R extends Route>(route: R, answer: Answer): Parsed<R['reply']>;
  read(route: Route, { ok, data }: Answer): unknown {
    const reply = v.safeParse(route.reply, data);
    if (ok && reply.success && typeof data === 'object') {
      this.reached('online');
      return reply.output;
    }
    // Anything but our own answer is a hotel's sign-in page or a proxy: that is being offline.
    if (ok || !v.is(problemReply, data)) throw this.unreachable('offline');
    this.reached('online');
    if (data.error === 'signedOut') this.set({ signedOut: true });
    throw new ApiError(isProblemCode(data.error) ? data.error : 'invalid', data);
  }

  reached(reach: Reach): void {
    if (reach !== this.state.reach) this.set({ reach });
  }

  private unreachable(reach: 'offline' | 'slow'): ApiError {
    this.reached(reach);
    return new ApiError(reach);
  }

  private async send(route: Route, options: AnyOptions): Promise<Answer> {
    const { params = {}, query, body, idempotencyKey } = options;
    const { serverUrl, usesCookie, timeoutMs = TIMEOUT_MS } = this.connection;
    const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
      encodeURIComponent(params[name] ?? ''),
    );
    // Our own timer, because ofetch's stops once the headers are in.
    const abort = new AbortController();
    const timer = setTimeout(
      () => abort.abort(),
      route.bodyLimit ? LARGE_BODY_TIMEOUT_MS : timeoutMs,
    );
    try {
      const ofetch = createFetch({ fetch: this.connection.fetch ?? ((...call) => fetch(...call)) });
      const response = await ofetch.raw<unknown>(serverUrl + path, {
        method: route.method,
        headers: { ...this.headers, ...(idempotencyKey && { 'idempotency-key': idempotencyKey }) },
        credentials: usesCookie ? 'same-origin' : 'omit',
        query,
        body,
        parseResponse: JSON.parse,
        signal: abort.signal,
        retry: false,
        ignoreResponseError: true,
      });
      return { ok: response.ok, data: response._data };
    } catch {
      throw this.unreachable(abort.signal.aborted ? 'slow' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  }
}
