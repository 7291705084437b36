import { ExportError } from './errors';
import { HEART_RATE, WANTED_TYPES } from './recordTypes';

/** How much text may stand before the root element. Apple's DTD takes under 20,000 characters. */
const MAX_PROLOG = 1 << 20;
/** Old exports hold a workout's whole route inside it. */
const MAX_ELEMENT = 1 << 25;

/** The tags that matter to the sieve. Attribute values hold no `<`, so outside comments each `<` opens a tag. */
const LANDMARK = /<(?:(Workout|ActivitySummary|ExportDate|\/?Correlation|\/?HealthData)(?=[\s/>])|!--)/y;
const RECORD = /<Record[\s/>]/y;
/** These two match up to the value of the record's type, and from there. */
const TYPE_START = /<Record(?:\s+[\w:]+=(?:"[^"<]*"|'[^'<]*'))*?\s+type=["'](?=[^"'<]*["'])/y;
const WANTED_TYPE = new RegExp(`(?:${WANTED_TYPES.join('|')})["']`, 'y');
const HEART_RATE_TYPE = new RegExp(`${HEART_RATE}["']`, 'y');
const ELEMENT = /<([A-Za-z][\w:.-]*)/y;
const EMPTY_ELEMENT = /[^<]*\/>\s*(?:<|$)/y;
const LOCALE = /[^<]*?\slocale=["']([^"'<]*)/y;
const VALUE = /[^<]*?\svalue=["']([^"'<]*)/y;
const END_DATE = /endDate=["']([^"'<]*)/y;

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Unlike `matchAt` it allocates nothing, which counts for what runs on every tag. */
function isAt(pattern: RegExp, text: string, at: number): boolean {
  pattern.lastIndex = at;
  return pattern.test(text);
}

interface Listeners {
  onLocale(locale: string): void;
  onExportDate(stamp: string): void;
  /** Text that begins with a record or workout of ours, and holds all of it unless it is damaged. */
  onElement(xml: string): void;
  onHeartRate(endStamp: string): void;
}

/**
 * Finds the elements that we read, and spares the XML parser all others, which are most of an export.
 * Each element is handed over by itself, so a damaged one cannot take its neighbours with it.
 */
export class Sieve {
  private place: 'prolog' | 'root' | 'correlation' | 'end' = 'prolog';
  private isInComment = false;
  private prologLength = 0;
  /** The wanted element that is being collected. */
  private element: string | null = null;
  private readonly listeners: Listeners;

  constructor(listeners: Listeners) {
    this.listeners = listeners;
  }

  get hasSeenRoot(): boolean {
    return this.place !== 'prolog';
  }

  /** `text` must not end inside a tag. */
  write(text: string): void {
    let uncollected = this.isInComment ? this.endOfComment(text, 0) : 0;
    for (
      let at = text.indexOf('<', uncollected);
      at >= 0;
      at = text.indexOf('<', Math.max(at + 1, uncollected))
    ) {
      if (this.place === 'prolog') this.refuseOtherRoot(matchAt(ELEMENT, text, at)?.[1]);
      const isRecord = isAt(RECORD, text, at);
      if (!isRecord && !isAt(LANDMARK, text, at)) continue;

      this.collect(text, uncollected, at);
      const tag = isRecord ? 'Record' : matchAt(LANDMARK, text, at)?.[1];
      uncollected = tag === undefined ? this.endOfComment(text, at + '<!--'.length) : at;
      if (tag !== undefined) this.meet(tag, text, at);
    }
    this.collect(text, uncollected, text.length);
    if (this.place === 'prolog' && (this.prologLength += text.length) > MAX_PROLOG)
      throw new ExportError('foreign');
  }

  end(): void {
    if (this.place !== 'end') throw new ExportError(this.hasSeenRoot ? 'truncated' : 'foreign');
  }

  private refuseOtherRoot(name: string | undefined): void {
    if (name === undefined || name === 'HealthData') return;
    throw new ExportError(name === 'ClinicalDocument' ? 'clinical' : 'foreign');
  }

  private endOfComment(text: string, from: number): number {
    const close = text.indexOf('-->', from);
    this.isInComment = close < 0;
    return close < 0 ? text.length : close + '-->'.length;
  }

  private collect(text: string, from: number, to: number): void {
    if (this.element !== null && this.element.length < MAX_ELEMENT) this.element += text.slice(from, to);
  }

  private meet(tag: string, text: string, at: number): void {
    if (this.element !== null) this.listeners.onElement(this.element);
    this.element = null;

    if (tag === 'Record' || tag === 'Workout' || tag === 'ActivitySummary') {
      // A correlation's records are repeats of top-level ones.
      if (this.place === 'correlation' && tag === 'Record') return;
      this.move('root', 'root');
      if (tag === 'Record') this.meetRecord(text, at);
      else if (tag === 'Workout') this.element = '';
    } else if (tag === 'ExportDate') {
      this.listeners.onExportDate(matchAt(VALUE, text, at + 1)?.[1] ?? '');
    } else if (tag === 'HealthData') {
      this.move('prolog', matchAt(EMPTY_ELEMENT, text, at + 1) ? 'end' : 'root');
      this.listeners.onLocale(matchAt(LOCALE, text, at + 1)?.[1] ?? '');
    } else if (tag === 'Correlation')
      this.move('root', matchAt(EMPTY_ELEMENT, text, at + 1) ? 'root' : 'correlation');
    else if (tag === '/Correlation') this.move('correlation', 'root');
    else this.move('root', 'end');
  }

  private move(from: Sieve['place'], to: Sieve['place']): void {
    if (this.place !== from) throw new ExportError('damaged');
    this.place = to;
  }

  private meetRecord(text: string, at: number): void {
    const hasType = isAt(TYPE_START, text, at);
    const typeAt = TYPE_START.lastIndex;
    if (!hasType || isAt(WANTED_TYPE, text, typeAt)) this.element = '';
    else if (isAt(HEART_RATE_TYPE, text, typeAt)) {
      const stamp = matchAt(END_DATE, text, text.indexOf('endDate=', at))?.[1];
      if (stamp !== undefined) this.listeners.onHeartRate(stamp);
    }
  }
}
