import type { CommandInputs } from '@tto/model/commands';
import { repoint, rowsPointingAt } from '@tto/model/references';
import { merged } from '@tto/model/team';
import { refuse } from '../../refusal';
import type { HandlersOf, Work } from '../../sync/run-command';
import { replaceInviteCode } from './invite-code';
import { withdrawDeadLinks } from './personal-links';

export const teamHandlers: HandlersOf<'person' | 'group'> = {
  'person.save': savePerson,
  'person.merge': mergePeople,

  'person.setRole': ({ draft, tx }, { id, role }) => {
    draft.update(draft.existing('membership', { id }), { role });
    return withdrawDeadLinks(tx, draft);
  },

  'person.remove': (work, { id }) => {
    const person = work.draft.existing('membership', { id });
    work.draft.delete(person);
    return person.userId ? shutOut(work) : withdrawDeadLinks(work.tx, work.draft);
  },

  'person.detach': (work, { id }) => {
    const person = work.draft.existing('membership', { id });
    if (!person.userId) refuse('notJoined');
    work.draft.update(person, { userId: null, joinedAt: null });
    return shutOut(work);
  },

  'person.setOwnJobTitle': ({ draft, viewer }, fields) =>
    draft.update(draft.existing('membership', viewer), fields),

  'group.save': ({ draft }, group) => draft.save('group', group),
  'group.delete': ({ draft }, seen) => draft.delete(draft.existing('group', seen)),
};

/** Someone who lost their place must not walk back in with what they know. */
async function shutOut({ tx, draft }: Work): Promise<void> {
  await replaceInviteCode(tx, draft.stamp.tourId);
  await withdrawDeadLinks(tx, draft);
}

function savePerson({ draft }: Work, edit: CommandInputs['person.save']): void {
  const { id, version, ...fields } = edit;
  if (version === null) {
    draft.add('membership', id, { ...fields, userId: null, role: 'member', joinedAt: null });
    return;
  }
  const person = draft.existing('membership', { id, version });
  const ownDetails = ['name', 'phone', 'email'] as const;
  const field = ownDetails.find((detail) => fields[detail] !== person[detail]);
  if (person.userId && field) refuse('alreadyJoined', { field });
  draft.update(person, fields);
}

async function mergePeople(
  { draft, tx }: Work,
  { newcomerId, intoId }: CommandInputs['person.merge'],
): Promise<void> {
  const newcomer = draft.existing('membership', { id: newcomerId });
  const entered = draft.existing('membership', { id: intoId });
  if (!newcomer.userId) refuse('notJoined');
  if (entered.userId) refuse('alreadyJoined');

  for (const receipt of draft.all('noticeReceipt')) {
    if (receipt.recipientId !== entered.id) continue;
    const sentToBoth = draft.get('notice', receipt.noticeId)?.recipients.includes(newcomer.id);
    if (sentToBoth) draft.delete(receipt);
  }
  for (const row of rowsPointingAt(draft, newcomer)) {
    draft.replace(repoint(row, newcomer.id, entered.id));
  }
  draft.delete(newcomer);
  draft.replace(merged(entered, newcomer));
  await withdrawDeadLinks(tx, draft);
}
