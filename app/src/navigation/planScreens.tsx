import { PaywallSheet } from '@/screens/paywall/Paywall.sheet';
import { AS_SHEET, Stack } from './stack';

export const planScreens = (
  <Stack.Screen name="Paywall" getComponent={() => PaywallSheet} options={AS_SHEET} />
);
