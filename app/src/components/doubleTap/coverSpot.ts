import type { CoverSpot } from './coverSpot.types';

/** Only a browser needs this. */
export const coverSpot: CoverSpot = () => undefined;
