import { systemCalendar } from '@health-trends/core/time';
import type { Clock } from './clock.types';

export const iphoneClock: Clock = { now: () => Date.now(), calendar: () => systemCalendar };
