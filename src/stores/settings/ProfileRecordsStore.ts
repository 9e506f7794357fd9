import { LiveQuery } from '../queries/LiveQuery';
import { showUndoMessage } from '../records/showUndoMessage';
import type { Database } from '../../database/Database';
import type { ProfileCounts } from '../../types/summaries';
import type { SnackbarStore } from '../SnackbarStore';

interface Dependencies {
  database: Database;
  snackbarStore: SnackbarStore;
}

/** Phone keyboards capitalize, add spaces and substitute curly apostrophes. */
function normalizeName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()
    .toUpperCase();
}

export function isSameName(typedName: string, profileName: string): boolean {
  return normalizeName(typedName) === normalizeName(profileName);
}

/** What one profile holds, and its deletion. */
export class ProfileRecordsStore {
  readonly counts: LiveQuery<ProfileCounts>;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly profileId: string,
  ) {
    const { database } = dependencies;
    this.counts = new LiveQuery(database, () =>
      database.profiles.getCounts(profileId),
    );
  }

  /** Deletes the profile with all its records, and offers Undo. */
  async deleteProfile(): Promise<void> {
    const { database, snackbarStore } = this.dependencies;
    await snackbarStore.runOrReport(
      'Couldn’t delete the profile. Nothing was changed.',
      async () => {
        const deletionId = await database.deletions.deleteProfile(
          this.profileId,
        );
        showUndoMessage(snackbarStore, 'Profile deleted', () =>
          database.deletions.restore(deletionId),
        );
      },
    );
  }
}
