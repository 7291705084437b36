// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- every project that imports this file needs the declarations
/// <reference path="./saxen.d.ts" />
import { Parser, type Attributes } from 'saxen';

export interface ExportElement {
  name: string;
  attributes: Attributes;
  wasUserEntered: boolean;
  /** A workout's own `WorkoutStatistics`, without those of the activities inside it. */
  statistics: Attributes[];
}

/** Returns a function that parses the first element of some XML, or gives null where that is malformed. */
export function elementParser(): (xml: string) => ExportElement | null {
  let element: ExportElement | null = null;
  let depth = 0;
  let isMalformed = false;

  const parser: Parser = new Parser()
    .on('openTag', (name, attributesOf) => {
      if (element === null) {
        element = { name, attributes: attributesOf(), wasUserEntered: false, statistics: [] };
      } else if (depth === 1 && name === 'MetadataEntry') {
        const { key, value } = attributesOf();
        if (key === 'HKWasUserEntered') element.wasUserEntered = value === '1';
      } else if (depth === 1 && name === 'WorkoutStatistics') {
        element.statistics.push(attributesOf());
      }
      depth++;
    })
    .on('closeTag', () => {
      if (--depth === 0) parser.stop();
    })
    .on('warn', () => {
      // A slip in an app's metadata leaves the record itself readable.
      isMalformed ||= element === null;
    })
    .on('error', () => {
      isMalformed = true;
    });

  return (xml) => {
    element = null;
    depth = 0;
    isMalformed = false;
    parser.parse(xml);
    return isMalformed ? null : element;
  };
}
