import { ErrorBoundary } from 'react-error-boundary';
import { useAppLaunch } from '../hooks/useAppLaunch';
import { AppStoresContext } from '../hooks/useAppStores';
import { FailureScreen } from '../screens/Failure/FailureScreen';
import { NavigationRoot } from './NavigationRoot';
import type { Services } from '../services/Services';
import type { JSX } from 'react';
import type { FallbackProps } from 'react-error-boundary';

interface AppLauncherProps {
  services: Services;
  /** Must remount this component. */
  onRetry: () => void;
}

function CrashFallback({
  error,
  resetErrorBoundary,
}: FallbackProps): JSX.Element {
  return (
    <FailureScreen
      kind="crash"
      error={error}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

/** Shows the app once its library is open, or why it could not be opened. */
export function AppLauncher({
  services,
  onRetry,
}: AppLauncherProps): JSX.Element | null {
  const launch = useAppLaunch(services);
  if (launch.status === 'launching') {
    return null;
  }
  if (launch.status === 'failed') {
    return (
      <FailureScreen kind="launch" error={launch.error} onRetry={onRetry} />
    );
  }
  return (
    <AppStoresContext value={launch.stores}>
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <NavigationRoot />
      </ErrorBoundary>
    </AppStoresContext>
  );
}
