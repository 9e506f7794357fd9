import {
  compareStructural,
  makeAutoObservable,
  observableRef,
  runInAction,
} from 'mobx';
import { logHandledError } from '../utils/logging';
import type { PreferenceStore } from './PreferenceStore';
import type { SubscriptionStore } from './subscription/SubscriptionStore';
import type { Database } from '../database/Database';
import type { Profile } from '../types/records';
import type { Unsubscribe } from '../types/tasks';

interface Dependencies {
  database: Database;
  preferenceStore: PreferenceStore;
  subscriptionStore: SubscriptionStore;
}

/** The people whose records the app keeps, and which of them is selected. */
export class ProfileStore {
  /** Oldest first. */
  profiles: Profile[] = [];

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(
      this,
      { dependencies: false, profiles: observableRef },
      { autoBind: true },
    );
  }

  /** `undefined` only while there is no profile. */
  get selectedProfile(): Profile | undefined {
    const { selectedProfileId } = this.dependencies.preferenceStore.values;
    return this.findProfile(selectedProfileId) ?? this.profiles[0];
  }

  findProfile(profileId: string | null): Profile | undefined {
    return this.profiles.find(({ id }) => id === profileId);
  }

  async load(): Promise<void> {
    const profiles = await this.dependencies.database.profiles.listLive();
    runInAction(() => {
      if (!compareStructural(profiles, this.profiles)) {
        this.profiles = profiles;
      }
    });
  }

  /** Follows changes made by sync, a restore or a deletion. */
  start(): Unsubscribe {
    return this.dependencies.database.addChangeListener(() => {
      this.load().catch(logHandledError);
    });
  }

  selectProfile(profileId: string): void {
    this.dependencies.preferenceStore.updateInBackground({
      selectedProfileId: profileId,
    });
  }

  /** Creates and selects a profile. Only the first one is free. */
  async createProfile(name: string): Promise<Profile> {
    if (this.profiles.length > 0) {
      this.dependencies.subscriptionStore.assertAllowed('extraProfile');
    }
    const profile = await this.dependencies.database.profiles.create(name);
    await this.load();
    this.selectProfile(profile.id);
    return profile;
  }

  async renameProfile(profileId: string, name: string): Promise<void> {
    await this.dependencies.database.profiles.rename(profileId, name);
    await this.load();
  }
}
