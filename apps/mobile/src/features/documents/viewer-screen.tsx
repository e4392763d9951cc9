import { plural, t } from '@lingui/core/macro';
import { base64 } from '@scure/base';
import type { Row } from '@tto/model/rows';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useObserved, useReach } from '@/data/account';
import { useMay, useRow, useTour } from '@/data/tour';
import { useFetched } from '@/data/use-fetched';
import { Missing } from '@/features/forms/editor-route';
import { joinParts } from '@/i18n/format';
import { shareFile } from '@/platform/share-file';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FileTextIcon, MinusIcon, PencilIcon, PlusIcon, ShareIcon } from '@/ui/icons';
import { Column, Line } from '@/ui/layout';
import { toast } from '@/ui/messages';
import { Progress } from '@/ui/progress';
import { goBack, Screen } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import Pages from './pages';
import { sizeText, viewableType } from './words';

const MAX_ZOOM = 4;

export function ViewerScreen(): ReactNode {
  const document = useRow('document', useLocalSearchParams<{ id: string }>().id);
  return document ? <Viewer key={document.fileKey} document={document} /> : <Missing />;
}

function Viewer({ document }: { document: Row<'document'> }): ReactNode {
  const { live, to } = useTour();
  const { raised } = useColors();
  const { files } = live;
  const offline = useReach() === 'offline';
  const file = useFetched('file', () => files.open(document));
  const share = useObserved(files, (state) => state.progress[files.nameOf(document)] ?? 0);
  const [pages, setPages] = useState<number | 'failed'>();
  const [zoom, setZoom] = useState(1);

  const { id, title, fileName, mimeType, sizeBytes } = document;
  const bytes = file.value;
  const type = pages === 'failed' ? undefined : viewableType(document);
  const send = (): unknown =>
    bytes &&
    shareFile({ name: fileName, mimeType, bytes }).catch(() =>
      toast(t`This file could not be shared. Try again.`),
    );
  return (
    <Screen
      fixed
      full
      title={title}
      subtitle={joinParts(
        typeof pages === 'number' &&
          pages > 1 &&
          plural(pages, { one: '# page', other: '# pages' }),
        sizeText(sizeBytes),
      )}
      back={{
        label: t`Back`,
        onPress: () => goBack(to('documents')),
        actions: useMay('document.save') && (
          <IconButton
            label={t`Edit document`}
            icon={PencilIcon}
            variant="plain"
            href={to(`document/${id}`)}
          />
        ),
      }}
      actions={
        type && <Button label={t`Share`} icon={ShareIcon} disabled={!bytes} onPress={send} />
      }
    >
      {file.loading && <Progress label={t`Opening…`} share={share} />}
      {file.error && (
        <Banner
          kind="bad"
          text={
            offline ? t`This document is not on this device yet, and you're offline.` : file.error
          }
        >
          <Button label={t`Try again`} variant="primary" onPress={file.reload} />
        </Banner>
      )}
      {bytes && type && (
        <View style={{ flex: 1, marginHorizontal: -16, backgroundColor: raised }}>
          <Pages
            type={type}
            title={title}
            zoom={zoom}
            loadBase64={async () => base64.encode(bytes)}
            onShown={async (count) => setPages(count)}
            onFail={async () => setPages('failed')}
            dom={{ style: { flex: 1, backgroundColor: raised } }}
          />
          <Line style={{ position: 'absolute', right: 16, bottom: 32 }}>
            <IconButton
              label={t`Zoom out`}
              icon={MinusIcon}
              variant="floating"
              disabled={zoom === 1}
              onPress={() => setZoom(zoom - 0.5)}
            />
            <IconButton
              label={t`Zoom in`}
              icon={PlusIcon}
              variant="floating"
              disabled={zoom === MAX_ZOOM}
              onPress={() => setZoom(zoom + 0.5)}
            />
          </Line>
        </View>
      )}
      {bytes && !type && (
        <Column grow>
          <EmptyState
            icon={FileTextIcon}
            title={fileName}
            message={
              pages === 'failed'
                ? t`It is damaged or locked, and cannot be shown here. Another app may open it.`
                : t`This kind of file opens in another app.`
            }
          >
            <Button label={t`Share`} icon={ShareIcon} variant="primary" onPress={send} />
          </EmptyState>
        </Column>
      )}
    </Screen>
  );
}
