import { useState } from 'react';
import { useAppStores } from './useAppStores';
import type { AppStores } from '../stores/createAppStores';

/**
 * Creates a store that lives as long as the calling component. Give the
 * component a `key` when the store's arguments can change.
 */
export function useScreenStore<Store>(
  createStore: (stores: AppStores) => Store,
): Store {
  const stores = useAppStores();
  const [store] = useState(() => createStore(stores));
  return store;
}
