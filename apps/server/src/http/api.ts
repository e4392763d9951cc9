import type { Readable } from 'node:stream';
import type { ParamsOf, Parsed, Route, Unparsed } from '@tto/model/api/route';
import { id } from '@tto/model/fields';
import { isProblemCode } from '@tto/model/problems';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { Caller, Context } from '../context';
import { refuse } from '../refusal';
import { callerOf } from './caller';

/** A reply that is already JSON. */
export class RawJson {
  constructor(readonly text: string) {}
}

export interface Call<R extends Route> {
  caller: R extends { open: true } ? undefined : Caller;
  params: ParamsOf<R>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<Unparsed<R['reply']> | RawJson | Readable>;

type AnyCall = Record<'params' | 'query' | 'body', unknown> &
  Pick<Call<Route>, 'request' | 'reply'> & { caller: Caller | undefined };

const pathIds = v.record(v.string(), id);

function parse(schema: v.GenericSchema | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? undefined;
  if (isProblemCode(issue.message)) return refuse(issue.message, { field });
  return refuse(issue.input === undefined ? 'required' : 'invalid', { field });
}

export function headerOf(request: FastifyRequest, name: string): string | undefined {
  return request.headers[name]?.toString() || undefined;
}

/** Serves the model's routes: signs the caller in and parses the input before a handler runs. */
export class Api {
  readonly routes: Route[] = [];
  private readonly callers = new WeakMap<FastifyRequest, Caller>();

  constructor(
    readonly app: FastifyInstance,
    readonly context: Context,
  ) {}

  handle<R extends Route>(route: R, handler: Handler<R>): void;
  handle(route: Route, handler: (call: never) => Promise<unknown>): void {
    this.routes.push(route);
    if (route.bytes !== 'body') return this.add(this.app, route, handler);
    // Whatever type the sender gives its file, the handler reads the request as it comes.
    this.app.register(async (scope) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
      this.add(scope, route, handler);
    });
  }

  private add(
    app: FastifyInstance,
    route: Route,
    handler: (call: never) => Promise<unknown>,
  ): void {
    app.route({
      compress: route.bytes && false,
      method: route.method,
      url: route.path,
      bodyLimit: route.bodyLimit,
      // Before the body is read, so that a stranger cannot make us parse megabytes.
      onRequest: async (request, reply) => {
        reply.header('cache-control', 'no-store');
        if (!route.open) this.callers.set(request, await callerOf(this.context, request));
      },
      handler: async (request, reply) => {
        const params = v.safeParse(pathIds, request.params);
        const call: AnyCall = {
          caller: this.callers.get(request),
          params: params.success ? params.output : refuse('notFound'),
          query: parse(route.query, request.query),
          body: parse(route.body, request.body ?? {}),
          request,
          reply,
        };
        const result: unknown = await Reflect.apply(handler, undefined, [call]);
        return result instanceof RawJson
          ? reply.type('application/json').send(result.text)
          : result;
      },
    });
  }
}
