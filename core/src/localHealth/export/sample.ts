import { decode } from 'saxen';
import type { SourceKind } from '../../model';
import { DAY_MS, MINUTE_MS, type Instant } from '../../time';
import type { LocalSample } from '../sampleSet';
import { decimalOf } from './decimal';
import type { ExportElement } from './element';
import { MINDFUL_SESSION, RECORD_QUANTITIES, SLEEP_ANALYSIS, SLEEP_VALUES, factorTo } from './recordTypes';
import { parseStamp } from './stamp';
import { workoutDetailsOf } from './workoutDetails';

/** Beyond these a record is garbage, whatever its type. */
const MAX_SPAN = 366 * DAY_MS;
const MAX_AMOUNT = 1e9;
const MAX_QUOTED = 60;

const DEVICE_MODEL = /\bmodel:\s*([^,]*)/;
/** Whole words, since "SleepWatch" is another app. */
const WATCH_NAME = /\bWatch\b/;
const PHONE_NAME = /\biPhone\b/;

/** What an export's head says about its records. */
export interface ExportHead {
  isCommaLocale: boolean;
  exportedAt: Instant | null;
}

/** Why a record is skipped, such as `StepCount has value="many"`. */
interface Unreadable {
  fault: string;
}

const MALFORMED: Unreadable = { fault: 'its XML is malformed' };

function unreadable({ name, attributes }: ExportElement, ...fields: string[]): Unreadable {
  const kind = name === 'Workout' ? name : attributes.type?.replace(/^HK\w+TypeIdentifier/, '');
  const quoted = fields.map(
    (field) => `${field}=${JSON.stringify(attributes[field]?.slice(0, MAX_QUOTED) ?? '')}`,
  );
  return kind === undefined ? MALFORMED : { fault: `${kind} has ${quoted.join(' and ')}` };
}

function deviceKindOf(device: string, sourceName: string): SourceKind {
  const model = DEVICE_MODEL.exec(device)?.[1];
  if (model === undefined ? WATCH_NAME.test(sourceName) : model.startsWith('Watch')) return 'watch';
  return (model === undefined ? PHONE_NAME.test(sourceName) : model.includes('iPhone')) ? 'phone' : 'other';
}

/** An app with a wrong clock would otherwise stretch the history into the future. */
export const isAfterExport = (start: Instant, { exportedAt }: ExportHead): boolean =>
  exportedAt !== null && start > exportedAt + DAY_MS;

/** The sample that a record or workout holds, or what is wrong with its dates, value or unit. */
export function sampleOf(element: ExportElement | null, head: ExportHead): LocalSample | Unreadable {
  if (element === null) return MALFORMED;
  const { name, attributes, wasUserEntered } = element;
  const { isCommaLocale } = head;
  const start = parseStamp(attributes.startDate);
  const end = attributes.endDate === attributes.startDate ? start : parseStamp(attributes.endDate);
  if (start === null || end === null || end < start || end - start > MAX_SPAN) {
    return unreadable(element, 'startDate', 'endDate');
  }
  if (isAfterExport(start, head)) {
    return { fault: `${unreadable(element, 'startDate').fault}, which is after the export was made` };
  }
  const sourceName = decode(attributes.sourceName ?? '');
  const source = wasUserEntered ? 'manual' : deviceKindOf(attributes.device ?? '', sourceName);

  if (name === 'Workout') {
    const { duration, durationUnit = 'min' } = attributes;
    const value =
      duration === undefined
        ? (end - start) / MINUTE_MS
        : decimalOf(duration, isCommaLocale) * (factorTo('min')(durationUnit) ?? NaN);
    if (!(value <= MAX_AMOUNT)) return unreadable(element, 'duration', 'durationUnit');
    return {
      type: 'workout',
      start,
      end,
      source,
      sourceName,
      value,
      ...workoutDetailsOf(element, isCommaLocale),
    };
  }
  if (attributes.type === MINDFUL_SESSION) return { type: 'mindful', start, end, source, sourceName };
  if (attributes.type === SLEEP_ANALYSIS) {
    const stage = SLEEP_VALUES.get(attributes.value ?? '');
    return stage ? { type: 'sleep', start, end, source, sourceName, stage } : unreadable(element, 'value');
  }
  const quantity = RECORD_QUANTITIES.get(attributes.type ?? '');
  const factor = quantity?.factorOf(decode(attributes.unit ?? ''));
  if (quantity === undefined || factor === undefined) return unreadable(element, 'unit');
  const value = decimalOf(attributes.value ?? '', isCommaLocale) * factor;
  if (!(value <= MAX_AMOUNT) || (value === 0 && quantity.isVital)) return unreadable(element, 'value');
  return { type: quantity.id, start, end, source, sourceName, value };
}
