import type { HealthType } from '@health-trends/core/model';

interface HealthTypeWording {
  /** Within a sentence. */
  name: string;
  /** As the Health app labels its switch. */
  switchName: string;
  /** Why the app reads it. */
  reason: string;
}

export const HEALTH_TYPE_WORDING: Record<HealthType, HealthTypeWording> = {
  steps: {
    name: 'steps',
    switchName: 'Steps',
    reason: 'For Activity, and for Training Load without a watch.',
  },
  activeKcal: { name: 'active energy', switchName: 'Active Energy', reason: 'For Training Load.' },
  heartRate: { name: 'heart rate', switchName: 'Heart Rate', reason: 'For your workouts’ heart rate.' },
  restingHr: {
    name: 'resting heart rate',
    switchName: 'Resting Heart Rate',
    reason: 'For Recovery, Heart and Stress Trend.',
  },
  hrv: { name: 'HRV', switchName: 'Heart Rate Variability', reason: 'For Recovery, Heart and Stress Trend.' },
  vo2max: { name: 'VO2max', switchName: 'Cardio Fitness', reason: 'For Cardio Capacity.' },
  sleep: { name: 'sleep', switchName: 'Sleep', reason: 'For Recovery and Sleep.' },
  workouts: { name: 'workouts', switchName: 'Workouts', reason: 'For Training Load and Activity.' },
  diet: {
    name: 'nutrition',
    switchName: 'Dietary Energy, Protein, Carbohydrates and Total Fat',
    reason: 'To count food from other apps, and to save your meals to Health.',
  },
  mindful: {
    name: 'mindful sessions',
    switchName: 'Mindful Minutes',
    reason:
      'Slow breathing raises HRV. With the times of your breathing exercises, the app compares those readings only with each other, so that they don’t inflate Recovery.',
  },
};
