export type CoverSpot = (spot: { x: number; y: number }, extent: { ms: number; points: number }) => void;
