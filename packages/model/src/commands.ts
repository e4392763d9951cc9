/** Every write to a tour: who may send it, and its input. Each is one transaction. */
import * as v from 'valibot';
import { audience } from './audience';
import { dateEdit, editOf, itemEdit, lodgingEdit, placeEdit, roomEdit, seen } from './edits';
import { contact } from './entities/contact';
import { document } from './entities/document';
import { invitationRequest } from './entities/invitation-request';
import { group, membership, role } from './entities/membership';
import { tour } from './entities/tour';
import type { Role } from './entity';
import { id, ids, list, notes, requiredText } from './fields';

export const MAX_IMPORTED_DATES = 20_000;

interface Command<Input> {
  by: Role;
  summary: string;
  input: Input;
}

function byAdmin<Input extends v.GenericSchema>(summary: string, input: Input): Command<Input> {
  return { by: 'admin', summary, input };
}

function byMember<Input extends v.GenericSchema>(summary: string, input: Input): Command<Input> {
  return { by: 'member', summary, input };
}

/** A place that is added or corrected in the same form as the row that names it. */
const place = v.optional(placeEdit);

export const commands = {
  'tour.save': byAdmin(
    'Rename the tour or change its settings',
    v.object({
      version: seen.entries.version,
      ...v.pick(tour.schema, ['name', 'shareRooming']).entries,
    }),
  ),
  'tour.newInviteCode': byAdmin('Replace the invite code', v.object({})),
  'tour.leave': byMember('Leave the tour', v.object({})),

  'date.save': byAdmin('Add or edit a date', v.object({ date: dateEdit, place })),
  'date.delete': byAdmin('Delete a date with its schedule and guest requests', seen),
  'date.import': byAdmin(
    'Add many dates, with their venues and shows',
    v.object({
      places: list(placeEdit, MAX_IMPORTED_DATES),
      dates: list(dateEdit, MAX_IMPORTED_DATES),
      items: list(itemEdit, MAX_IMPORTED_DATES),
    }),
  ),

  'item.save': byAdmin('Add or edit a schedule item', v.object({ item: itemEdit, place })),
  'item.delete': byAdmin('Delete a schedule item', seen),

  'place.save': byAdmin('Add or edit a place', v.object({ place: placeEdit })),
  'place.delete': byAdmin('Delete a place with the stays at it', seen),

  'lodging.save': byAdmin(
    'Add or edit a stay. Rooms that are not named stay as they are',
    v.object({
      lodging: lodgingEdit,
      place,
      rooms: list(roomEdit, 500),
      removedRooms: list(seen, 500),
    }),
  ),
  'lodging.delete': byAdmin('Delete a stay with its rooms', seen),

  'person.save': byAdmin(
    'Add or edit a person. Once they have joined, name, phone and email follow their profile',
    v.object({
      ...editOf,
      ...v.pick(membership.schema, ['name', 'phone', 'email', 'jobTitle', 'groupIds']).entries,
    }),
  ),
  'person.setRole': byAdmin('Make someone an admin, or a member', v.object({ id, role })),
  'person.remove': byAdmin('Remove a person and replace the invite code', v.object({ id })),
  'person.detach': byAdmin(
    'Part a person from their account, keep their plans, and replace the invite code',
    v.object({ id }),
  ),
  'person.merge': byAdmin(
    'Tie a newcomer to a person who was entered earlier',
    v.object({ newcomerId: id, intoId: id }),
  ),
  'person.setOwnJobTitle': byMember(
    'Set my role label in this tour',
    v.pick(membership.schema, ['jobTitle']),
  ),

  'group.save': byAdmin('Add or rename a group', v.object({ ...editOf, ...group.schema.entries })),
  'group.delete': byAdmin('Delete a group', seen),

  'contact.save': byAdmin(
    'Add or edit an organizer',
    v.object({ ...editOf, ...contact.schema.entries }),
  ),
  'contact.delete': byAdmin('Delete an organizer', seen),

  'document.save': byAdmin(
    'Publish an uploaded file, replace a document’s file, or change its details',
    v.object({
      ...editOf,
      ...v.pick(document.schema, ['title', 'category', 'showDateId', 'visibleTo']).entries,
      /** What `PUT /files/{tourId}/{docId}` answered, with the file's own name and type. */
      upload: v.optional(
        v.object({ uploadId: id, ...v.pick(document.schema, ['fileName', 'mimeType']).entries }),
      ),
    }),
  ),
  'document.delete': byAdmin('Delete a document', seen),

  'invitation.request': byMember(
    'Ask for guest places',
    v.object({
      id,
      ...v.pick(invitationRequest.schema, ['showDateId', 'showId', 'guestName', 'places', 'note'])
        .entries,
    }),
  ),
  'invitation.decide': byAdmin(
    'Approve or decline a pending request',
    v.object({
      id,
      status: v.picklist(['approved', 'declined']),
      reply: invitationRequest.schema.entries.reply,
    }),
  ),
  'invitation.cancel': byMember('Cancel my own pending request', v.object({ id })),

  'notice.send': byAdmin(
    'Send a notice',
    v.object({ id, title: requiredText(120), body: notes, to: audience }),
  ),
  'notice.mark': byMember(
    'Mark notices that were sent to me as read, or as acknowledged',
    v.object({ noticeIds: ids, as: v.picklist(['read', 'acknowledged']) }),
  ),
};

export type CommandName = keyof typeof commands;

export type CommandInputs = {
  [Name in CommandName]: v.InferOutput<(typeof commands)[Name]['input']>;
};

export const commandNames: CommandName[] = Object.keys(commands).filter(
  (name): name is CommandName => name in commands,
);

export const commandSchemas: {
  [Name in CommandName]: { input: v.GenericSchema<unknown, CommandInputs[Name]> };
} = commands;
