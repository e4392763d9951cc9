import { commandRoute, getHistory, pullChanges } from '@tto/model/api/tours';
import { commandNames, type CommandName } from '@tto/model/commands';
import { id } from '@tto/model/fields';
import { and, desc, eq, lt } from 'drizzle-orm';
import * as v from 'valibot';
import { history } from '../db/schema/tours';
import { handlers } from '../features/handlers';
import { headerOf, RawJson, type Api } from '../http/api';
import { callerOf } from '../http/caller';
import { refuse } from '../refusal';
import { pullPage } from './changes';
import { levelTour } from './keep-level';
import { runCommand } from './run-command';

export function syncRoutes(api: Api): void {
  const { tours, database } = api.context;

  for (const name of commandNames) addCommandRoute(api, name);
  addSocketRoute(api);

  api.handle(pullChanges, async ({ caller, params, query }) => {
    const { state, viewer } = await tours.read(params.id, caller.userId);
    return new RawJson(pullPage(state, viewer, query));
  });

  api.handle(getHistory, async ({ caller, params, query }) => {
    const state = await tours.readAsAdmin(params.id, caller.userId);
    const { version, command, actorId, at, changes } = history;
    const page = await database.sql
      .select({ version, command, actorId, at, changes })
      .from(history)
      .where(and(eq(history.tourId, params.id), lt(version, query.before ?? state.version + 1)))
      .orderBy(desc(version))
      .limit(50);
    return page.map((entry) => ({ ...entry, at: entry.at.toISOString() }));
  });
}

function addCommandRoute<Name extends CommandName>(api: Api, name: Name): void {
  api.handle(commandRoute(name), async ({ caller, params, body, request }) => {
    const idempotencyKey = headerOf(request, 'idempotency-key');
    const command = { tourId: params.id, name, input: body, idempotencyKey };
    return { version: await runCommand(api.context, caller, command, handlers[name]) };
  });
}

function addSocketRoute({ app, context }: Api): void {
  const admitted = new WeakMap<object, Parameters<typeof context.sockets.add>[1]>();
  app.get<{ Params: { id: string } }>(
    '/tours/:id/socket',
    {
      websocket: true,
      async onRequest(request) {
        const caller = await callerOf(context, request);
        if (!v.is(id, request.params.id)) refuse('notFound');
        await context.tours.read(request.params.id.toLowerCase(), caller.userId);
        admitted.set(request, caller);
      },
    },
    async (socket, request) => {
      const caller = admitted.get(request) ?? refuse('signedOut');
      const tourId = request.params.id.toLowerCase();
      context.sockets.add(tourId, caller, socket);
      await levelTour(context, tourId);
    },
  );
}
