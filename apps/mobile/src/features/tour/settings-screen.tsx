import { t } from '@lingui/core/macro';
import { isSoleMember, joinedAdmins } from '@tto/model/access';
import { deleteTour } from '@tto/model/api/tours';
import { commands } from '@tto/model/commands';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSession, useUser } from '@/data/account';
import { useMay, useTour, useTourRows } from '@/data/tour';
import { useCommand, useTask } from '@/data/use-task';
import { DeviceSettings } from '@/features/account/device-settings';
import { PromptSheet } from '@/features/forms/prompt';
import { useNewInviteCode } from '@/features/team/use-new-invite-code';
import { joinParts } from '@/i18n/format';
import { problemText } from '@/i18n/problem-text';
import { Card, Padded, Section } from '@/ui/card';
import { Switch } from '@/ui/choices';
import { LogOutIcon, PencilIcon, RefreshCwIcon, TrashIcon, UserRoundIcon } from '@/ui/icons';
import { confirm } from '@/ui/messages';
import { Row } from '@/ui/row';
import { FieldNote } from '@/ui/text-field';
import { MorePage } from './more-screen';

export function SettingsScreen(): ReactNode {
  const { live, me } = useTour();
  const [labelling, setLabelling] = useState(false);
  return (
    <MorePage title={t`Settings`}>
      <Section title={t`You`}>
        <Card>
          <Row
            icon={UserRoundIcon}
            title={t`Account`}
            subtitle={joinParts(me.name, me.email)}
            href="/account"
          />
          <Row
            icon={PencilIcon}
            title={t`Your role in this tour`}
            subtitle={me.jobTitle || t`Not set`}
            onPress={() => setLabelling(true)}
          />
        </Card>
      </Section>
      <DeviceSettings />
      {useMay('tour.save') && <TourSettings />}
      <Leave />
      {labelling && (
        <PromptSheet
          title={t`Your role in this tour`}
          label={t`Role`}
          placeholder={t`Drums, lighting, driver…`}
          initial={me.jobTitle}
          schema={commands['person.setOwnJobTitle'].input.entries.jobTitle}
          action={t`Save`}
          submit={(jobTitle) => live.run('person.setOwnJobTitle', { jobTitle })}
          onClose={() => setLabelling(false)}
        />
      )}
    </MorePage>
  );
}

function TourSettings(): ReactNode {
  const { live, tour } = useTour();
  const run = useCommand();
  const replaceCode = useNewInviteCode();
  const [renaming, setRenaming] = useState(false);
  return (
    <Section title={t`The tour`}>
      <Card>
        <Row
          icon={PencilIcon}
          title={t`Rename tour`}
          subtitle={tour.name}
          onPress={() => setRenaming(true)}
        />
        <Row icon={RefreshCwIcon} title={t`New invite code`} onPress={replaceCode} />
        <Padded>
          <Switch
            label={t`Share the rooming list`}
            hint={t`Otherwise each member sees only their own room number.`}
            value={tour.shareRooming}
            onChange={(shareRooming) => run('tour.save', { ...tour, shareRooming })}
          />
        </Padded>
      </Card>
      {renaming && (
        <PromptSheet
          title={t`Rename tour`}
          label={t`Tour name`}
          initial={tour.name}
          schema={commands['tour.save'].input.entries.name}
          action={t`Save`}
          submit={(name) => live.run('tour.save', { ...tour, name })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Section>
  );
}

function Leave(): ReactNode {
  const { api } = useSession();
  const { live, tour, me } = useTour();
  const rows = useTourRows();
  const task = useTask();
  const sole = isSoleMember(rows, useUser().id);
  const lastAdmin = !sole && joinedAdmins(rows).every(({ id }) => id === me.id);
  const { name } = tour;
  const label = sole ? t`Delete tour` : t`Leave tour`;

  async function leave(): Promise<void> {
    const question = sole
      ? {
          title: t`Delete ${name}?`,
          message: t`Its dates, schedules, places, people and documents all go with it. This cannot be undone.`,
        }
      : {
          title: t`Leave ${name}?`,
          message: t`You are taken off its calls and rooms, and it is removed from your devices.`,
        };
    if (!(await confirm({ ...question, confirmLabel: label, danger: true }))) return;
    await task.run(async () => {
      await (sole
        ? api.call(deleteTour, { params: { id: tour.id } }).then(() => live.refresh())
        : live.run('tour.leave', {}));
      router.dismissTo('/my-tours');
    });
  }

  return (
    <>
      <Card>
        <Row
          icon={sole ? TrashIcon : LogOutIcon}
          tone="bad"
          title={label}
          disabled={lastAdmin}
          onPress={leave}
        />
      </Card>
      <FieldNote hint={lastAdmin ? problemText('lastAdmin') : undefined} error={task.error} />
    </>
  );
}
