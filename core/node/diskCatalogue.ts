// Outside core/src, which also runs where Node does not.
import { readFileSync } from 'node:fs';
import { openCatalogue, type Catalogue } from '../src/foods';

let catalogue: Catalogue | undefined;

/** The catalogue for the server, the command line and tests. The tables are read on first use. */
export const diskCatalogue = (): Catalogue =>
  (catalogue ??= openCatalogue(readFileSync(require.resolve('@health-trends/core/foods.txt'), 'utf8')));
