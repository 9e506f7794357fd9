import { reaction } from 'mobx';
import { createSettings, updateSettings } from '../standInSettings';
import type { StandInSettings } from '../standInSettings';

const STORAGE_KEY = 'standInSettings';

function readSettings(): Partial<StandInSettings> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

/** Returns settings that the panel and the app share through localStorage. */
export function loadPersistedSettings(): Readonly<StandInSettings> {
  const settings = createSettings(readSettings());
  reaction(
    () => JSON.stringify(settings),
    (json) => localStorage.setItem(STORAGE_KEY, json),
  );
  window.addEventListener('storage', () =>
    updateSettings(settings, readSettings()),
  );
  return settings;
}
