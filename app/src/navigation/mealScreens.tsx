import { CaptureSheet } from '@/screens/meals/Capture.sheet';
import { MyFoodsSheet } from '@/screens/meals/MyFoods.sheet';
import { OwnFoodSheet } from '@/screens/meals/OwnFood.sheet';
import { ReviewSheet } from '@/screens/meals/Review.sheet';
import { AS_SHEET, Stack } from './stack';

/** Capture is replaced by Review, so that closing Review leads straight back. */
export const mealScreens = (
  <Stack.Group screenOptions={AS_SHEET}>
    <Stack.Screen name="Capture" getComponent={() => CaptureSheet} />
    <Stack.Screen name="Review" getComponent={() => ReviewSheet} />
    <Stack.Screen name="MyFoods" getComponent={() => MyFoodsSheet} />
    <Stack.Screen name="OwnFood" getComponent={() => OwnFoodSheet} />
  </Stack.Group>
);
