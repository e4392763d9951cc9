import { t } from '@lingui/core/macro';
import { EVERYONE, only, type Audience } from '@tto/model/audience';
import type { ReactNode } from 'react';
import { useTourRows } from '@/data/tour';
import { audienceText, byName } from '@/features/team/names';
import { Chip, Choice } from '@/ui/choices';
import { Column, Line } from '@/ui/layout';
import { FieldNote } from '@/ui/text-field';
import { WithClash } from './fields';
import type { Bound } from './use-editor';

interface ManyProps {
  label: string;
  options: readonly { id: string; name: string }[];
  value: string[];
  onChange(ids: string[]): void;
}

export function ManyOf({ label, options, value, onChange }: ManyProps): ReactNode {
  if (options.length === 0) return null;
  return (
    <Line wrap role="group" aria-label={label}>
      {options.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          value={value.includes(id)}
          onChange={(on) => onChange(on ? [...value, id] : value.filter((other) => other !== id))}
        />
      ))}
    </Line>
  );
}

/** `whenEmpty` says what choosing nobody means here. */
export function AudienceChoice({
  field,
  label,
  whenEmpty,
}: {
  field: Bound<Audience>;
  label: string;
  whenEmpty: string;
}): ReactNode {
  const rows = useTourRows();
  const { everyone } = field.value;
  // Someone who was removed while this form was open must not block the save.
  const people = field.value.people.filter((id) => rows.get('membership', id));
  const groups = field.value.groups.filter((id) => rows.get('group', id));
  const options = [
    { value: true, label: t`Everyone` },
    { value: false, label: t`Selected people` },
  ];
  return (
    <WithClash field={field} describe={(audience) => audienceText(rows, audience)}>
      <Choice
        label={label}
        options={options}
        value={everyone}
        onChange={(all) => all !== everyone && field.onChange(all ? EVERYONE : only())}
      />
      <FieldNote error={field.error} />
      {!everyone && (
        <Column gap={8} style={{ marginTop: 4 }}>
          <ManyOf
            label={t`Groups`}
            options={byName(rows.all('group'))}
            value={groups}
            onChange={(ids) => field.onChange({ everyone, people, groups: ids })}
          />
          <ManyOf
            label={t`People`}
            options={byName(rows.all('membership'))}
            value={people}
            onChange={(ids) => field.onChange({ everyone, groups, people: ids })}
          />
          {people.length + groups.length === 0 && <FieldNote hint={whenEmpty} />}
        </Column>
      )}
    </WithClash>
  );
}
