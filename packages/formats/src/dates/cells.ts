/** What single cells of a dates sheet mean. */
import type { DateStatus } from '@tto/model/entities/show-date';
import { pointAt, type Point } from '@tto/model/geo';
import { fold } from '@tto/model/search-text';

const STATUS_WORDS: [DateStatus, RegExp][] = [
  ['cancelled', /^(cancel+ed|cancel|cxl|annulee?|abgesagt|cancelad[oa]|annullat[oa])$/],
  [
    'confirmed',
    /^(confirmed|conf|ok|on sale|sold out|confirmee?|bestatigt|fix|confirmad[oa]|confermat[oa])$/,
  ],
  ['option', /^((\d\w* )?hold( \d)?|option|tbc|pending|offer|tentative|pencil+ed|opcion|opzione)$/],
  ['dayOff', /^(day ?off|off|off day|rest day|relache|repos|frei|spielfrei|dia libre|riposo)$/],
  ['travel', /^(travel|travel day|drive day|voyage|trajet|reise|reisetag|viaje|viaggio)$/],
];

export function statusOf(cell: string): DateStatus | undefined {
  const words = fold(cell);
  return STATUS_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

export function isBlank(cell: string): boolean {
  return /^(|tb[acd]|n ?a|null|none|nan)$/.test(fold(cell));
}

/** Undefined when the cell says neither yes nor no. */
export function isTicked(cell: string): boolean | undefined {
  const word = fold(cell);
  if (/^(true|t|yes|y|1|x|oui|vrai|ja|wahr|si|verdadero|vero)$/.test(word) || /[✓✔☑]/.test(cell))
    return true;
  if (/^(false|f|no|n|0|non|faux|nein|falsch|falso)$/.test(word) || isBlank(cell)) return false;
  const status = statusOf(cell);
  return status && status === 'cancelled';
}

function degrees(cell: string): number {
  const text = cell.replace(',', '.').replace('−', '-').replace(/[°\s]/g, '');
  return /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(text) ? Number(text) : NaN;
}

/** Exports write 0,0 for "unknown", and no show is played there. */
export function pointOf(lat: string, lng: string): Point | null {
  const point = pointAt(degrees(lat), degrees(lng));
  return point?.lat === 0 && point.lng === 0 ? null : point;
}

/** Splits a time off the end of a date, as in `2027-03-12 20:00`. Midnight there means none. */
export function splitTime(cell: string): { day: string; time: string } {
  const [, day = cell, time = ''] =
    /^(.+?)[T\s,]+(\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:\.0+)?$/i.exec(
      cell.replace(/(?<=T00:00:00(\.0+)?)Z$/, ''),
    ) ?? [];
  return { day, time: /^(0?0:00(:00)?|12:00(:00)? ?am)$/i.test(time) ? '' : time };
}
