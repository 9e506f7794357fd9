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

/**
 * Android mounts the app again in the same runtime when it replaces the
 * Activity, and two sets of stores must never write to one library.
 */
const storesByServices = new WeakMap<Services, Promise<AppStores>>();

function getAppStores(services: Services): Promise<AppStores> {
  const stores = storesByServices.get(services) ?? createAppStores(services);
  storesByServices.set(services, stores);
  return stores;
}

/** Creates the stores, runs them while mounted, and hides the splash screen. */
export function useAppLaunch(services: Services): LaunchState {
  const [state, setState] = useState<LaunchState>({ status: 'launching' });

  useEffect(() => {
    getAppStores(services).then(
      (stores) => setState({ status: 'ready', stores }),
      (error: unknown) => {
        logHandledError(error);
        storesByServices.delete(services);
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
