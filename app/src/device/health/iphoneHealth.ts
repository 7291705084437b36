import * as library from '@kingstinct/react-native-healthkit';
import type { Clock } from '../clock/clock.types';
import type { HealthDevice } from './health.types';
import { createHealthKitDevice } from './healthKit/device';

export const createIphoneHealth = (clock: Clock): HealthDevice =>
  createHealthKitDevice(library, () => clock.calendar());
