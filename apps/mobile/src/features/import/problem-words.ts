import { t } from '@lingui/core/macro';
import type { ImportProblem, ImportProblemCode } from '@tto/model/api/imports';

export function importProblemText({ code, line, value }: ImportProblem): string {
  const sentences: Record<ImportProblemCode, string> = {
    tooLarge: t`This file is over 10 MB. Split it, and import the parts.`,
    tooManyRows: t`This file has over 20,000 rows. Split it, and import the parts.`,
    notUtf8: t`This file is not in UTF-8, so its accents cannot be read safely. In your spreadsheet, save it as “CSV UTF-8”.`,
    notText: t`This is a workbook or a PDF. In your spreadsheet, save it as “CSV UTF-8”.`,
    noDates: t`This is not a list of dates. It needs a header row that names a date column and a city or venue column, with dates below.`,
    openQuote: t`A quotation mark is not closed. Correct it, and choose the file again.`,
    mixedDateOrder: t`“${value}” has its day and month in the other order than earlier rows. Make them alike, and choose the file again.`,
    badDate: t`“${value}” is not a single date. This row is left out.`,
    badCancelled: t`“${value}” does not say whether it is cancelled. This row is left out.`,
    tooLong: t`“${value}…” is too long. This row is left out.`,
    extraCells: t`There are more cells than columns, from “${value}” on. This row is left out.`,
    repeated: t`This repeats an earlier row for ${value}, and is counted once.`,
    badStatus: t`The status “${value}” is not known, so it goes in as an option.`,
    badTime: t`“${value}” is not a time, so it goes in without one.`,
    badCoordinates: t`“${value}” are not coordinates, and are not used.`,
    farCoordinates: t`The coordinates ${value} are far from the city or from the venue’s other rows, and are not used.`,
    borrowedZone: t`No city is given, so it takes the time zone of ${value}.`,
    unusedColumn: t`The column “${value}” is not imported.`,
  };
  const sentence = sentences[code];
  return line === null ? sentence : t`Line ${line}: ${sentence}`;
}
