import * as v from 'valibot';
import { commands, commandSchemas, type CommandInputs, type CommandName } from '../commands';
import { role } from '../entities/membership';
import { tour } from '../entities/tour';
import { id, instant, version } from '../fields';
import { commandReply, pullPage, pullQuery, row } from '../protocol';
import { secret, typedCode } from './account';
import { done, route } from './route';

export const tourSummary = v.object({
  id,
  name: v.string(),
  role,
  sample: v.boolean(),
  startDate: v.nullable(v.string()),
  endDate: v.nullable(v.string()),
});

export type TourSummary = v.InferOutput<typeof tourSummary>;

export const listTours = route({
  method: 'GET',
  path: '/tours',
  summary: 'My tours',
  reply: v.array(tourSummary),
});

export const createTour = route({
  method: 'POST',
  path: '/tours',
  summary: 'Create a tour, with me as its admin',
  body: v.object({ id, name: tour.schema.entries.name }),
  reply: tourSummary,
});

export const createSampleTour = route({
  method: 'POST',
  path: '/tours/sample',
  summary: 'Create a fictional tour of my own that is under way today',
  body: v.object({ id }),
  reply: tourSummary,
});

export const joinTour = route({
  method: 'POST',
  path: '/tours/join',
  summary: 'Join a tour with its six-character code',
  body: v.object({ code: typedCode }),
  reply: tourSummary,
});

export const deleteTour = route({
  method: 'DELETE',
  path: '/tours/:id',
  summary: 'Delete a tour whose sole member I am',
  reply: done,
});

export const getInviteCode = route({
  method: 'GET',
  path: '/tours/:id/invite-code',
  summary: 'The invite code (admins)',
  reply: v.object({ code: v.string() }),
});

export const issueLink = route({
  method: 'POST',
  path: '/tours/:id/links',
  summary: 'Make a personal link for someone who has not joined, in place of their last (admins)',
  body: v.object({ membershipId: id }),
  reply: v.object({ secret: v.string(), expiresAt: instant }),
});

export const previewLink = route({
  method: 'POST',
  path: '/links/preview',
  summary: 'Say whom a personal link is for, without spending it',
  open: true,
  body: v.object({ secret }),
  reply: v.object({ tourName: v.string(), personName: v.string() }),
});

export const claimLink = route({
  method: 'POST',
  path: '/links/claim',
  summary: 'Spend a personal link on the account that is signed in',
  body: v.object({ secret }),
  reply: tourSummary,
});

export const pullChanges = route({
  method: 'GET',
  path: '/tours/:id/changes',
  summary: 'The rows that I may see: all of them, or those changed since a checkpoint',
  query: pullQuery,
  reply: pullPage,
});

export const getHistory = route({
  method: 'GET',
  path: '/tours/:id/history',
  summary: 'Who changed what, newest first, 50 commands at a time (admins)',
  query: v.object({ before: pullQuery.entries.version }),
  reply: v.array(
    v.object({
      version,
      command: v.string(),
      /** A membership, or null for the system. */
      actorId: v.nullable(id),
      at: instant,
      changes: v.array(v.object({ before: v.nullable(row), after: v.nullable(row) })),
    }),
  ),
});

export interface CommandRoute<Name extends CommandName> {
  method: 'POST';
  path: `/tours/:id/commands/${string}`;
  summary: string;
  body: v.GenericSchema<unknown, CommandInputs[Name]>;
  bodyLimit?: number;
  reply: typeof commandReply;
}

export function commandRoute<Name extends CommandName>(name: Name): CommandRoute<Name> {
  const { by, summary } = commands[name];
  return {
    method: 'POST',
    path: `/tours/:id/commands/${name}`,
    summary: by === 'admin' ? `${summary} (admins)` : summary,
    body: commandSchemas[name].input,
    bodyLimit: name === 'date.import' ? 32_000_000 : undefined,
    reply: commandReply,
  };
}
