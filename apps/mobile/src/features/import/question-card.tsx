import { t } from '@lingui/core/macro';
import type { ImportAnswers, ImportQuestion, Town } from '@tto/model/api/imports';
import { calendarDate } from '@tto/model/calendar';
import { readDate, type DateOrder } from '@tto/model/typed-date';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/data/use-now';
import { regionText, usePlaceResults } from '@/features/places/use-place-search';
import { formatDayAndMonth, joinParts } from '@/i18n/format';
import { Card, Padded } from '@/ui/card';
import { Choice } from '@/ui/choices';
import { SearchField } from '@/ui/select';

interface Props<Question = ImportQuestion> {
  question: Question;
  onAnswer(answer: ImportAnswers): void;
}

export function QuestionCard({ question, onAnswer }: Props): ReactNode {
  const thisYear = new Date(useNow()).getUTCFullYear();
  const { value } = question;
  const example = (order: DateOrder): string => {
    const { month = 1, day = 1 } = readDate(value, order) ?? {};
    return formatDayAndMonth(calendarDate(2028, month, day) ?? '2028-01-01');
  };
  const [dayFirst, monthFirst] = [example('dmy'), example('mdy')];
  return (
    <Card>
      <Padded>
        {question.about === 'town' && <TownQuestion question={question} onAnswer={onAnswer} />}
        {question.about === 'dateOrder' && (
          <Choice<DateOrder>
            label={t`What does “${value}” mean? Your answer holds for the whole file.`}
            value={undefined}
            options={[
              { value: 'dmy', label: t`Day first: ${dayFirst}` },
              { value: 'mdy', label: t`Month first: ${monthFirst}` },
            ]}
            onChange={(dateOrder) => onAnswer({ dateOrder })}
          />
        )}
        {question.about === 'year' && (
          <Choice
            label={t`In which year is “${value}”? Later dates follow on from it.`}
            value={undefined}
            options={[-1, 0, 1, 2].map((n) => ({
              value: thisYear + n,
              label: String(thisYear + n),
            }))}
            onChange={(year) => onAnswer({ year })}
          />
        )}
      </Padded>
    </Card>
  );
}

function TownQuestion({
  question: { key, value, known, options },
  onAnswer,
}: Props<Extract<ImportQuestion, { about: 'town' }>>): ReactNode {
  const [typed, setTyped] = useState('');
  const searched = usePlaceResults('cities', typed).value?.flatMap(
    ({ name, region, country, timeZone, lat, lng }): Town[] =>
      country && timeZone && lat !== null && lng !== null
        ? [{ name, region, country, timeZone, lat, lng }]
        : [],
  );
  return (
    <>
      <Choice
        label={
          known
            ? t`Which “${value}”?`
            : t`“${value}” is not in our list of towns. Choose one near it, for its time zone.`
        }
        value={undefined}
        options={(searched ?? options).map((town) => ({
          value: town,
          label: joinParts(town.name, regionText(town)),
        }))}
        onChange={(town) => onAnswer({ towns: { [key]: town } })}
      />
      <SearchField label={t`Search for another town`} value={typed} onChangeText={setTyped} />
    </>
  );
}
