/** All that is kept for a user bears one of these prefixes, which is how signing out finds it. */
import type { Connection } from './api';

type Owner = Pick<Connection, 'serverUrl' | 'userId'>;

export function journalPrefix({ serverUrl, userId }: Owner): string {
  return `user ${serverUrl} ${userId} `;
}

export function isUsersJournal(name: string): boolean {
  return name.startsWith('user ');
}

export function filePrefix({ userId }: Owner): string {
  return `${userId}_`;
}
