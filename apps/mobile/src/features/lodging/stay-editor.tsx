import { t } from '@lingui/core/macro';
import { EVERYONE } from '@tto/model/audience';
import { addDays, dateAtUtc, isCalendarDate } from '@tto/model/calendar';
import { commands, type CommandInputs } from '@tto/model/commands';
import type { LodgingEdit } from '@tto/model/edits';
import { roomsOf } from '@tto/model/personal-day';
import type { Row } from '@tto/model/rows';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRow, useTour } from '@/data/tour';
import { DateInput } from '@/features/forms/date-input';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input } from '@/features/forms/fields';
import { AudienceChoice } from '@/features/forms/people-choice';
import { TimeInput } from '@/features/forms/time-input';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { ZoneSelect } from '@/features/forms/zone-select';
import { newPlaceToSave, PlaceField } from '@/features/places/place-field';
import { Fold } from '@/ui/fold';
import { Column, Line } from '@/ui/layout';
import { RoomsEditor } from './rooms-editor';

function oneNightAfter(showDate: Row<'showDate'> | undefined): Omit<LodgingEdit, 'id'> {
  return {
    version: null,
    placeId: '',
    checkInDate: showDate?.date ?? '',
    checkInTime: null,
    checkOutDate: showDate ? addDays(showDate.date, 1) : '',
    checkOutTime: null,
    timeZone: showDate?.timeZone ?? '',
    guests: EVERYONE,
    notes: '',
  };
}

function StayForm({ id }: { id: string }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('lodging', id);
  const showDate = useRow('showDate', useLocalSearchParams<{ date?: string }>().date);
  const remove = useDeletion();
  const [near] = useState(() => saved?.checkInDate ?? showDate?.date ?? dateAtUtc(Date.now()));
  const editor = useEditor<CommandInputs['lodging.save']>({
    schema: commands['lodging.save'].input,
    read: () => ({
      lodging: live.rows.get('lodging', id) ?? { ...oneNightAfter(showDate), id },
      place: undefined,
      rooms: roomsOf(live.rows, id),
      removedRooms: [],
    }),
    save: ({ lodging, place, rooms }, base) => {
      const removed = base.rooms.filter((room) => !rooms.some((kept) => kept.id === room.id));
      const removedRooms = removed.flatMap(({ id, version }) =>
        version === null ? [] : { id, version },
      );
      return live.run('lodging.save', {
        lodging,
        rooms,
        removedRooms,
        place: newPlaceToSave(live.rows, place, showDate),
      });
    },
  });
  const { field } = editor;
  const { checkInDate } = editor.values.lodging;
  const placeId = field('lodging.placeId');
  return (
    <EditorScreen
      editor={editor}
      title={saved ? t`Edit lodging` : t`Add lodging`}
      subtitle={t`It shows on each day of the stay.`}
      parent={{ label: t`Back`, href: to('dates') }}
      remove={
        saved && {
          label: t`Delete lodging`,
          run: () => remove('lodging.delete', saved, t`this stay`),
        }
      }
    >
      <PlaceField
        label={t`Hotel`}
        editor={editor}
        placeId={{
          ...placeId,
          error: placeId.error && t`Choose where the team stays.`,
          onChange: (chosen) => placeId.onChange(chosen ?? ''),
        }}
        onFound={({ timeZone }) => timeZone && field('lodging.timeZone').onChange(timeZone)}
      />
      <Line top gap={12}>
        <Column grow style={{ flexGrow: 2 }}>
          <DateInput label={t`Check-in`} field={field('lodging.checkInDate')} near={near} />
        </Column>
        <Column grow>
          <TimeInput label={t`From`} example="15:00" field={field('lodging.checkInTime')} />
        </Column>
      </Line>
      <Line top gap={12}>
        <Column grow style={{ flexGrow: 2 }}>
          <DateInput
            label={t`Check-out`}
            field={field('lodging.checkOutDate')}
            near={isCalendarDate(checkInDate) ? checkInDate : near}
          />
        </Column>
        <Column grow>
          <TimeInput label={t`By`} example="11:00" field={field('lodging.checkOutTime')} />
        </Column>
      </Line>
      <ZoneSelect
        field={field('lodging.timeZone')}
        date={checkInDate}
        country={showDate?.country ?? null}
      />
      <AudienceChoice
        label={t`Who stays here`}
        field={field('lodging.guests')}
        whenEmpty={t`Anyone who is given a room below is added.`}
      />
      <RoomsEditor editor={editor} />
      <Fold label={t`Notes`} reveal={Boolean(saved?.notes) || editor.flags('lodging.notes')}>
        <Input
          label={t`Notes`}
          hint={t`Everyone in the tour can read these.`}
          multiline
          field={field('lodging.notes')}
        />
      </Fold>
    </EditorScreen>
  );
}

export const StayEditor = editorRoute('lodging', 'lodging.save', StayForm);
