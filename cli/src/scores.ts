import { ExportError, daysOf } from '@health-trends/core/localHealth';
import { DEFAULT_TARGETS } from '@health-trends/core/model';
import { scoreDays, type ScoredDay } from '@health-trends/core/scores';
import { systemCalendar, zoneCalendar, type Calendar } from '@health-trends/core/time';
import { parseArgs } from 'node:util';
import { readExportAt } from './exportOnDisk';
import { tableOf } from './table';
import { UsageError } from './usageError';

const RECENT_DAYS = 14;

export const SCORES_USAGE = `Usage: scores EXPORT [--tz ZONE] [--json]

  EXPORT     an Apple Health export: export.zip, or the export.xml inside it
  --tz ZONE  the time zone whose days to count, such as Europe/Prague (default: this computer's)
  --json     every day as JSON, instead of a table of the last ${RECENT_DAYS}`;

function parseOptions(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: { tz: { type: 'string' }, json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } },
    });
  } catch {
    throw new UsageError(SCORES_USAGE);
  }
}

function calendarOf(zone: string | undefined): Calendar {
  try {
    return zone === undefined ? systemCalendar : zoneCalendar(zone);
  } catch {
    throw new UsageError(`"${zone}" is not a time zone: use a name such as Europe/Prague.`);
  }
}

const jsonOf = ({ metrics, derived }: ScoredDay) =>
  JSON.stringify({ ...metrics, ...derived, syncedAt: new Date(metrics.syncedAt) });

export async function scores(args: string[]): Promise<void> {
  const { values, positionals } = parseOptions(args);
  if (values.help) return console.log(SCORES_USAGE);
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) throw new UsageError(SCORES_USAGE);
  const calendar = calendarOf(values.tz);

  const { samples, skippedRecords } = await readExportAt(path);
  const days = scoreDays(daysOf(samples, calendar, Date.now()), DEFAULT_TARGETS);
  if (days.length === 0) throw new ExportError('noData');

  console.log(values.json ? `[\n${days.map(jsonOf).join(',\n')}\n]` : tableOf(days, RECENT_DAYS));
  if (skippedRecords > 0) {
    console.error(`Skipped ${skippedRecords} unreadable ${skippedRecords === 1 ? 'record' : 'records'}.`);
  }
}
