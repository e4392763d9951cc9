import type * as v from 'valibot';
import { contact } from './entities/contact';
import { document } from './entities/document';
import { invitationRequest } from './entities/invitation-request';
import { lodging, roomAssignment } from './entities/lodging';
import { group, membership } from './entities/membership';
import { notice, noticeReceipt } from './entities/notice';
import { place } from './entities/place';
import { scheduleItem } from './entities/schedule-item';
import { showDate } from './entities/show-date';
import { tour } from './entities/tour';
import type { Entity, Kind } from './entity';

const definitions = {
  tour,
  membership,
  group,
  place,
  showDate,
  scheduleItem,
  lodging,
  roomAssignment,
  contact,
  document,
  invitationRequest,
  notice,
  noticeReceipt,
} satisfies Record<Kind, unknown>;

type FieldsByKind = { [K in Kind]: v.InferOutput<(typeof definitions)[K]['schema']> };

export type Fields<K extends Kind> = FieldsByKind[K];

export interface RowStamp {
  /** Unique within the tour, across kinds. */
  id: string;
  tourId: string;
  /** The tour's counter when the row last changed. */
  version: number;
  updatedAt: string;
}

export type Row<K extends Kind = Kind> = { [P in K]: { kind: P } & RowStamp & Fields<P> }[K];

export const entities: { [K in Kind]: Entity<Fields<K>> } = definitions;

export function isKind(name: string): name is Kind {
  return Object.hasOwn(entities, name);
}

export const kinds: Kind[] = Object.keys(entities).filter(isKind);

export function isOfKind<K extends Kind>(row: { kind: string }, kind: K): row is Row<K> {
  return row.kind === kind;
}
