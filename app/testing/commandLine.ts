import type { LocalSample } from '@health-trends/core/localHealth';
import { QUANTITIES } from '@health-trends/core/model';
import type { Instant } from '@health-trends/core/time';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const COMMAND = join(__dirname, '../../cli/fromSource.js');
const STAGES = {
  inBed: 'InBed',
  asleep: 'Asleep',
  awake: 'Awake',
  core: 'AsleepCore',
  deep: 'AsleepDeep',
  rem: 'AsleepREM',
};

const stamp = (instant: Instant) => `${new Date(instant).toISOString().slice(0, 19).replace('T', ' ')} +0000`;

function elementOf(sample: LocalSample): string {
  const when = `sourceName="Apple Watch" startDate="${stamp(sample.start)}" endDate="${stamp(sample.end)}"`;
  if (sample.type === 'heartRate' || sample.type === 'mindful') return '';
  if (sample.type === 'workout')
    return `<Workout workoutActivityType="HKWorkoutActivityTypeRunning" duration="${sample.value}" durationUnit="min" ${when}/>`;
  if (sample.type === 'sleep')
    return `<Record type="HKCategoryTypeIdentifierSleepAnalysis" ${when} value="HKCategoryValueSleepAnalysis${STAGES[sample.stage]}"/>`;
  const { healthId, unit } = QUANTITIES[sample.type];
  return `<Record type="${healthId}" unit="${unit}" ${when} value="${sample.value}"/>`;
}

/** What `npm run scores -- --json` prints for an export of a watch's samples. */
export function scoresFromCommandLine(samples: readonly LocalSample[], now: Instant, zone: string): unknown {
  const folder = mkdtempSync(join(tmpdir(), 'export-'));
  const path = join(folder, 'export.xml');
  const elements = [`<ExportDate value="${stamp(now)}"/>`, ...samples.map(elementOf)];
  try {
    writeFileSync(path, `<HealthData locale="en_US">\n${elements.join('\n')}\n</HealthData>\n`);
    return JSON.parse(
      execFileSync(process.execPath, [COMMAND, 'scores', path, '--tz', zone, '--json']).toString(),
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
}
