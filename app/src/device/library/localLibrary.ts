import type { Clock } from '../clock/clock.types';
import type { Library } from './library.types';

export const createLocalLibrary = (_clock: Clock): Library => ({});
