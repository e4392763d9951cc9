import type { Role } from '@tto/model/entity';
import {
  boolean,
  date,
  doublePrecision,
  integer,
  jsonb,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { tourTable } from '../tour-table';
import { users } from './accounts';

const zoned = { withTimezone: true } as const;

export const tours = tourTable('tour', 'tours', {
  name: text().notNull(),
  shareRooming: boolean().notNull(),
  sample: boolean().notNull(),
  createdBy: uuid(),
});

// "One membership a tour" is a deferrable constraint, which only a custom migration can state.
export const memberships = tourTable('membership', 'memberships', {
  userId: uuid().references(() => users.id),
  role: text().$type<Role>().notNull(),
  name: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  jobTitle: text().notNull(),
  groupIds: uuid().array().notNull(),
  joinedAt: timestamp(zoned),
});

export const groups = tourTable('group', 'groups', { name: text().notNull() });

export const places = tourTable('place', 'places', {
  name: text().notNull(),
  address: text().notNull(),
  city: text().notNull(),
  country: text(),
  timeZone: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  precision: text().$type<'exact' | 'city'>(),
  accessInfo: text().notNull(),
  phone: text().notNull(),
});

export const showDates = tourTable('showDate', 'show_dates', {
  date: date().notNull(),
  status: text().notNull(),
  title: text().notNull(),
  city: text().notNull(),
  country: text(),
  timeZone: text().notNull(),
  venueId: uuid(),
  notes: text().notNull(),
});

export const scheduleItems = tourTable('scheduleItem', 'schedule_items', {
  showDateId: uuid().notNull(),
  title: text().notNull(),
  start: text(),
  end: text(),
  dayOffset: integer().notNull(),
  tbc: boolean().notNull(),
  private: boolean().notNull(),
  show: boolean().notNull(),
  placeId: uuid(),
  assignees: jsonb().notNull(),
  notes: text().notNull(),
});

export const lodgings = tourTable('lodging', 'lodgings', {
  placeId: uuid().notNull(),
  checkInDate: date().notNull(),
  checkInTime: text(),
  checkOutDate: date().notNull(),
  checkOutTime: text(),
  timeZone: text().notNull(),
  guests: jsonb().notNull(),
  notes: text().notNull(),
});

export const roomAssignments = tourTable('roomAssignment', 'room_assignments', {
  lodgingId: uuid().notNull(),
  roomType: text().notNull(),
  roomNumber: text().notNull(),
  occupants: uuid().array().notNull(),
});

export const contacts = tourTable('contact', 'contacts', {
  name: text().notNull(),
  company: text().notNull(),
  role: text().notNull(),
  phone: text().notNull(),
  email: text().notNull(),
  showDateIds: uuid().array().notNull(),
});

export const documents = tourTable('document', 'documents', {
  title: text().notNull(),
  category: text().notNull(),
  showDateId: uuid(),
  visibleTo: jsonb().notNull(),
  fileKey: text().notNull(),
  fileName: text().notNull(),
  mimeType: text().notNull(),
  sizeBytes: integer().notNull(),
  uploadedBy: uuid(),
  uploadedAt: timestamp(zoned).notNull(),
});

export const invitationRequests = tourTable('invitationRequest', 'invitation_requests', {
  showDateId: uuid().notNull(),
  showId: uuid(),
  requesterId: uuid(),
  guestName: text().notNull(),
  places: integer().notNull(),
  note: text().notNull(),
  status: text().notNull(),
  reply: text().notNull(),
  decidedAt: timestamp(zoned),
});

export const notices = tourTable('notice', 'notices', {
  type: text().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  fromId: uuid(),
  showDateId: uuid(),
  requestId: uuid(),
  recipients: uuid().array().notNull(),
  sentAt: timestamp(zoned).notNull(),
});

export const noticeReceipts = tourTable('noticeReceipt', 'notice_receipts', {
  noticeId: uuid().notNull(),
  recipientId: uuid().notNull(),
  readAt: timestamp(zoned),
  acknowledgedAt: timestamp(zoned),
});
