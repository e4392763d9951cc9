import { commands, type CommandName } from './commands';
import type { Kind, Viewer } from './entity';
import { entities, type Row } from './rows';
import { derived, type TourRows } from './tour-rows';

const byUser = derived(
  (team: readonly Row<'membership'>[]) => new Map(team.map((person) => [person.userId, person])),
);

export function membershipOf(rows: TourRows, userId: string): Row<'membership'> | undefined {
  return byUser(rows.all('membership')).get(userId);
}

/** Undefined for anyone who is not in the tour. */
export function viewerOf(rows: TourRows, userId: string): Viewer | undefined {
  const person = membershipOf(rows, userId);
  const tour = rows.get('tour', person?.tourId);
  if (!person || !tour) return undefined;
  const { id, role, groupIds } = person;
  return { id, role, groupIds, shareRooming: tour.shareRooming };
}

/** The one read rule. Every way in which a row leaves the server goes through it. */
export function canSee<K extends Kind>(viewer: Viewer, row: Row<K>): boolean {
  return viewer.role === 'admin' || entities[row.kind].readBy(viewer, row);
}

/** The one write rule: the server enforces it, and the app hides the button by it. */
export function mayRun(viewer: Pick<Viewer, 'role'>, command: CommandName): boolean {
  return viewer.role === 'admin' || commands[command].by === 'member';
}

export function joinedAdmins(rows: TourRows): Row<'membership'>[] {
  return rows.all('membership').filter((person) => person.role === 'admin' && person.userId);
}

export function isSoleMember(rows: TourRows, userId: string): boolean {
  return rows.all('membership').every((person) => [null, userId].includes(person.userId));
}
