import { plural, t } from '@lingui/core/macro';
import type { Call, PersonalDay } from '@tto/model/personal-day';
import { zoneLabel } from '@tto/model/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMay, useTour, useTourRows } from '@/data/tour';
import { zoneCity } from '@/i18n/zone-city';
import { NavigateButton } from '@/features/places/navigate-button';
import { audienceText } from '@/features/team/names';
import { formatTime, joinParts, twelveHours } from '@/i18n/format';
import { Badge } from '@/ui/badge';
import { Card, Padded, Section } from '@/ui/card';
import { Switch } from '@/ui/choices';
import { CopyableText } from '@/ui/copyable-text';
import { PlusIcon } from '@/ui/icons';
import { Line } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

interface Props {
  day: PersonalDay;
  now: number;
  nextId: string | undefined;
  showAll: boolean;
  onShowAll(showAll: boolean): void;
}

export function Schedule({ day, now, nextId, showAll, onShowAll }: Props): ReactNode {
  const { to } = useTour();
  const mayAdd = useMay('item.save');
  const { showDate, zone } = day;
  const calls = day.calls.filter(({ mine }) => mine || showAll);
  const others = day.calls.length - calls.length;
  const city = showDate.city || zoneCity(showDate.timeZone);
  return (
    <Section
      title={joinParts(showAll ? t`Schedule` : t`Your day`, t`${city} time (${zone})`)}
      action={<Switch compact label={t`Show all`} value={showAll} onChange={onShowAll} />}
    >
      <Card>
        {calls.map((call) => (
          <CallRow
            key={call.item.id}
            call={call}
            dayZone={zone}
            next={call.item.id === nextId}
            past={(call.endsAt ?? call.startsAt ?? now) < now}
          />
        ))}
        {calls.length === 0 && (others > 0 || !mayAdd) && (
          <Padded>
            <Text tone="muted">
              {others > 0
                ? plural(others, {
                    one: 'Nothing for you. Others have # item.',
                    other: 'Nothing for you. Others have # items.',
                  })
                : t`Nothing is planned yet.`}
            </Text>
          </Padded>
        )}
        {mayAdd && (
          <Row
            icon={PlusIcon}
            tone="accent"
            title={t`Add item`}
            href={to(`item/new?date=${showDate.id}`)}
            trailing={false}
          />
        )}
      </Card>
    </Section>
  );
}

function CallRow({
  call,
  dayZone,
  next,
  past,
}: {
  call: Call;
  dayZone: string;
  next: boolean;
  past: boolean;
}): ReactNode {
  const { to } = useTour();
  const rows = useTourRows();
  const { item, place, showDate, startsAt, mine } = call;
  const tone = past || !mine ? 'muted' : 'text';
  const end = item.end && formatTime(item.end);
  // On the night that the clocks change, one day has two labels.
  const zone = startsAt === null ? dayZone : zoneLabel(startsAt, showDate.timeZone);
  return (
    <Row
      href={useMay('item.save') ? to(`item/${item.id}`) : undefined}
      title={item.title}
      tone={tone}
      struck={showDate.status === 'cancelled'}
      highlighted={next}
      subtitle={joinParts(
        zone !== dayZone && zone,
        end && t`until ${end}`,
        place?.name,
        !item.assignees.everyone && audienceText(rows, item.assignees),
        item.private && t`Private`,
      )}
      leading={
        <Line gap={2} top style={styles.time}>
          <Text variant="strong" tone={tone} figures>
            {item.start ? formatTime(item.start) : '–'}
          </Text>
          {item.start && item.dayOffset === 1 ? (
            <Text variant="tiny" tone="accent" aria-label={t`next day`}>
              +1
            </Text>
          ) : null}
        </Line>
      }
      trailing={
        item.tbc ? <Badge label={t`TBC`} /> : next && <Badge label={t`Next`} tone="accent" />
      }
      actions={place && <NavigateButton place={place} iconOnly />}
    >
      {item.notes !== '' && (
        <View style={styles.notes}>
          <CopyableText variant="small" tone="muted">
            {item.notes}
          </CopyableText>
        </View>
      )}
    </Row>
  );
}

const TIME_WIDTH = twelveHours ? 92 : 64;

const styles = StyleSheet.create({
  time: { minWidth: TIME_WIDTH },
  notes: { paddingLeft: TIME_WIDTH + 26, paddingRight: 14, paddingBottom: 12, marginTop: -6 },
});
