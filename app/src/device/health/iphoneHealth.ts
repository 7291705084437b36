import type { HealthDevice } from './health.types';

export declare function createIphoneHealth(): HealthDevice;
