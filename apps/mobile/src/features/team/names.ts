import { t } from '@lingui/core/macro';
import type { Audience } from '@tto/model/audience';
import type { Role } from '@tto/model/entity';
import type { TourRows } from '@tto/model/tour-rows';

const alphabet = new Intl.Collator();

export function byName<Named extends { name: string }>(list: readonly Named[]): Named[] {
  return [...list].sort((a, b) => alphabet.compare(a.name, b.name));
}

export function roleName(role: Role): string {
  return role === 'admin' ? t`Admin` : t`Member`;
}

export function peopleText(rows: TourRows, ids: string[]): string {
  return ids.flatMap((id) => rows.get('membership', id)?.name ?? []).join(', ');
}

export function audienceText(
  rows: TourRows,
  { everyone, people, groups }: Audience,
  nobody = t`Nobody`,
): string {
  if (everyone) return t`Everyone`;
  const names = [...groups.map((id) => rows.get('group', id)?.name), peopleText(rows, people)];
  return names.filter(Boolean).join(', ') || nobody;
}
