/** The kinds of value that entities, commands and forms share. Messages are problem codes. */
import * as v from 'valibot';
import { isCalendarDate } from './calendar';
import { isTimeZone } from './time';

type Text = v.GenericSchema<string>;

// Postgres stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(maxLength: number): Text {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, 'tooLong'),
    v.check((value) => !UNSTORABLE.test(value), 'unreadableText'),
  );
}

export function requiredText(maxLength: number): Text {
  return v.pipe(text(maxLength), v.minLength(1, 'required'));
}

export function list<T>(item: v.GenericSchema<T>, maxLength: number): v.GenericSchema<T[]> {
  return v.pipe(v.array(item), v.maxLength(maxLength, 'tooMany'));
}

export const id: Text = v.pipe(v.string('required'), v.uuid('invalid'), v.toLowerCase());

export const ids: v.GenericSchema<string[]> = v.pipe(
  list(id, 2000),
  v.transform((values) => [...new Set(values)]),
);

export const version = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const notes = text(10_000);

export const date: Text = v.pipe(
  v.string('required'),
  v.minLength(1, 'required'),
  v.check(isCalendarDate, 'badDate'),
  v.description('YYYY-MM-DD'),
);

export const wallTime: Text = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'badTime'));

export const instant: Text = v.pipe(v.string(), v.isoTimestamp());

export const timeZone: Text = v.pipe(
  v.string('required'),
  v.minLength(1, 'required'),
  v.check(isTimeZone, 'badZone'),
  v.description('An IANA zone, such as Europe/Paris'),
);

export const country: Text = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/, 'invalid'));

export const emailAddress: Text = v.pipe(
  requiredText(254),
  v.toLowerCase(),
  v.rfcEmail('badEmail'),
  v.regex(/@.+\./, 'badEmail'),
);

/** An address, or empty. */
export const email: Text = v.pipe(
  text(254),
  v.check((value) => value === '' || v.is(emailAddress, value), 'badEmail'),
);

/** E.164 with an optional extension, or empty. `phone.ts` makes this from what people type. */
export const phone: Text = v.pipe(
  v.string(),
  v.regex(/^(\+[1-9]\d{5,14}(;ext=\d{1,10})?)?$/, 'badPhone'),
);
