import { useEffect, useState } from 'react';
import {
  createAppStores,
  startAppStores,
  type AppStores,
} from '../stores/createAppStores';
import { logHandledError } from '../utils/logging';
import type { Services } from '../services/Services';

type LaunchState =
  | { status: 'launching' }
  | { status: 'ready'; stores: AppStores }
  | { status: 'failed'; error: unknown };

/** Creates the stores, runs them while mounted, and hides the splash screen. */
export function useAppLaunch(services: Services): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'launching' });

  useEffect(() => {
    createAppStores(services).then(
      (stores) => setState({ status: 'ready', stores }),
      (error: unknown) => {
        logHandledError(error);
        setState({ status: 'failed', error });
      },
    );
  }, [services]);

  useEffect(() => {
    if (state.status !== 'launching') {
      services.systemControls.hideSplashScreen().catch(logHandledError);
    }
    return state.status === 'ready' ? startAppStores(state.stores) : undefined;
  }, [services, state]);

  return state;
}
