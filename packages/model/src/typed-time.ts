const WORDS: Record<string, string> = {
  noon: '12:00',
  midi: '12:00',
  midnight: '00:00',
  minuit: '00:00',
};

const CLOCK = /^(\d{1,2})(?:[:.h,]?(\d\d)(?::\d\d)?)?(?:h|uhr|([ap])\.?(?:m\.?)?)?$/;

/** `HH:MM` from `1630`, `4.30pm`, `16h30` and the like. Null when it is no time. */
export function parseTime(typed: string): string | null {
  const text = typed.toLowerCase().replace(/\s/g, '');
  if (Object.hasOwn(WORDS, text)) return WORDS[text] ?? null;
  const [, hours, minutes = '00', half] = CLOCK.exec(text) ?? [];
  const hour = Number(hours);
  if (!hours || Number(minutes) > 59) return null;
  if (half ? hour < 1 || hour > 12 : `${hours.padStart(2, '0')}${minutes}` > '2400') return null;
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return `${String(ofDay).padStart(2, '0')}:${minutes}`;
}

/** A time, or a start and an end such as `14:30 - 19:00` or `8-10pm`. */
export function parseTimeRange(typed: string): { start: string; end: string | null } | null {
  const [first = '', second, ...more] = typed.split(/\s*(?:[-–—]|\bto\b)\s*/);
  const end = second === undefined ? null : parseTime(second);
  if (more.length > 0 || (second !== undefined && !end)) return null;
  const half = /[ap]\.?m?\.?\s*$/i.exec(second ?? '')?.[0];
  const inSameHalf = half ? parseTime(first + half) : null;
  const start = inSameHalf && end && inSameHalf < end ? inSameHalf : parseTime(first);
  return start ? { start, end } : null;
}
