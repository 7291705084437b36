import type { ExportElement } from './element';

const attribute = (name: string, isKept = true) => `\\s+${name}="${isKept ? '([^"]*)' : '[^"]*'}"`;
const optional = (pattern: string) => `(?:${pattern})?`;

/** A record's opening tag, with the attributes in the order in which Health writes them. */
const OPENING_TAG = new RegExp(
  [
    '^<Record',
    attribute('type'),
    attribute('sourceName'),
    optional(attribute('sourceVersion', false)),
    optional(attribute('device')),
    optional(attribute('unit')),
    optional(attribute('creationDate', false)),
    attribute('startDate'),
    attribute('endDate'),
    attribute('value'),
    '\\s*(/?)>',
  ].join(''),
);

const NO_STATISTICS: ExportElement['statistics'] = [];

/** Reads a record that is spelled the usual way, as nearly all are, far faster than the XML parser. Else null. */
export function plainRecordOf(xml: string): ExportElement | null {
  const match = OPENING_TAG.exec(xml);
  if (match === null) return null;
  const hasChildren = match[8] === '';
  if (hasChildren && (xml.includes('HKWasUserEntered') || !xml.includes('</Record>'))) return null;
  // Destructuring would go through an iterator, which takes longer than the match.
  const attributes = {
    type: match[1],
    sourceName: match[2],
    device: match[3],
    unit: match[4],
    startDate: match[5],
    endDate: match[6],
    value: match[7],
  };
  return { name: 'Record', attributes, wasUserEntered: false, statistics: NO_STATISTICS };
}
