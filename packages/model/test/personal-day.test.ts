import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { only } from '../src/audience';
import { addDays } from '../src/calendar';
import { nextCall, personalDay } from '../src/personal-day';
import { instantOf } from '../src/time';
import { todayOf } from '../src/tour-days';
import { RowSet } from '../src/tour-rows';
import { aDate, anItem, aRoom, asRow, aStay } from './edits';

const ana = { id: 'ana', groupIds: ['crew'] };
const dateRow = (fields) => asRow('showDate', aDate(fields));
const itemRow = (date, fields) => asRow('scheduleItem', anItem(date.id, fields));
const paris = (date, time) => instantOf(date, time, 'Europe/Paris');

const lyon = dateRow({ date: '2027-03-12' });
const geneva = dateRow({ date: '2027-03-13', city: 'Geneva' });

describe('a day', () => {
  test('runs into the night, with untimed items last', () => {
    const rows = new RowSet([
      itemRow(lyon, { title: 'Dinner', start: null }),
      itemRow(lyon, { title: 'Bus call', start: '01:15', dayOffset: 1 }),
      itemRow(lyon, { title: 'Load-out', start: '23:00', end: '01:00' }),
      itemRow(lyon, { title: 'Lobby call', start: '04:30' }),
    ]);
    const { calls, zone } = personalDay(rows, ana, lyon);
    expect(calls.map(({ item }) => item.title)).toEqual([
      'Lobby call',
      'Load-out',
      'Bus call',
      'Dinner',
    ]);
    expect(calls[1].endsAt - calls[1].startsAt).toBe(2 * 3_600_000);
    expect(zone).toBe('CET');
  });

  test('is mine by name, by group or as one of everyone', () => {
    const audiences = [
      only('ana'),
      { ...only(), groups: ['crew'] },
      { ...only(), everyone: true },
      only('ben'),
      only(),
    ];
    const rows = new RowSet(
      audiences.map((assignees, n) => itemRow(lyon, { assignees, start: `1${n}:00` })),
    );
    expect(personalDay(rows, ana, lyon).calls.map(({ mine }) => mine)).toEqual([
      true,
      true,
      true,
      false,
      false,
    ]);
  });

  test('shows a stay on each day that it covers, with my room', () => {
    const stay = asRow(
      'lodging',
      aStay('hotel', { checkInDate: '2027-03-12', checkOutDate: '2027-03-14' }),
    );
    const rooms = [aRoom(['ben'], { roomNumber: '1' }), aRoom(['ana'])].map((room) =>
      asRow('roomAssignment', { ...room, lodgingId: stay.id }),
    );
    const rows = new RowSet([stay, ...rooms]);
    const nights = [11, 12, 13, 14, 15].map((day) =>
      personalDay(rows, ana, dateRow({ date: `2027-03-${day}` }))
        .stays.map(({ night, nights, room }) => `${night}/${nights} ${room.roomNumber}`)
        .join(),
    );
    expect(nights).toEqual(['', '1/2 214', '2/2 214', '3/2 214', '']);
  });
});

describe('the next call', () => {
  test('at 04:00 is the next date’s 04:30 lobby call, though it is still last night’s show day', () => {
    const rows = new RowSet([
      lyon,
      geneva,
      itemRow(lyon, { start: '01:15', dayOffset: 1 }),
      itemRow(geneva, { title: 'Lobby call', start: '04:30' }),
    ]);
    const now = paris('2027-03-13', '04:00');
    expect(todayOf(rows.all('showDate'), now).nearest).toBe(lyon);
    expect(nextCall(rows, ana, now).item.title).toBe('Lobby call');
  });

  test('is the earliest of my calls to come, on dates that are not cancelled', () => {
    const zones = ['Pacific/Kiritimati', 'Europe/Paris', 'Pacific/Pago_Pago'];
    const call = fc.record({
      day: fc.nat(8),
      hour: fc.nat(23),
      dayOffset: fc.nat(1),
      timeZone: fc.constantFrom(...zones),
      mine: fc.boolean(),
      status: fc.constantFrom('confirmed', 'cancelled'),
    });
    fc.assert(
      fc.property(fc.array(call, { maxLength: 14 }), fc.nat(240), (calls, hours) => {
        const now = Date.parse('2027-03-01') + hours * 3_600_000;
        const rows = new RowSet();
        const due = calls.flatMap(({ day, hour, dayOffset, timeZone, mine, status }) => {
          const date = dateRow({ date: addDays('2027-03-01', day), timeZone, status });
          const start = `${String(hour).padStart(2, '0')}:00`;
          rows.put(date);
          rows.put(itemRow(date, { start, dayOffset, assignees: only(mine ? 'ana' : 'ben') }));
          const instant = instantOf(addDays(date.date, dayOffset), start, timeZone);
          return mine && status === 'confirmed' && instant >= now ? [instant] : [];
        });
        expect(nextCall(rows, ana, now)?.startsAt ?? Infinity).toBe(Math.min(...due));
      }),
      { seed: 2, numRuns: 2000 },
    );
  });
});

describe('today', () => {
  const anchorage = dateRow({ date: '2027-02-12', timeZone: 'America/Anchorage' });
  const tokyo = dateRow({ date: '2027-02-16', timeZone: 'Asia/Tokyo' });

  test.each([
    ['before the tour', '2027-02-01T20:00Z', '2027-02-01', anchorage, false],
    [
      'during the show, when it is tomorrow elsewhere',
      '2027-02-13T06:00Z',
      '2027-02-12',
      anchorage,
      true,
    ],
    ['between dates, by the latest one’s clock', '2027-02-15T02:00Z', '2027-02-14', tokyo, true],
    ['once the next date has begun', '2027-02-15T20:00Z', '2027-02-16', tokyo, true],
    ['after the tour', '2027-02-20T00:00Z', '2027-02-20', tokyo, false],
  ])('%s', (_, now, date, nearest, onTour) => {
    expect(todayOf([tokyo, anchorage], Date.parse(now))).toMatchObject({ date, nearest, onTour });
  });
});
