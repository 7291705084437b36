import { openCatalogue, type Catalogue } from '@health-trends/core/foods';
import { readTables } from './readTables';

let loading: Promise<Catalogue> | undefined;

/** Reads the food tables on first use, so that launch does not pay for them. A failed read is tried again. */
export const loadCatalogue = (): Promise<Catalogue> =>
  (loading ??= readTables()
    .then(openCatalogue)
    .catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
