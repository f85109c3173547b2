import type { ReactElement, ReactNode } from 'react';

import { Header } from '@/components/common/Header';
import { useServices } from '@/components/common/hooks/useServices';
import { SafeScreen } from '@/components/common/SafeScreen';
import { ErrorBoundary } from '@/components/common/states/ErrorBoundary';
import { ErrorState } from '@/components/common/states/ErrorState';

interface AppErrorBoundaryProps {
  children: ReactNode;
  hasBackButton?: boolean;
}

/** Reports a rendering error and offers a retry. It wraps the app, and each screen so that the others stay usable. */
export function AppErrorBoundary({ children, hasBackButton = false }: AppErrorBoundaryProps): ReactElement {
  const { crashReporter, splashScreen } = useServices();

  function handleError(error: unknown): void {
    crashReporter.reportError(error);
    // After an error during start-up, the splash screen would cover the fallback.
    splashScreen.hide();
  }

  return (
    <ErrorBoundary
      onError={handleError}
      renderFallback={(retry) => (
        <SafeScreen>
          {hasBackButton && <Header title="" />}
          <ErrorState onRetry={retry} />
        </SafeScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
