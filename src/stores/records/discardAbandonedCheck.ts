import { CheckDraftFile } from './CheckDraftFile';
import type { AppStores } from '../createAppStores';

/** Runs at launch, for an untouched new Check that was open when the app ended. */
export async function discardAbandonedCheck({
  database,
  fileStorage,
  preferenceStore,
}: Pick<
  AppStores,
  'database' | 'fileStorage' | 'preferenceStore'
>): Promise<void> {
  const checkId = preferenceStore.values.discardableCheckId;
  if (checkId === null) {
    return;
  }
  const draft = await new CheckDraftFile(fileStorage, checkId).read();
  if (Object.keys(draft).length === 0) {
    await database.filing.discardEmptyCheck(checkId);
  }
  await preferenceStore.update({ discardableCheckId: null });
}
