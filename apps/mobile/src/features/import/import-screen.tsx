import { plural, t } from '@lingui/core/macro';
import {
  MAX_IMPORT_BYTES,
  previewImport,
  type ImportAnswers,
  type ImportPreview,
} from '@tto/model/api/imports';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useReach, useSession } from '@/data/account';
import { useTour } from '@/data/tour';
import { useTask } from '@/data/use-task';
import { Allowed } from '@/features/forms/editor-route';
import { joinParts } from '@/i18n/format';
import type { PickedFile } from '@/platform/capabilities';
import { pickFile } from '@/platform/pick-file';
import { Button } from '@/ui/button';
import { EmptyState, Waiting } from '@/ui/empty-state';
import { UploadIcon } from '@/ui/icons';
import { toast } from '@/ui/messages';
import { goBack, Screen } from '@/ui/screen';
import { FieldNote } from '@/ui/text-field';
import { PreviewList } from './preview-list';

const TOO_LARGE: ImportPreview = {
  kind: 'dates',
  rows: [],
  questions: [],
  problems: [{ code: 'tooLarge', line: null, value: '' }],
  input: null,
};

function summaryOf({ rows }: ImportPreview): string {
  const cancelled = rows.filter(({ status }) => status === 'cancelled').length;
  const existing = rows.filter((row) => row.existing).length;
  return joinParts(
    rows.length > 0 && plural(rows.length, { one: '# date', other: '# dates' }),
    cancelled > 0 && t`${cancelled} cancelled`,
    existing > 0 && t`${existing} already in the tour`,
  );
}

export function ImportScreen(): ReactNode {
  const { api } = useSession();
  const { live, to } = useTour();
  const offline = useReach() === 'offline';
  const task = useTask();
  const [read, setRead] = useState<{
    file: PickedFile;
    answers: ImportAnswers;
    preview: ImportPreview;
  }>();

  function preview(file: PickedFile, answers: ImportAnswers): Promise<void> {
    return task.run(async () => {
      if (file.size > MAX_IMPORT_BYTES) return setRead({ file, answers, preview: TOO_LARGE });
      const body = { base64: await file.base64(), answers };
      setRead({
        file,
        answers,
        preview: await api.call(previewImport, { params: { id: live.id }, body }),
      });
    });
  }

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (file) await preview(file, {});
  }

  const input = read?.preview.input;
  const count = input?.dates.length ?? 0;

  async function confirmImport(): Promise<void> {
    if (!input) return;
    await live.run('date.import', input);
    toast(plural(count, { one: '# date added', other: '# dates added' }));
    router.dismissTo(to('dates'));
  }

  const problem = (
    <FieldNote
      error={offline ? t`You're offline` : task.error}
      hint={read?.preview.questions.length ? t`Answer the questions above first.` : undefined}
    />
  );
  return (
    <Allowed command="date.import">
      <Screen
        fixed
        title={t`Import dates`}
        subtitle={read && joinParts(read.file.name, summaryOf(read.preview))}
        back={{ label: t`Dates`, onPress: () => goBack(to('dates')) }}
        actions={read && <Button label={t`Another file`} onPress={choose} />}
        footer={
          read && (
            <>
              {problem}
              <Button
                label={
                  count > 0
                    ? plural(count, { one: 'Add # date', other: 'Add # dates' })
                    : read.preview.questions.length > 0
                      ? t`Add dates`
                      : t`Nothing to add`
                }
                variant="primary"
                busy={task.busy}
                disabled={count === 0 || offline}
                onPress={() => task.run(confirmImport)}
              />
            </>
          )
        }
      >
        {read ? (
          <PreviewList
            preview={read.preview}
            onAnswer={(answer) =>
              task.busy ||
              preview(read.file, {
                ...read.answers,
                ...answer,
                towns: { ...read.answers.towns, ...answer.towns },
              })
            }
          />
        ) : task.busy ? (
          <Waiting label={t`Reading the file…`} />
        ) : (
          <EmptyState
            icon={UploadIcon}
            title={t`Bring in your routing sheet`}
            message={t`A CSV file with a date and a city in each row, and venues, times or notes if you have them. You see a preview before anything is added.`}
          >
            <Button
              label={t`Choose a file`}
              variant="primary"
              disabled={offline}
              onPress={choose}
            />
            {problem}
          </EmptyState>
        )}
      </Screen>
    </Allowed>
  );
}
