import dayjs from 'dayjs';
import { autorun, when } from 'mobx';
import { ReportStore } from '../../../src/stores/report/ReportStore';
import { buildJpeg } from '../../builders/buildJpeg';
import type { TestStores } from '../../support/createTestStores';

const stopCallbacks: (() => void)[] = [];

afterEach(() => stopCallbacks.splice(0).forEach((stop) => stop()));

export async function addCheck(
  { database, mediaFiles, profile }: TestStores,
  {
    profileId = profile.id,
    daysAgo = 0,
    photoCount = 1,
    bytes = buildJpeg(),
    notes = '',
    details = '',
  } = {},
) {
  const date = dayjs().subtract(daysAgo, 'day');
  const checkedAt = date.toISOString();
  const { id: checkId } = await database.checks.create({
    profileId,
    checkedAt,
  });
  await database.checks.update(checkId, { notes, details });
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    const capturedAt = date.add(index, 'second').toISOString();
    photos.push(
      await mediaFiles.addPhoto({
        bytes,
        checkId,
        capturedAt,
        side: 'right',
        source: 'live',
      }),
    );
  }
  return { checkId, photos, photoIds: photos.map(({ id }) => id) };
}

export function waitForSource({ selection }: ReportStore) {
  return when(() => selection.source.value !== undefined);
}

/** Returns a loaded store that is observed, as it is by its screen. */
export async function openReport(stores: TestStores, checkId: string) {
  const store = new ReportStore(stores, checkId);
  stopCallbacks.push(autorun(() => store.selection.request));
  await waitForSource(store);
  return store;
}
