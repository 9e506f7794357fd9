import { makeAutoObservable, runInAction } from 'mobx';
import { preferencesSchema, type Preferences } from '../types/preferences';
import { logHandledError } from '../utils/logging';
import type { Services } from '../services/Services';

export const PREFERENCES_KEY = 'preferences';

type Dependencies = Pick<Services, 'keyValueStorage'>;

/** The settings and the disclaimer flag, kept in async-storage. */
export class PreferenceStore {
  readonly values: Preferences = preferencesSchema.parse({});

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false },
      { autoBind: true },
    );
  }

  async load(): Promise<void> {
    const storedText =
      await this.dependencies.keyValueStorage.getItem(PREFERENCES_KEY);
    const storedValues = preferencesSchema.parse(
      JSON.parse(storedText ?? '{}'),
    );
    runInAction(() => Object.assign(this.values, storedValues));
  }

  /** Applies `changes` at once, and rejects when they could not be stored. */
  async update(changes: Partial<Preferences>): Promise<void> {
    Object.assign(this.values, changes);
    await this.dependencies.keyValueStorage.setItem(
      PREFERENCES_KEY,
      JSON.stringify(this.values),
    );
  }

  /** Like `update`, for a change whose loss is not worth an error message. */
  updateInBackground(changes: Partial<Preferences>): void {
    this.update(changes).catch(logHandledError);
  }

  async acceptDisclaimer(): Promise<void> {
    await this.update({ disclaimerAcceptedAt: new Date().toISOString() });
  }
}
