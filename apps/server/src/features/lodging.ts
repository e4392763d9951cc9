import { isIn } from '@tto/model/audience';
import type { CommandInputs } from '@tto/model/commands';
import { roomsOf } from '@tto/model/personal-day';
import { refuse } from '../refusal';
import type { HandlersOf, Work } from '../sync/run-command';

export const lodgingHandlers: HandlersOf<'lodging'> = {
  'lodging.save': saveLodging,
  'lodging.delete': ({ draft }, seen) => draft.delete(draft.existing('lodging', seen)),
};

function saveLodging({ draft }: Work, input: CommandInputs['lodging.save']): void {
  const stay = draft.save('lodging', input.lodging);
  if (input.place) draft.save('place', input.place);

  for (const { id } of [...input.rooms, ...input.removedRooms]) {
    const room = draft.get('roomAssignment', id);
    if (room && room.lodgingId !== stay.id) refuse('unknownReference', { field: 'rooms' });
  }
  for (const seen of input.removedRooms) {
    if (draft.get('roomAssignment', seen.id)) draft.delete(draft.existing('roomAssignment', seen));
  }
  for (const room of input.rooms) draft.save('roomAssignment', { ...room, lodgingId: stay.id });

  const occupants = roomsOf(draft, stay.id).flatMap((room) => room.occupants);
  if (new Set(occupants).size < occupants.length) refuse('twoRooms', { field: 'rooms' });

  // Members cannot read each other's rooms, so the stay itself must say who is in it.
  const unlisted = occupants.filter((id) => {
    const person = draft.get('membership', id);
    return person && !isIn(person, stay.guests);
  });
  draft.update(stay, { guests: { ...stay.guests, people: [...stay.guests.people, ...unlisted] } });
}
