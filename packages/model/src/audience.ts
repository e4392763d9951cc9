import * as v from 'valibot';
import { ids } from './fields';

/** Explicit on purpose: taking the last person off a list must not open it to everyone. */
export const audience = v.object({ everyone: v.boolean(), people: ids, groups: ids });

export type Audience = v.InferOutput<typeof audience>;

export interface Person {
  id: string;
  groupIds: readonly string[];
}

export const EVERYONE: Audience = { everyone: true, people: [], groups: [] };

export function only(...people: string[]): Audience {
  return { everyone: false, people, groups: [] };
}

export function isIn(person: Person, { everyone, people, groups }: Audience): boolean {
  return (
    everyone || people.includes(person.id) || groups.some((id) => person.groupIds.includes(id))
  );
}
