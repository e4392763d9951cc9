import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../src/calendar';
import { readPastedPin } from '../src/pasted-pin';
import { fold, matcher } from '../src/search-text';
import { parseDate } from '../src/typed-date';
import { parseTime, parseTimeRange } from '../src/typed-time';

describe('times', () => {
  test.each([
    ['1630', '16:30'],
    ['930', '09:30'],
    ['9', '09:00'],
    ['4.30pm', '16:30'],
    ['16h30', '16:30'],
    ['16h', '16:00'],
    ['8 PM', '20:00'],
    ['12am', '00:00'],
    ['12:15 p.m.', '12:15'],
    ['20:00:00', '20:00'],
    ['20 Uhr', '20:00'],
    ['24:00', '00:00'],
    ['noon', '12:00'],
    ['25:00', null],
    ['24:30', null],
    ['13pm', null],
    ['9:75', null],
    ['9:5', null],
    ['TBC', null],
    ['', null],
  ])('%j is %s', (typed, time) => expect(parseTime(typed)).toBe(time));

  test.each([
    ['14:30 - 19:00', '14:30', '19:00'],
    ['8-10pm', '20:00', '22:00'],
    ['11-1pm', '11:00', '13:00'],
    ['14h30', '14:30', null],
  ])('%j runs from %s to %s', (typed, start, end) =>
    expect(parseTimeRange(typed)).toEqual({ start, end }),
  );

  test('each minute reads back from either clock', () => {
    for (const locale of ['en-US', 'en-GB']) {
      const clock = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });
      for (let minute = 0; minute < 1440; minute++) {
        const instant = new Date(minute * 60_000);
        expect(parseTime(clock.format(instant))).toBe(instant.toISOString().slice(11, 16));
      }
    }
  });
});

describe('dates', () => {
  test.each([
    ['15 Oct', 'mdy', '2027-10-15'],
    ['oct 15th 2028', 'dmy', '2028-10-15'],
    ['15/10/27', 'dmy', '2027-10-15'],
    ['3/4', 'dmy', '2027-04-03'],
    ['3/4', 'mdy', '2027-03-04'],
    ['15.12.', 'dmy', '2026-12-15'],
    ['2027-03-04', 'dmy', '2027-03-04'],
    ['17-Mar-27', 'mdy', '2027-03-17'],
    ['vendredi 1er août 2031', 'mdy', '2031-08-01'],
    ['mar. 2 mars', 'dmy', '2027-03-02'],
    ['30 Feb', 'dmy', null],
    ['Oct 09-11', 'dmy', null],
    ['9-11 Oct 2027', 'dmy', null],
    ['Oct 2027', 'dmy', null],
    ['12', 'dmy', null],
    ['next week', 'dmy', null],
  ])('%j, read %s, is %s', (typed, order, date) =>
    expect(parseDate(typed, order, '2027-02-01')).toBe(date),
  );

  test('reads back what five languages write', () => {
    const locales = fc.constantFrom('en-US', 'en-GB', 'fr', 'de', 'es', 'it');
    fc.assert(
      fc.property(
        fc.nat(3000),
        locales,
        fc.constantFrom('full', 'long', 'medium', 'short'),
        (days, locale, dateStyle) => {
          const date = addDays('2024-01-01', days);
          const written = new Date(date).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
          expect(parseDate(written, locale === 'en-US' ? 'mdy' : 'dmy', '2027-01-01')).toBe(date);
        },
      ),
      { seed: 4, numRuns: 1500 },
    );
  });
});

describe('pasted pins', () => {
  test.each([
    ['48.8702, 2.3283', 48.8702, 2.3283, ''],
    ['0.0 -78.45', 0, -78.45, ''],
    ['48,8702; 2,3283', 48.8702, 2.3283, ''],
    [`33°51'00"S 151°12'00"E`, -33.85, 151.2, ''],
    ['geo:48.85,2.35', 48.85, 2.35, ''],
    [
      'https://www.google.com/maps/place/Salle+Chim%C3%A8re/@48.1,2.1,17z/data=!3m1!8m2!3d48.87!4d2.33!16s',
      48.87,
      2.33,
      'Salle Chimère',
    ],
    ['https://www.google.com/maps/search/?api=1&query=48.87%2C2.33', 48.87, 2.33, ''],
    ['https://maps.apple.com/?ll=48.87,2.33&q=Rock%20%26%20Roll', 48.87, 2.33, 'Rock & Roll'],
    ['https://www.openstreetmap.org/?mlat=48.87&mlon=2.33#map=12/48.1/2.1', 48.87, 2.33, ''],
    ['https://waze.com/ul?ll=48.87,2.33&navigate=yes', 48.87, 2.33, ''],
  ])('%s', (text, lat, lng, name) => expect(readPastedPin(text)).toEqual({ lat, lng, name }));

  test.each([
    ['https://maps.app.goo.gl/abc', 'linkWithoutPin'],
    ['12, 14', null],
    ['95.0, 10.0', null],
    ['21 quai des Fileuses', null],
  ])('%s has none', (text, result) => expect(readPastedPin(text)).toBe(result));
});

test('search ignores accents, case and punctuation', () => {
  expect(['Łódź', 'Großer Saal', 'København', 'St. John’s', '東京'].map(fold)).toEqual([
    'lodz',
    'grosser saal',
    'kobenhavn',
    'st johns',
    '東京',
  ]);
  expect(['zur ton', 'halle'].map((typed) => matcher(typed)('Tonhalle', 'Zürich'))).toEqual([
    true,
    false,
  ]);
});
