import { CaptureSheet } from '@/screens/meals/Capture.sheet';
import { ReviewSheet } from '@/screens/meals/Review.sheet';
import { AS_SHEET, Stack } from './stack';

/** Capture is replaced by Review, so that closing Review leads straight back. */
export const mealScreens = (
  <Stack.Group screenOptions={AS_SHEET}>
    <Stack.Screen name="Capture" getComponent={() => CaptureSheet} />
    <Stack.Screen name="Review" getComponent={() => ReviewSheet} />
  </Stack.Group>
);
