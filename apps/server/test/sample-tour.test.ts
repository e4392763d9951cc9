import { randomUUID } from 'node:crypto';
import { createSampleTour } from '@tto/model/api/tours';
import { nextCall, personalDay } from '@tto/model/personal-day';
import { entities, kinds } from '@tto/model/rows';
import { todayOf } from '@tto/model/tour-days';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { useServer } from './harness';

const server = useServer();

test.each(['2027-02-01T12:00Z', '2027-03-28T02:59Z', '2027-12-31T23:30Z'])(
  'the sample tour is valid, mine alone and under way at %s',
  async (time) => {
    server.now = Date.parse(time);
    const person = await server.person('Ana');
    const { id } = await person.api.call(createSampleTour, { body: { id: randomUUID() } });
    const [rows, me] = [await person.rows(id), await person.membership(id)];

    for (const row of rows.values()) v.parse(entities[row.kind].schema, row);
    expect(rows.all('membership').filter(({ userId }) => userId)).toEqual([me]);
    const today = todayOf(rows.all('showDate'), server.now);
    expect(today).toMatchObject({ onTour: true, nearest: { city: 'Lyon', date: today.date } });
    expect(personalDay(rows, me, today.nearest).stays[0].room.roomNumber).toBe('214');
    expect(kinds.filter((kind) => rows.all(kind).length === 0)).toEqual([]);
    expect(nextCall(rows, me, server.now)).toBeDefined();
  },
);
