import { daysOf } from '@health-trends/core/localHealth';
import { ExportError } from '@health-trends/core/localHealth/export';
import { scoreDays, type ScoredDay } from '@health-trends/core/scores';
import { systemCalendar, zoneCalendar, type Calendar } from '@health-trends/core/time';
import { parseArguments } from './arguments';
import { readExportAt } from './exportOnDisk';
import { tableOf } from './table';
import { UsageError } from './usageError';

const RECENT_DAYS = 14;

export const SCORES_USAGE = `Usage: scores EXPORT [--tz ZONE] [--json]

  EXPORT     an Apple Health export: export.zip, the unzipped folder, or its export.xml
  --tz ZONE  the time zone whose days to count, such as Europe/Prague (default: this computer's)
  --json     every day as JSON, instead of a table of the last ${RECENT_DAYS}`;

const OPTIONS = { tz: { type: 'string' }, json: { type: 'boolean' } } as const;

function calendarOf(zone: string | undefined): Calendar {
  try {
    return zone === undefined ? systemCalendar : zoneCalendar(zone);
  } catch {
    throw new UsageError(`"${zone}" is not a time zone: use a name such as Europe/Prague.`);
  }
}

const jsonOf = ({ metrics, derived, shownLoad }: ScoredDay) =>
  JSON.stringify({
    ...metrics,
    ...derived,
    shownLoadRatio: shownLoad.ratio,
    syncedAt: new Date(metrics.syncedAt),
  });

export async function scores(args: string[]): Promise<void> {
  const { values, path } = parseArguments(args, OPTIONS, SCORES_USAGE);
  if (values.help) return console.log(SCORES_USAGE);
  if (!path) throw new UsageError(`Name an export.\n\n${SCORES_USAGE}`);
  const calendar = calendarOf(values.tz);

  const { samples, exportedAt, skippedNote } = await readExportAt(path);
  const days = scoreDays(daysOf(samples, calendar, exportedAt ?? Date.now()));
  if (days.length === 0) throw new ExportError('noData');

  const zone = values.tz ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  console.log(values.json ? `[\n${days.map(jsonOf).join(',\n')}\n]` : tableOf(days, RECENT_DAYS, zone));
  if (skippedNote) console.error(skippedNote);
}
