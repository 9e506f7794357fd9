import type { Database } from '../../database/Database';
import type { Preferences } from '../../types/preferences';
import type { Check } from '../../types/records';
import type { PreferenceStore } from '../PreferenceStore';

const REUSE_WINDOW_MS = 60 * 60 * 1000;

interface Dependencies {
  database: Database;
  preferenceStore: PreferenceStore;
}

/** Remembers, per profile, the Check that a capture created by itself. */
export class AutomaticChecks {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns `null` 60 minutes after its last capture, or once it is gone. */
  async findReusable(profileId: string): Promise<Check | null> {
    const entry = this.entries[profileId];
    if (
      !entry ||
      Math.abs(Date.now() - entry.lastCapturedAtMs) >= REUSE_WINDOW_MS
    ) {
      return null;
    }
    const check = await this.dependencies.database.checks.get(entry.checkId);
    return check?.profileId === profileId ? check : null;
  }

  saveEntry(profileId: string, checkId: string): void {
    this.writeEntries({
      ...this.entries,
      [profileId]: { checkId, lastCapturedAtMs: Date.now() },
    });
  }

  /** Restarts the reuse window of `checkId`, if it is an automatic Check. */
  recordCapture(checkId: string): void {
    for (const [profileId, entry] of Object.entries(this.entries)) {
      if (entry.checkId === checkId) {
        this.saveEntry(profileId, checkId);
      }
    }
  }

  deleteEntry(profileId: string): void {
    const entries = { ...this.entries };
    delete entries[profileId];
    this.writeEntries(entries);
  }

  private get entries(): Preferences['automaticChecks'] {
    return this.dependencies.preferenceStore.values.automaticChecks;
  }

  private writeEntries(automaticChecks: Preferences['automaticChecks']): void {
    this.dependencies.preferenceStore.updateInBackground({ automaticChecks });
  }
}
