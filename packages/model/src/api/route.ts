import * as v from 'valibot';

/** One HTTP operation. The server validates and documents by it, and the client calls by it. */
export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` in it is a UUID. */
  path: string;
  summary: string;
  /** Needs no sign-in. */
  open?: true;
  query?: v.GenericSchema;
  body?: v.GenericSchema;
  /** In bytes, where the default of 1 MB is too little. */
  bodyLimit?: number;
  /** The side that is a file's bytes, and not JSON. */
  bytes?: 'body' | 'reply';
  reply: v.GenericSchema;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

export const done = v.object({});

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<R extends Route> = Record<ParamNames<R['path']>, string>;

export type Parsed<Schema> = Schema extends v.GenericSchema ? v.InferOutput<Schema> : undefined;

export type Unparsed<Schema> = Schema extends v.GenericSchema ? v.InferInput<Schema> : undefined;

/** A browser sends this header at sign-in to get its token as an HttpOnly cookie instead. */
export const COOKIE_SESSION_HEADER = 'x-cookie-session';

/**
 * The user whom the client believes it speaks for. Tabs share a cookie, so without this a tab
 * left open would file the next user's rows in the last one's cache.
 */
export const USER_HEADER = 'x-user';

/** The addresses that belong to the API. All others are the app's pages and files. */
export const API_PATHS =
  /^\/(auth|devices|files|health|links|me|openapi\.json|server|tours)([/?]|$)/;
