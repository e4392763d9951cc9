/** What a form sends for one row: its fields, its id and the version that the edit started from. */
import * as v from 'valibot';
import { lodging, roomAssignment } from './entities/lodging';
import { place } from './entities/place';
import { scheduleItem } from './entities/schedule-item';
import { showDate } from './entities/show-date';
import { id, version } from './fields';

/** A row as someone last saw it. */
export const seen = v.object({ id, version });

/** The version is null for a new row, whose id the client makes. */
export const editOf = { id, version: v.nullable(version) };

export const placeEdit = v.pipe(
  v.object({ ...editOf, ...place.schema.entries }),
  v.forward(
    v.check(
      ({ lat, lng, precision }) => new Set([lat, lng, precision].map((x) => x === null)).size === 1,
      'halfCoordinates',
    ),
    ['lat'],
  ),
);

export const dateEdit = v.object({ ...editOf, ...showDate.schema.entries });

export const itemEdit = v.pipe(
  v.object({ ...editOf, ...scheduleItem.schema.entries }),
  v.forward(
    v.check(({ start, end }) => start !== null || end === null, 'endWithoutStart'),
    ['start'],
  ),
);

export const lodgingEdit = v.pipe(
  v.object({ ...editOf, ...lodging.schema.entries }),
  v.forward(
    v.check(
      (stay) =>
        `${stay.checkInDate} ${stay.checkInTime ?? '00:00'}` <
        `${stay.checkOutDate} ${stay.checkOutTime ?? '24:00'}`,
      'checkOutBeforeCheckIn',
    ),
    ['checkOutDate'],
  ),
);

export const roomEdit = v.object({
  ...editOf,
  ...v.omit(roomAssignment.schema, ['lodgingId']).entries,
});

export type PlaceEdit = v.InferOutput<typeof placeEdit>;
export type DateEdit = v.InferOutput<typeof dateEdit>;
export type ItemEdit = v.InferOutput<typeof itemEdit>;
export type LodgingEdit = v.InferOutput<typeof lodgingEdit>;
export type RoomEdit = v.InferOutput<typeof roomEdit>;
