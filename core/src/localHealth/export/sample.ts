import { decode, type Attributes } from 'saxen';
import type { SourceKind } from '../../model';
import { DAY_MS, MINUTE_MS } from '../../time';
import type { LocalSample } from '../sampleSet';
import type { ExportElement } from './element';
import { QUANTITIES, SLEEP_ANALYSIS, SLEEP_VALUES, minutesPer } from './recordTypes';
import { parseStamp } from './stamp';

/** Beyond these a record is garbage, whatever its type. */
const MAX_SPAN = 366 * DAY_MS;
const MAX_AMOUNT = 1e9;

const DECIMAL = /^(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?$/i;
const DEVICE_MODEL = /\bmodel:\s*([^,]*)/;

function amountOf(text: string | undefined, factor: number | undefined): number | null {
  if (text === undefined || factor === undefined || !DECIMAL.test(text)) return null;
  const amount = Number(text) * factor;
  return amount <= MAX_AMOUNT ? amount : null;
}

function deviceKindOf({ device = '', sourceName = '' }: Attributes): SourceKind {
  const model = DEVICE_MODEL.exec(device)?.[1];
  if (model === undefined ? sourceName.includes('Watch') : model.startsWith('Watch')) return 'watch';
  return (model ?? sourceName).includes('iPhone') ? 'phone' : 'other';
}

/** The sample that a record or workout holds, or null where its dates, value or unit cannot be read. */
export function sampleOf({ name, attributes, wasUserEntered }: ExportElement): LocalSample | null {
  const start = parseStamp(attributes.startDate);
  const end = parseStamp(attributes.endDate);
  if (start === null || end === null || end < start || end - start > MAX_SPAN) return null;
  const source = wasUserEntered ? 'manual' : deviceKindOf(attributes);
  const sourceName = decode(attributes.sourceName ?? '');

  if (name === 'Workout') {
    const { duration, durationUnit = 'min' } = attributes;
    const value =
      duration === undefined ? (end - start) / MINUTE_MS : amountOf(duration, minutesPer(durationUnit));
    return value === null ? null : { type: 'workout', start, end, source, sourceName, value };
  }
  if (attributes.type === SLEEP_ANALYSIS) {
    const stage = SLEEP_VALUES.get(attributes.value ?? '');
    return stage ? { type: 'sleep', start, end, source, sourceName, stage } : null;
  }
  const quantity = QUANTITIES.get(attributes.type ?? '');
  if (quantity === undefined) return null;
  const value = amountOf(attributes.value, quantity.factorOf(decode(attributes.unit ?? '')));
  if (value === null || (value === 0 && quantity.isVital)) return null;
  return { type: quantity.type, start, end, source, sourceName, value };
}
