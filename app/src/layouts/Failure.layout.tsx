import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';

interface FailureProps extends ComponentProps<typeof EmptyState> {
  /** In the words of whatever failed, so it comes last and can be copied. */
  cause?: string;
}

/** Stands in for a whole screen. */
export function Failure({ cause, ...state }: FailureProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center px-4"
      contentContainerStyle={{ paddingTop: top, paddingBottom: bottom + 16 }}
    >
      <EmptyState {...state} />
      {cause && (
        <Text variant="caption" selectable className="px-4 text-center">
          {cause}
        </Text>
      )}
    </ScrollView>
  );
}
