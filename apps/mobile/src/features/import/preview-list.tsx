import { plural, t } from '@lingui/core/macro';
import {
  importProblemEffects,
  type ImportAnswers,
  type ImportPreview,
  type ImportProblem,
} from '@tto/model/api/imports';
import { groupBy } from '@tto/model/tour-rows';
import { useMemo, type ReactNode } from 'react';
import { DayStamp } from '@/features/dates/date-card';
import { statusLook } from '@/features/dates/words';
import { regionText } from '@/features/places/use-place-search';
import { formatMonth, formatTime, joinParts } from '@/i18n/format';
import { zoneCity } from '@/i18n/zone-city';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { CardList } from '@/ui/card-list';
import { Fold } from '@/ui/fold';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { importProblemText } from './problem-words';
import { QuestionCard } from './question-card';

const QUESTIONS_AT_ONCE = 5;
const PROBLEMS_AT_ONCE = 6;

export function PreviewList({
  preview,
  onAnswer,
}: {
  preview: ImportPreview;
  onAnswer(answer: ImportAnswers): void;
}): ReactNode {
  const { rows, questions, problems } = preview;
  const months = useMemo(() => {
    const items = rows.map((row) => ({ ...row, id: String(row.line) }));
    return [...groupBy(items, ({ date }) => date.slice(0, 7))].map(([month, inMonth]) => ({
      title: formatMonth(`${month}-01`),
      items: inMonth,
    }));
  }, [rows]);
  const isDetail = ({ code }: ImportProblem): boolean => importProblemEffects[code] === 'detail';
  const header = (
    <Column style={{ paddingBottom: 12 }}>
      {questions.slice(0, QUESTIONS_AT_ONCE).map((question) => (
        <QuestionCard
          key={question.about + question.value}
          question={question}
          onAnswer={onAnswer}
        />
      ))}
      <Problems kind="bad" problems={problems.filter((problem) => !isDetail(problem))} />
      <Problems kind="warning" problems={problems.filter(isDetail)} />
    </Column>
  );
  return (
    <CardList header={header} sections={months} renderItem={(row) => <PreviewRow row={row} />} />
  );
}

function Problems({
  kind,
  problems,
}: {
  kind: 'bad' | 'warning';
  problems: ImportProblem[];
}): ReactNode {
  if (problems.length === 0) return null;
  const more = problems.slice(PROBLEMS_AT_ONCE);
  return (
    <>
      <Banner
        kind={kind}
        text={problems.slice(0, PROBLEMS_AT_ONCE).map(importProblemText).join('\n')}
      />
      {more.length > 0 && (
        <Fold label={plural(more.length, { one: '# more', other: '# more' })}>
          <MoreProblems problems={more} />
        </Fold>
      )}
    </>
  );
}

// A component of its own, so that thousands are worded only if the fold is opened.
function MoreProblems({ problems }: { problems: ImportProblem[] }): ReactNode {
  return <Text variant="small">{problems.map(importProblemText).join('\n')}</Text>;
}

function PreviewRow({ row }: { row: ImportPreview['rows'][number] }): ReactNode {
  const { date, city, venue, shows, status, existing, timeZone } = row;
  const zone = timeZone && zoneCity(timeZone);
  const times = shows.flatMap(({ time }) => (time ? formatTime(time) : [])).join(', ');
  return (
    <Row
      leading={<DayStamp date={date} />}
      title={joinParts(city, venue) || statusLook(status).label}
      subtitle={joinParts(
        regionText(row),
        zone ? t`${zone} time` : t`Waiting for your answer`,
        times,
      )}
      struck={status === 'cancelled'}
      tone={existing ? 'muted' : undefined}
      trailing={existing ? <Badge label={t`Already in`} /> : <Badge {...statusLook(status)} />}
    />
  );
}
