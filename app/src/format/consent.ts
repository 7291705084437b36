import type { UploadKind } from '@health-trends/core/model';

interface UploadWording {
  name: string;
  question: string;
  /** What leaves the phone. */
  sent: string;
}

export const UPLOADS: Record<UploadKind, UploadWording> = {
  mealPhoto: {
    name: 'Meal photos',
    question: 'Send meal photos for analysis?',
    sent: 'A smaller copy of the photo you choose, without its location or camera details. Your note stays on this iPhone.',
  },
  autoScan: {
    name: 'Auto-scan photos',
    question: 'Send new photos to find meals?',
    sent: 'A smaller copy of each new photo in your library, without its location or camera details. Photos that are not food are sent too. Screenshots are not.',
  },
  report: {
    name: 'Report figures',
    question: 'Send your daily figures for reports?',
    sent: 'Each day’s totals and scores in the report’s window, such as steps, sleep, HRV, calories, Recovery and Training Load. Also your calorie and protein targets, and your usual values from before the window. No photos, tags, notes or names.',
  },
};

export const ABOUT_UPLOADS =
  'Uploads go to this app’s server with a random install ID. The server keeps only a count of them.';
