import { plural, t } from '@lingui/core/macro';
import type { Kind } from '@tto/model/entity';
import { falloutOf } from '@tto/model/references';
import type { Row } from '@tto/model/rows';
import { groupBy } from '@tto/model/tour-rows';
import { useTour } from '@/data/tour';
import { useCommand } from '@/data/use-task';
import { confirm } from '@/ui/messages';

const counted: Partial<Record<Kind, (count: number) => string>> = {
  showDate: (count) => plural(count, { one: '# date', other: '# dates' }),
  scheduleItem: (count) => plural(count, { one: '# schedule item', other: '# schedule items' }),
  lodging: (count) => plural(count, { one: '# stay', other: '# stays' }),
  roomAssignment: (count) => plural(count, { one: '# room', other: '# rooms' }),
  invitationRequest: (count) =>
    plural(count, { one: '# guest request', other: '# guest requests' }),
  document: (count) => plural(count, { one: '# document', other: '# documents' }),
  contact: (count) => plural(count, { one: '# organizer', other: '# organizers' }),
};

/** "3 schedule items, 1 room". */
export function countsOf(rows: Row[]): string {
  return [...groupBy(rows, (row) => row.kind)]
    .flatMap(([kind, { length }]) => counted[kind]?.(length) ?? [])
    .join(', ');
}

type DeleteCommand = `${'date' | 'item' | 'place' | 'lodging' | 'contact' | 'document'}.delete`;

/** Asks, saying what goes with the row, and then deletes it. */
export function useDeletion(): (
  command: DeleteCommand,
  row: Row,
  name: string,
) => Promise<boolean> {
  const { live } = useTour();
  const run = useCommand();
  return async (command, row, name) => {
    const fallout = falloutOf(live.rows, row);
    const [deleted, cleared] = [countsOf(fallout.deleted.slice(1)), countsOf(fallout.cleared)];
    const sentences = [
      t`It is deleted for everyone.`,
      deleted && t`With it go: ${deleted}.`,
      cleared && t`It is taken off: ${cleared}.`,
    ];
    const question = {
      title: t`Delete ${name}?`,
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t`Delete`,
      danger: true,
    };
    return (await confirm(question)) && run(command, { id: row.id, version: row.version });
  };
}
