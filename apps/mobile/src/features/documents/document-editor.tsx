import { t } from '@lingui/core/macro';
import { ApiError } from '@tto/client/api';
import { uploadFile } from '@tto/model/api/files';
import { EVERYONE, only } from '@tto/model/audience';
import { commands, type CommandInputs } from '@tto/model/commands';
import { documentCategories, MAX_FILE_BYTES } from '@tto/model/entities/document';
import { inDateOrder } from '@tto/model/tour-days';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { useSession } from '@/data/account';
import { useRow, useRows, useTour } from '@/data/tour';
import { DateSelect } from '@/features/dates/date-select';
import { editorRoute } from '@/features/forms/editor-route';
import { EditorScreen } from '@/features/forms/editor-screen';
import { Input, OneOf } from '@/features/forms/fields';
import { AudienceChoice } from '@/features/forms/people-choice';
import { useDeletion } from '@/features/forms/use-deletion';
import { useEditor } from '@/features/forms/use-editor';
import { joinParts } from '@/i18n/format';
import type { PickedFile } from '@/platform/capabilities';
import { pickFile } from '@/platform/pick-file';
import { upload } from '@/platform/upload';
import { Button } from '@/ui/button';
import { Card, Padded } from '@/ui/card';
import { UploadIcon } from '@/ui/icons';
import { Progress } from '@/ui/progress';
import { Text } from '@/ui/text';
import { FieldNote } from '@/ui/text-field';
import { categoryName, sizeText } from './words';

type Values = CommandInputs['document.save'];

/** Sends a file once: after a failed save, only the command is tried again. */
function useUpload(docId: string): {
  share: number | undefined;
  send(file: PickedFile): Promise<Values['upload']>;
} {
  const { api } = useSession();
  const { id: tourId } = useTour().tour;
  const [share, setShare] = useState<number>();
  const sent = useRef(new WeakMap<PickedFile, string>());

  async function transfer(file: PickedFile): Promise<string> {
    setShare(0);
    const answer = await upload(
      file,
      `${api.connection.serverUrl}/files/${tourId}/${docId}`,
      api.headers,
      setShare,
    );
    setShare(undefined);
    if (!answer) throw new ApiError('interrupted');
    return api.read(uploadFile, answer).uploadId;
  }

  async function send(file: PickedFile): Promise<Values['upload']> {
    const uploadId = sent.current.get(file) ?? (await transfer(file));
    sent.current.set(file, uploadId);
    return { uploadId, fileName: file.name.slice(-255), mimeType: file.mimeType };
  }
  return { share, send };
}

function DocumentForm({ id }: { id: string }): ReactNode {
  const { live, to } = useTour();
  const saved = useRow('document', id);
  const showDateId = useRow('showDate', useLocalSearchParams<{ date?: string }>().date)?.id ?? null;
  const dates = inDateOrder(useRows('showDate'));
  const remove = useDeletion();
  const { share, send } = useUpload(id);
  const [file, setFile] = useState<PickedFile>();
  const [refusal, setRefusal] = useState<string>();
  const editor = useEditor<Values>({
    schema: commands['document.save'].input,
    read: () =>
      live.rows.get('document', id) ?? {
        id,
        version: null,
        title: '',
        category: 'technical',
        showDateId,
        visibleTo: EVERYONE,
      },
    save: async (fields) =>
      live.run('document.save', { ...fields, upload: file && (await send(file)) }),
  });
  const { field, values } = editor;

  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (!picked) return;
    const [name, size] = [picked.name, sizeText(picked.size)];
    const tooLarge = picked.size > MAX_FILE_BYTES;
    setRefusal(
      tooLarge ? t`${name} is ${size}, and the limit is 25 MB. Choose a smaller file.` : undefined,
    );
    setFile(tooLarge ? undefined : picked);
    if (!tooLarge && !field('title').value)
      field('title').onChange(name.replace(/\.\w+$/, '').slice(0, 160));
  }

  function setCategory(category: Values['category']): void {
    field('category').onChange(category);
    // A ticket is personal, so it starts out for nobody and not for everyone.
    if (category === 'travel' && !saved && values.visibleTo.everyone)
      field('visibleTo').onChange(only());
  }

  const current = file
    ? joinParts(file.name, sizeText(file.size))
    : saved && joinParts(saved.fileName, sizeText(saved.sizeBytes));
  const percent = Math.round((share ?? 0) * 100);
  return (
    <EditorScreen
      editor={{ ...editor, dirty: editor.dirty || file !== undefined }}
      title={saved ? t`Edit document` : t`Upload a document`}
      parent={{ label: t`Back`, href: to('documents') }}
      remove={
        saved && {
          label: t`Delete document`,
          run: () => remove('document.delete', saved, saved.title),
          next: () => router.dismissTo(to('documents')),
        }
      }
    >
      <Card>
        <Padded>
          {current && <Text variant="strong">{current}</Text>}
          {share === undefined ? (
            <Button
              label={current ? t`Replace the file` : t`Choose a file`}
              icon={UploadIcon}
              onPress={choose}
            />
          ) : (
            <Progress label={t`Uploading… ${percent}%`} share={share} />
          )}
          <FieldNote
            hint={t`Up to 25 MB. PDFs and pictures open in the app.`}
            error={refusal ?? (file ? undefined : field('upload').error)}
          />
        </Padded>
      </Card>
      <Input label={t`Title`} field={field('title')} />
      <OneOf
        label={t`Category`}
        field={{ ...field('category'), onChange: setCategory }}
        options={documentCategories.map((value) => ({ value, label: categoryName(value) }))}
      />
      <DateSelect
        label={t`Date`}
        hint={t`It shows on that day, and is fetched ahead of it.`}
        none={t`No date`}
        dates={dates}
        {...field('showDateId')}
      />
      <AudienceChoice
        label={t`Who can see it`}
        field={field('visibleTo')}
        whenEmpty={t`With nobody chosen, only admins see it.`}
      />
    </EditorScreen>
  );
}

export const DocumentEditor = editorRoute('document', 'document.save', DocumentForm);
