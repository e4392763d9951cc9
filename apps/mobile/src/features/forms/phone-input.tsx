import { t } from '@lingui/core/macro';
import { callingCodes, countryOfPhone, formatPhone, normalizePhone } from '@tto/model/phone';
import { matcher } from '@tto/model/search-text';
import { useState, type ReactNode } from 'react';
import { countryName } from '@/i18n/countries';
import { region } from '@/i18n/format';
import { Column, Line } from '@/ui/layout';
import { Select, type Option } from '@/ui/select';
import { TypedInput } from './fields';
import type { Bound } from './use-editor';

/** Begins a value that is no number, so that the schema refuses it whatever follows. */
const UNREAD = '?';

function countries(typed: string): Option[] {
  const matches = matcher(typed);
  return callingCodes()
    .map(({ country, code }) => ({ value: country, label: countryName(country), detail: code }))
    .filter(({ value, label, detail }) => matches(label, detail, value))
    .sort((a, b) => a.label.localeCompare(b.label));
}

export function PhoneInput({
  field,
  near,
}: {
  field: Bound<string>;
  near?: string | null;
}): ReactNode {
  const [chosen, setChosen] = useState(countryOfPhone(field.value) ?? near ?? region);
  const [typed, setTyped] = useState<string>();
  const country = countryOfPhone(field.value) ?? chosen;
  const read = (text: string, from: string): string =>
    text.trim() ? (normalizePhone(text, from) ?? UNREAD + text) : '';
  return (
    <Line top>
      <Column style={{ flexBasis: 108, flexShrink: 1 }}>
        <Select
          label={t`Country`}
          value={country}
          text={`${country} ${callingCodes().find((entry) => entry.country === country)?.code ?? ''}`}
          find={countries}
          onChange={(next) => {
            setChosen(next);
            if (typed) field.onChange(read(typed, next));
          }}
        />
      </Column>
      <Column grow>
        <TypedInput
          field={field}
          label={t`Phone`}
          inputMode="tel"
          format={(value) => (value.startsWith(UNREAD) ? value.slice(1) : formatPhone(value))}
          parse={(text) => {
            setTyped(text);
            return read(text, chosen);
          }}
        />
      </Column>
    </Line>
  );
}
