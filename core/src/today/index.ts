export * from './dayLayout';
export * from './daySentence';
export * from './gaps';
export * from './usualNight';
export * from './workoutMeasures';
