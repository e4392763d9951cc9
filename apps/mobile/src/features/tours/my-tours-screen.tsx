import { t } from '@lingui/core/macro';
import { createSampleTour, createTour, type TourSummary } from '@tto/model/api/tours';
import { compareText } from '@tto/model/tour-days';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { newId, useObserved, useSession } from '@/data/account';
import { useTask } from '@/data/use-task';
import { PromptSheet } from '@/features/forms/prompt';
import { roleName } from '@/features/team/names';
import { formatRange } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState, Waiting } from '@/ui/empty-state';
import { MapIcon, PlusIcon, SparklesIcon, UserRoundIcon } from '@/ui/icons';
import { Line } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { FieldNote } from '@/ui/text-field';

/** Tours with no dates yet come first, then the latest. */
function latestFirst(a: TourSummary, b: TourSummary): number {
  return compareText(b.endDate ?? '9', a.endDate ?? '9') || a.name.localeCompare(b.name);
}

export function MyToursScreen(): ReactNode {
  const session = useSession();
  const tours = useObserved(session, (state) => state.tours);
  const [creatingId, setCreatingId] = useState<string>();
  const sampling = useTask();
  useFocusEffect(useCallback(() => void session.refresh(), [session]));

  function open(tour: TourSummary): void {
    session.addTour(tour);
    setCreatingId(undefined);
    router.push(`/t/${tour.id}`);
  }

  return (
    <Screen
      title={t`My tours`}
      actions={<IconButton label={t`Account`} icon={UserRoundIcon} href="/account" />}
    >
      {tours === null && <Waiting />}
      {tours?.length === 0 && (
        <EmptyState
          icon={MapIcon}
          title={t`No tours yet`}
          message={t`Start one if you run it, or join with the code from your tour manager.`}
        />
      )}
      <Card>
        {[...(tours ?? [])].sort(latestFirst).map(({ id, name, role, startDate, endDate }) => (
          <Row
            key={id}
            href={`/t/${id}`}
            title={name}
            subtitle={startDate && endDate ? formatRange(startDate, endDate) : t`No dates yet`}
            trailing={<Badge label={roleName(role)} tone={role === 'admin' ? 'accent' : 'muted'} />}
          />
        ))}
      </Card>
      <Line wrap>
        <Button
          grow
          label={t`Create tour`}
          icon={PlusIcon}
          variant="primary"
          onPress={() => setCreatingId(newId())}
        />
        <Button grow label={t`Join with code`} href="/join" />
      </Line>
      {tours?.every(({ sample }) => !sample) && (
        <Button
          label={t`Explore a sample tour`}
          icon={SparklesIcon}
          variant="quiet"
          busy={sampling.busy}
          onPress={() =>
            sampling.run(async () =>
              open(await session.api.call(createSampleTour, { body: { id: newId() } })),
            )
          }
        />
      )}
      <FieldNote error={sampling.error} />
      {creatingId && (
        <PromptSheet
          title={t`Create tour`}
          label={t`Tour name`}
          schema={createTour.body.entries.name}
          action={t`Create`}
          submit={async (name) =>
            open(await session.api.call(createTour, { body: { id: creatingId, name } }))
          }
          onClose={() => setCreatingId(undefined)}
        />
      )}
    </Screen>
  );
}
