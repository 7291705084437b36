import { studentt } from 'jstat';

/** How many standard errors chance alone exceeds, in either direction, at this rate. */
export const criticalValue = (rate: number, freedom: number): number => studentt.inv(1 - rate / 2, freedom);
