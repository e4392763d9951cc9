import { t } from '@lingui/core/macro';
import type { CommandName } from '@tto/model/commands';
import type { Kind } from '@tto/model/entity';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newId } from '@/data/account';
import { useMay, useTour } from '@/data/tour';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { InfoIcon, LockIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen';

export function Missing({ refused }: { refused?: boolean }): ReactNode {
  const { tour, to } = useTour();
  return (
    <Screen title={tour.name}>
      <EmptyState
        icon={refused ? LockIcon : InfoIcon}
        title={refused ? t`Not allowed` : t`This is no longer here`}
        message={
          refused
            ? t`Only the tour’s admins can open this page.`
            : t`It has been deleted, or is no longer shared with you.`
        }
      >
        <Button label={t`Go to the dates`} href={to('dates')} />
      </EmptyState>
    </Screen>
  );
}

export function Allowed({
  command,
  children,
}: {
  command: CommandName;
  children: ReactNode;
}): ReactNode {
  return useMay(command) ? children : <Missing refused />;
}

/** The page of one row's editor, whose `id` is a row's or the word "new". */
export function editorRoute(
  kind: Kind,
  command: CommandName,
  Form: (props: { id: string }) => ReactNode,
): () => ReactNode {
  function Opened({ wanted }: { wanted: string }): ReactNode {
    const { live } = useTour();
    // Decided once, so that a deletion by someone else does not take the typing away.
    const [id] = useState(() => (wanted === 'new' ? newId() : live.rows.get(kind, wanted)?.id));
    return id ? <Form id={id} /> : <Missing />;
  }
  return function EditorRoute() {
    const { id } = useLocalSearchParams<{ id: string }>();
    return (
      <Allowed command={command}>
        <Opened key={id} wanted={id} />
      </Allowed>
    );
  };
}
