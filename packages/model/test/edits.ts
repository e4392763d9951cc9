/** Valid command inputs, with only what a test cares about spelled out. */
import { randomUUID } from 'node:crypto';
import { EVERYONE } from '../src/audience';
import type { CommandInputs } from '../src/commands';
import type { DateEdit, ItemEdit, LodgingEdit, PlaceEdit, RoomEdit } from '../src/edits';
import type { Kind } from '../src/entity';

const fresh = () => ({ id: randomUUID() as string, version: null });

export const aPlace = (fields: Partial<PlaceEdit> = {}): PlaceEdit => ({
  ...fresh(),
  name: 'La Soierie',
  address: '21 quai des Fileuses',
  city: 'Lyon',
  country: 'FR',
  timeZone: 'Europe/Paris',
  lat: 45.77,
  lng: 4.83,
  precision: 'exact',
  accessInfo: '',
  phone: '',
  ...fields,
});

export const aDate = (fields: Partial<DateEdit> = {}): DateEdit => ({
  ...fresh(),
  date: '2027-03-12',
  status: 'confirmed',
  title: '',
  city: 'Lyon',
  country: 'FR',
  timeZone: 'Europe/Paris',
  venueId: null,
  notes: '',
  ...fields,
});

export const anItem = (showDateId: string, fields: Partial<ItemEdit> = {}): ItemEdit => ({
  ...fresh(),
  showDateId,
  title: 'Soundcheck',
  start: '16:00',
  end: null,
  dayOffset: 0,
  tbc: false,
  private: false,
  show: false,
  placeId: null,
  assignees: EVERYONE,
  notes: '',
  ...fields,
});

export const aStay = (placeId: string, fields: Partial<LodgingEdit> = {}): LodgingEdit => ({
  ...fresh(),
  placeId,
  checkInDate: '2027-03-12',
  checkInTime: null,
  checkOutDate: '2027-03-14',
  checkOutTime: '11:00',
  timeZone: 'Europe/Paris',
  guests: EVERYONE,
  notes: '',
  ...fields,
});

export const aRoom = (occupants: string[], fields: Partial<RoomEdit> = {}): RoomEdit => ({
  ...fresh(),
  roomType: '',
  roomNumber: '214',
  occupants,
  ...fields,
});

type PersonEdit = CommandInputs['person.save'];

export const aPerson = (fields: Partial<PersonEdit> = {}): PersonEdit => ({
  ...fresh(),
  name: 'Driver',
  phone: '',
  email: '',
  jobTitle: '',
  groupIds: [],
  ...fields,
});

type ContactEdit = CommandInputs['contact.save'];

export const aContact = (fields: Partial<ContactEdit> = {}): ContactEdit => ({
  ...fresh(),
  name: 'Promoter',
  company: '',
  role: '',
  phone: '',
  email: '',
  showDateIds: [],
  ...fields,
});

/** The row that saving this edit would give. */
export const asRow = (kind: Kind, edit: object) => ({
  ...edit,
  kind,
  tourId: 'tour',
  version: 1,
  updatedAt: '2027-01-01T00:00:00.000Z',
});
