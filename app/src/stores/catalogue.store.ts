import type { Catalogue } from '@health-trends/core/foods';
import { useEffect } from 'react';
import { loadCatalogue } from '@/device/foods/loadCatalogue';
import { createStore } from './createStore';

interface CatalogueState {
  /** Null until the tables are read. */
  catalogue: Catalogue | null;
  hasFailed: boolean;
}

const useCatalogueState = createStore<CatalogueState>({ catalogue: null, hasFailed: false });

function load(): void {
  const { catalogue: loaded, hasFailed } = useCatalogueState.getState();
  if (loaded) return;
  if (hasFailed) useCatalogueState.setState({ hasFailed: false });
  loadCatalogue().then(
    (catalogue) => useCatalogueState.setState({ catalogue }),
    () => useCatalogueState.setState({ hasFailed: true }),
  );
}

/** The food catalogue, read when the first screen that needs it mounts. */
export function useCatalogue(): CatalogueState & { retry: () => void } {
  useEffect(load, []);
  return { ...useCatalogueState(), retry: load };
}
