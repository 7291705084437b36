import { InboxScreen } from '@/screens/inbox/Inbox.screen';
import { Stack } from './stack';

export const scanScreens = (
  <Stack.Screen name="Inbox" getComponent={() => InboxScreen} options={{ title: 'Auto-scan Inbox' }} />
);
