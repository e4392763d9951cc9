import { t } from '@lingui/core/macro';
import { wallTime } from '@tto/model/fields';
import { parseTime } from '@tto/model/typed-time';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { formatTime, twelveHours } from '@/i18n/format';
import { TypedInput } from './fields';
import type { Bound } from './use-editor';

export function isTime(value: string | null): value is string {
  return v.is(wallTime, value);
}

const DIGITS_FIRST = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

export function TimeInput({
  example,
  ...props
}: {
  field: Bound<string | null>;
  label: string;
  hint?: string;
  example: string;
}): ReactNode {
  const time = formatTime(example);
  return (
    <TypedInput
      {...props}
      placeholder={t`e.g. ${time}`}
      // A 12-hour clock needs the letters of "pm".
      keyboardType={twelveHours ? DIGITS_FIRST : 'numeric'}
      parse={(text) => parseTime(text) ?? (text.trim() || null)}
      format={(value) => (value === null ? '' : isTime(value) ? formatTime(value) : null)}
    />
  );
}
