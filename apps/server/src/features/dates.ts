import type { CommandInputs } from '@tto/model/commands';
import type { ItemEdit } from '@tto/model/edits';
import { skippedTime } from '@tto/model/schedule';
import { refuse } from '../refusal';
import type { Draft } from '../sync/draft';
import type { HandlersOf, Work } from '../sync/run-command';
import { sendNotice } from './notices';

export const dateHandlers: HandlersOf<'date' | 'item' | 'place'> = {
  'date.save': saveDate,
  'date.delete': ({ draft }, seen) => draft.delete(draft.existing('showDate', seen)),
  'date.import': async (work, { places, dates, items }) => {
    for (const place of places) work.draft.save('place', place);
    for (const date of dates) await saveDate(work, { date });
    for (const item of items) saveItem(work.draft, item);
  },

  'item.save': ({ draft }, { item, place }) => {
    if (place) draft.save('place', place);
    saveItem(draft, item);
  },
  'item.delete': ({ draft }, seen) => draft.delete(draft.existing('scheduleItem', seen)),

  'place.save': ({ draft }, { place }) => draft.save('place', place),
  'place.delete': ({ draft }, seen) => draft.delete(draft.existing('place', seen)),
};

async function saveDate(
  { draft, viewer, tx }: Work,
  { date, place }: CommandInputs['date.save'],
): Promise<void> {
  const before = draft.get('showDate', date.id);
  draft.save('showDate', date);
  if (place) draft.save('place', place);
  if (before && before.status !== 'cancelled' && date.status === 'cancelled') {
    const others = draft.all('membership').filter(({ id }) => id !== viewer.id);
    await sendNotice({ draft, tx }, others, {
      type: 'cancelled',
      fromId: viewer.id,
      showDateId: date.id,
    });
  }
}

function saveItem(draft: Draft, item: ItemEdit): void {
  draft.save('scheduleItem', item);
  const showDate = draft.get('showDate', item.showDateId);
  const skipped = showDate && skippedTime(item, showDate);
  if (skipped) refuse('timeDoesNotExist', { field: `item.${skipped}` });
}
