import type * as v from 'valibot';
import type { Person } from './audience';

export type Kind =
  | 'tour'
  | 'membership'
  | 'group'
  | 'place'
  | 'showDate'
  | 'scheduleItem'
  | 'lodging'
  | 'roomAssignment'
  | 'contact'
  | 'document'
  | 'invitationRequest'
  | 'notice'
  | 'noticeReceipt';

export type Role = 'admin' | 'member';

/** All that a rule may know about the reader. `id` is their membership. */
export interface Viewer extends Person {
  role: Role;
  shareRooming: boolean;
}

/**
 * What a field points at, and what deleting that row does here: `cascade` deletes this row too,
 * `clear` empties the field or takes the id off its list.
 */
export type Reference = { to: Kind; onDelete: 'cascade' | 'clear' } | 'audience';

export interface Entity<Fields> {
  schema: v.GenericSchema<unknown, Fields>;
  references: { [Field in keyof Fields]?: Reference };
  /** Which members read the row. Admins read every row; people outside the tour read none. */
  readBy: (viewer: Viewer, row: Fields) => boolean;
}

export function defineEntity<Schema extends v.GenericSchema>(
  schema: Schema,
  rules: Omit<Entity<v.InferOutput<Schema>>, 'schema'>,
): Entity<v.InferOutput<Schema>> & { schema: Schema } {
  return { schema, ...rules };
}

export const everyMember = (): boolean => true;
