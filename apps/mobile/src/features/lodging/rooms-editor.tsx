import { t } from '@lingui/core/macro';
import { isIn } from '@tto/model/audience';
import type { CommandInputs } from '@tto/model/commands';
import type { RoomEdit } from '@tto/model/edits';
import { useState, type ReactNode } from 'react';
import { newId } from '@/data/account';
import { useTourRows } from '@/data/tour';
import { Input, WithClash } from '@/features/forms/fields';
import { ManyOf } from '@/features/forms/people-choice';
import type { Editor } from '@/features/forms/use-editor';
import { byName, peopleText } from '@/features/team/names';
import { Button, IconButton } from '@/ui/button';
import { Card, Padded, Section } from '@/ui/card';
import { PlusIcon, XIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { PickerField } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { FieldNote } from '@/ui/text-field';

type StayEditor = Editor<CommandInputs['lodging.save']>;

export function RoomsEditor({ editor }: { editor: StayEditor }): ReactNode {
  const rows = useTourRows();
  const { value: rooms, onChange } = editor.field('rooms');
  const housed = new Set(rooms.flatMap(({ occupants }) => occupants));
  const roomless = byName(rows.all('membership')).filter(
    (person) => !housed.has(person.id) && isIn(person, editor.values.lodging.guests),
  );
  const roomFor = (...occupants: string[]): RoomEdit => ({
    id: newId(),
    version: null,
    roomNumber: '',
    roomType: '',
    occupants,
  });
  const names = roomless.map(({ name }) => name).join(', ');
  return (
    <Section title={t`Rooms`}>
      <Card>
        {rooms.map((room, n) => (
          <RoomInputs
            key={room.id}
            editor={editor}
            n={n}
            onRemove={() => onChange(rooms.filter(({ id }) => id !== room.id))}
          />
        ))}
      </Card>
      <FieldNote hint={names && t`No room yet: ${names}`} />
      <Line wrap>
        <Button
          label={t`Add room`}
          icon={PlusIcon}
          onPress={() => onChange([...rooms, roomFor()])}
        />
        {roomless.length > 1 && (
          <Button
            label={t`A room each`}
            onPress={() => onChange([...rooms, ...roomless.map(({ id }) => roomFor(id))])}
          />
        )}
      </Line>
    </Section>
  );
}

function RoomInputs({
  editor,
  n,
  onRemove,
}: {
  editor: StayEditor;
  n: number;
  onRemove(): void;
}): ReactNode {
  const rows = useTourRows();
  const [choosing, setChoosing] = useState(false);
  const occupants = editor.field(`rooms.${n}.occupants`);
  const elsewhere = new Set(
    editor.values.rooms.flatMap((room, other) => (other === n ? [] : room.occupants)),
  );
  const free = byName(rows.all('membership')).filter(
    ({ id }) => !elsewhere.has(id) || occupants.value.includes(id),
  );
  const close = (): void => setChoosing(false);
  return (
    <Padded>
      <WithClash field={occupants} describe={(ids) => peopleText(rows, ids)}>
        <PickerField
          label={t`Occupants`}
          text={peopleText(rows, occupants.value)}
          onPress={() => setChoosing(true)}
        />
      </WithClash>
      <Line style={{ alignItems: 'flex-end' }}>
        <Column grow>
          <Input
            label={t`Room number`}
            autoComplete="off"
            field={editor.field(`rooms.${n}.roomNumber`)}
          />
        </Column>
        <Column grow>
          <Input
            label={t`Type`}
            placeholder={t`Single, twin…`}
            field={editor.field(`rooms.${n}.roomType`)}
          />
        </Column>
        <IconButton label={t`Remove room`} icon={XIcon} variant="plain" onPress={onRemove} />
      </Line>
      {choosing && (
        <Sheet
          title={t`Who is in this room?`}
          onClose={close}
          footer={<Button grow label={t`Done`} variant="primary" onPress={close} />}
        >
          <ManyOf
            label={t`People`}
            options={free}
            value={occupants.value.filter((id) => rows.get('membership', id))}
            onChange={occupants.onChange}
          />
          {free.length === 0 && <FieldNote hint={t`Everyone has a room already.`} />}
        </Sheet>
      )}
    </Padded>
  );
}
