import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button } from '@/components/Button';
import { Failure } from '@/layouts/Failure.layout';
import { useRootNavigation } from '@/routes';

function ScreenFailure({ resetErrorBoundary }: FallbackProps) {
  const navigation = useRootNavigation();
  return (
    <Failure
      icon={TriangleAlert}
      title="This screen ran into a problem"
      message="Your meals and reports are safe."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
      {navigation.canGoBack() && <Button label="Go back" variant="tertiary" onPress={navigation.goBack} />}
    </Failure>
  );
}

/** A crash stays inside its screen, and shows a way back. */
export const guardScreen = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>
);
