import * as v from 'valibot';
import { commands } from '../commands';
import { dateStatuses } from '../entities/show-date';
import { country, timeZone } from '../fields';
import { point } from './places';
import { route } from './route';

export const MAX_IMPORT_BYTES = 10_000_000;

export const town = v.object({
  ...point.entries,
  name: v.string(),
  region: v.string(),
  country,
  timeZone,
});

export type Town = v.InferOutput<typeof town>;

export const importAnswers = v.object({
  dateOrder: v.optional(v.picklist(['dmy', 'mdy'])),
  /** The year of the first date that has none. */
  year: v.optional(v.pipe(v.number(), v.integer(), v.minValue(1900), v.maxValue(2199))),
  /** By the key of the question. */
  towns: v.optional(v.record(v.string(), town)),
});

export type ImportAnswers = v.InferOutput<typeof importAnswers>;

const question = v.variant('about', [
  v.object({ about: v.literal('dateOrder'), value: v.string() }),
  v.object({ about: v.literal('year'), value: v.string() }),
  v.object({
    about: v.literal('town'),
    key: v.string(),
    value: v.string(),
    /** Whether the options are towns of this name, or else only ones that the tour passes. */
    known: v.boolean(),
    options: v.array(town),
  }),
]);

export type ImportQuestion = v.InferOutput<typeof question>;

/** Each says what becomes of the input: nothing is imported, a row is left out, or it goes in. */
export const importProblemEffects = {
  tooLarge: 'file',
  tooManyRows: 'file',
  notUtf8: 'file',
  notText: 'file',
  noDates: 'file',
  openQuote: 'file',
  mixedDateOrder: 'file',
  badDate: 'row',
  badCancelled: 'row',
  tooLong: 'row',
  extraCells: 'row',
  repeated: 'row',
  badStatus: 'detail',
  badTime: 'detail',
  badCoordinates: 'detail',
  farCoordinates: 'detail',
  borrowedZone: 'detail',
  unusedColumn: 'detail',
} as const;

export type ImportProblemCode = keyof typeof importProblemEffects;

const problem = v.object({
  code: v.custom<ImportProblemCode>((code) => Object.hasOwn(importProblemEffects, String(code))),
  line: v.nullable(v.number()),
  value: v.string(),
});

export type ImportProblem = v.InferOutput<typeof problem>;

const previewRow = v.object({
  line: v.number(),
  date: v.string(),
  status: v.picklist(dateStatuses),
  city: v.string(),
  region: v.string(),
  country: v.nullable(v.string()),
  /** Null while a question about its town is open. */
  timeZone: v.nullable(v.string()),
  venue: v.string(),
  shows: v.array(v.object({ time: v.nullable(v.string()), title: v.string() })),
  /** The tour has it, so it is not added again. */
  existing: v.boolean(),
});

export const previewImport = route({
  method: 'POST',
  path: '/tours/:id/imports/preview',
  summary: 'Read a CSV of dates and write nothing (admins)',
  bodyLimit: 1.5 * MAX_IMPORT_BYTES,
  body: v.object({ base64: v.string(), answers: v.optional(importAnswers, {}) }),
  reply: v.object({
    kind: v.literal('dates'),
    rows: v.array(previewRow),
    questions: v.array(question),
    problems: v.array(problem),
    /** The input for `date.import`. Null while a question is open. */
    input: v.nullable(commands['date.import'].input),
  }),
});

export type ImportPreview = v.InferOutput<typeof previewImport.reply>;
