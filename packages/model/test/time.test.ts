import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, isCalendarDate } from '../src/calendar';
import {
  instantOf,
  isTimeZone,
  showDayAt,
  timeZoneNames,
  wallClockAt,
  wallTimeExists,
  zoneLabel,
} from '../src/time';

describe('wall times', () => {
  test.each([
    ['2027-02-12', '21:00', 'America/Anchorage', '2027-02-13T06:00Z', 'AKST'],
    ['2027-02-12', '16:00', 'America/Los_Angeles', '2027-02-13T00:00Z', 'PST'],
    ['2027-04-03', '20:00', 'Europe/Vienna', '2027-04-03T18:00Z', 'CEST'],
    ['2027-01-15', '20:00', 'America/Vancouver', '2027-01-16T03:00Z', 'MST'],
    ['2027-02-12', '14:00', 'Asia/Kolkata', '2027-02-12T08:30Z', 'IST'],
    ['2027-02-12', '14:00', 'Asia/Calcutta', '2027-02-12T08:30Z', 'IST'],
    ['2027-10-31', '02:30', 'Europe/Paris', '2027-10-31T00:30Z', 'CEST'],
    ['2027-02-12', '09:20', 'Asia/Singapore', '2027-02-12T01:20Z', 'UTC+8'],
    ['2027-02-12', '09:00', 'Asia/Kathmandu', '2027-02-12T03:15Z', 'UTC+5:45'],
  ])('%s %s in %s is %s, labelled %s', (date, time, zone, utc, label) => {
    expect(isTimeZone(zone)).toBe(true);
    expect(instantOf(date, time, zone)).toBe(Date.parse(utc));
    expect(zoneLabel(Date.parse(utc), zone)).toBe(label);
  });

  test('02:30 does not exist in Paris on the night that the clocks go forward', () => {
    expect(
      ['01:59', '02:30', '03:00'].map((time) => wallTimeExists('2027-03-28', time, 'Europe/Paris')),
    ).toEqual([true, false, true]);
  });

  test('a wall clock reading leads back to its instant, or to the first of two', () => {
    const minutes = fc.integer({
      min: Date.UTC(2020, 0) / 60_000,
      max: Date.UTC(2040, 0) / 60_000,
    });
    fc.assert(
      fc.property(minutes, fc.constantFrom(...timeZoneNames()), (minute, zone) => {
        const wall = wallClockAt(minute * 60_000, zone);
        const instant = instantOf(wall.date, wall.time, zone);
        expect(wallClockAt(instant, zone)).toEqual(wall);
        expect(instant).toBeLessThanOrEqual(minute * 60_000);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });

  test.each(['', 'Paris', 'europe_paris', 'constructor', '__proto__'])('%j is no zone', (name) => {
    expect(isTimeZone(name)).toBe(false);
  });
});

test('a show day runs until 05:00', () => {
  const dayAt = (time) => showDayAt(instantOf('2027-03-28', time, 'Europe/Paris'), 'Europe/Paris');
  expect(['00:00', '04:59', '05:00'].map(dayAt)).toEqual([
    '2027-03-27',
    '2027-03-27',
    '2027-03-28',
  ]);
});

test('calendar dates are real ones', () => {
  expect(['2028-02-29', '2027-02-29', '2027-2-1', '0027-01-01'].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
    false,
  ]);
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});
