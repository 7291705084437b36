import * as library from '@kingstinct/react-native-healthkit';
import type { HealthDevice } from './health.types';
import { createHealthKitDevice } from './healthKit/device';

export const createIphoneHealth = (): HealthDevice => createHealthKitDevice(library);
