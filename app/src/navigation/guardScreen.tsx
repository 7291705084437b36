import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRootNavigation } from '@/routes';

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const navigation = useRootNavigation();
  return (
    <View className="flex-1 justify-center bg-background p-4">
      <EmptyState
        icon={TriangleAlert}
        title="This screen ran into a problem"
        message="Your meals and reports are safe."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        {navigation.canGoBack() && <Button label="Go back" variant="tertiary" onPress={navigation.goBack} />}
      </EmptyState>
    </View>
  );
}

/** A crash stays inside its screen, and shows a way back. */
export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
);
