import { readDates } from '@tto/formats/dates/read-dates';
import { previewImport } from '@tto/model/api/imports';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { loadGazetteer } from '../src/features/places/gazetteer';
import { useServer } from './harness';

const atlas = await loadGazetteer();
const read = (text, answers = {}) => readDates(Buffer.from(text), atlas, answers);
const brief = ({ rows }) =>
  rows.map((row) => `${row.date} ${row.city} ${row.timeZone} ${row.status}`);
const causes = ({ problems }) => problems.map(({ code, line }) => `${code} ${line}`);

const ROUTING = `\ufeffno;city;date;cancel;place;x;y
1;Glendale;14.05.2027;false;Desert Bowl;-112.26;33.53
2;Glendale;15.05.2027;false;Desert Bowl;-122.26;33.53
3;Arlington;21.05.2027;false;Prairie Dome;-97.09;32.75
4;Porto;02.06.2027;false;Casa do Rio;-8.61;41.15
5;Barcelona;04.06.2027;true;Sala Marina;-8.61;41.15
6;Zürich;06.06.2027;false;Seehalle;8.54;47.37
`;

describe('a routing sheet', () => {
  test('gives its dates, with each city found by its coordinates', () => {
    expect(brief(read(ROUTING))).toEqual([
      '2027-05-14 Glendale America/Phoenix confirmed',
      '2027-05-15 Glendale America/Phoenix confirmed',
      '2027-05-21 Arlington America/Chicago confirmed',
      '2027-06-02 Porto Europe/Lisbon confirmed',
      '2027-06-04 Barcelona Europe/Madrid cancelled',
      '2027-06-06 Zürich Europe/Zurich confirmed',
    ]);
  });

  test('flags coordinates far from the venue’s other rows or its city, and does not use them', () => {
    const reading = read(ROUTING);
    expect(causes(reading)).toEqual(['farCoordinates 3', 'farCoordinates 6', 'unusedColumn null']);
    expect(reading.rows[1].pin).toEqual({ lat: 33.53, lng: -112.26, precision: 'exact' });
    expect(reading.rows[4].pin).toMatchObject({ lng: expect.closeTo(2.16, 1), precision: 'city' });
  });

  test('reads the same however it was saved', () => {
    const saving = fc.record({
      separator: fc.constantFrom(',', ';', '\t'),
      end: fc.constantFrom('\n', '\r\n', '\r', '\n\n'),
      title: fc.constantFrom('', 'Spring tour, draft 3\n\n'),
      quote: fc.constantFrom('', '"'),
      form: fc.constantFrom('NFC', 'NFD'),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
    });
    const meaning = ({ rows }) => rows.map(({ line, ...row }) => row);
    fc.assert(
      fc.property(saving, ({ separator, end, title, quote, form, order }) => {
        const lines = ROUTING.trim()
          .split('\n')
          .map((line) => order.map((n) => quote + line.split(';')[n] + quote).join(separator));
        expect(meaning(read((title + lines.join(end)).normalize(form)))).toEqual(
          meaning(read(ROUTING)),
        );
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('several shows on one day are one date, whose times are read as people write them', () => {
    const times = ['14:30 - 19:00', '14h30', '8pm', 'TBC', 'N/A', 'after dark'];
    const reading = read(
      `Jour,Heure,Titre,Lieu,Ville\n${times.map((time, n) => `lundi 2 août 2027,${time},Pièce ${n},Manoir,Avignon`).join('\n')}`,
    );
    expect(reading.rows).toHaveLength(1);
    expect(reading.rows[0].shows.map(({ time, end }) => [time, end])).toEqual([
      ['14:30', '19:00'],
      ['14:30', null],
      ['20:00', null],
      [null, null],
      [null, null],
      [null, null],
    ]);
    expect(causes(reading)).toEqual(['badTime 7']);
  });

  test('a row that cannot be read is left out with its line and cause', () => {
    const reading = read(
      'date,city,venue\n2027-03-01,Lyon,A\nsometime,Lyon,B\n2027-03-03,Lyon,Hall, big\n2027-03-04,,Day off\n2027-03-01,Lyon,A',
    );
    expect(brief(reading)).toEqual([
      '2027-03-01 Lyon Europe/Paris confirmed',
      '2027-03-04  Europe/Paris dayOff',
    ]);
    expect(causes(reading)).toEqual(['badDate 3', 'extraCells 4', 'borrowedZone 5', 'repeated 6']);
  });
});

describe('what cannot be known is asked once', () => {
  test('day or month first', () => {
    const sheet = 'date,city\n03/04/2027,Lyon\n05/04/2027,Lyon';
    expect(read(sheet)).toMatchObject({
      rows: [],
      questions: [{ about: 'dateOrder', value: '03/04/2027' }],
    });
    expect(read(sheet, { dateOrder: 'mdy' }).rows.map(({ date }) => date)).toEqual([
      '2027-03-04',
      '2027-05-04',
    ]);
  });

  test('the year, which then turns over', () => {
    const sheet = 'date,city\n28 Nov,Lyon\n12 Dec,Lyon\n9 Jan,Lyon';
    expect(read(sheet).questions).toEqual([{ about: 'year', value: '28 Nov' }]);
    expect(read(sheet, { year: 2027 }).rows.map(({ date }) => date)).toEqual([
      '2027-11-28',
      '2027-12-12',
      '2028-01-09',
    ]);
  });

  test('which Portland, unless its region or a neighbouring date says', () => {
    const sheet = 'date,city\n2027-03-01,Portland\n2027-03-02,Portland';
    const [question, ...others] = read(sheet).questions;
    expect([question.options.slice(0, 2).map(({ region }) => region), others]).toEqual([
      ['Oregon', 'Maine'],
      [],
    ]);
    expect(read(sheet, { towns: { [question.key]: question.options[1] } }).rows[1].timeZone).toBe(
      'America/New_York',
    );
    expect(read(`${sheet}\n2027-03-03,Seattle`).rows[0].region).toBe('Oregon');
    expect(read('date,city,state\n2027-03-01,Portland,ME').rows[0].region).toBe('Maine');
  });

  test('a town whose only namesake is in another country', () => {
    expect(read('date,city,country\n2027-03-01,Shreveport,UK').questions).toMatchObject([
      { known: false },
    ]);
  });

  test('a village that is not in the list keeps its name, and gets no pin from the town near it', () => {
    const sheet = 'date,city,venue\n2027-03-01,Vichy,A\n2027-03-02,Trifouillis,B';
    const [question] = read(sheet).questions;
    expect(question).toMatchObject({ known: false, options: [{ name: 'Vichy' }] });
    expect(read(sheet, { towns: { [question.key]: question.options[0] } }).rows[1]).toMatchObject({
      city: 'Trifouillis',
      timeZone: 'Europe/Paris',
      pin: null,
    });
  });
});

test.each([
  ['a letter', 'Dear Sam,\nThe date is fine, and so is the city.', 'noDates'],
  ['nothing', '', 'noDates'],
  ['a workbook', 'PK\x03\x04', 'notText'],
  ['another encoding', Buffer.from('date,city\n2027-03-01,Zürich', 'latin1'), 'notUtf8'],
  ['both date orders', 'date,city\n13/04/2027,Lyon\n04/14/2027,Lyon', 'mixedDateOrder'],
  ['a quote that never closes', 'date,city\n2027-03-01,"Lyon\n2027-03-02,Nice', 'openQuote'],
  ['too many rows', `date,city\n${'2027-03-01,Lyon\n'.repeat(20_001)}`, 'tooManyRows'],
  ['too many bytes', Buffer.alloc(10_000_001, 'a'), 'tooLarge'],
])('%s is refused whole', (_, content, code) => {
  expect(read(content)).toMatchObject({ rows: [], problems: [{ code }] });
});

describe('through the server', () => {
  const server = useServer();

  test('a preview writes nothing, its input adds the dates, and the same file again adds none', async () => {
    const { tourId, admin } = await server.tour();
    const preview = () =>
      admin.api.call(previewImport, {
        params: { id: tourId },
        body: { base64: Buffer.from(ROUTING).toString('base64') },
      });
    const { input } = await preview();
    expect((await admin.rows(tourId)).all('showDate')).toEqual([]);
    await admin.run(tourId, 'date.import', input);
    const rows = await admin.rows(tourId);
    expect([rows.all('showDate').length, rows.all('place').length]).toEqual([6, 5]);
    expect((await preview()).input).toEqual({ places: [], dates: [], items: [] });
  });
});
