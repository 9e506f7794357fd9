import { autorun, when } from 'mobx';
import { AnnotateStore } from '../../../src/stores/annotations/AnnotateStore';
import { CompareStore } from '../../../src/stores/compare/CompareStore';
import { readNarrationSource } from '../../../src/stores/narration/narrationSource';
import { NarrationStore } from '../../../src/stores/narration/NarrationStore';
import { MediaActionStore } from '../../../src/stores/records/MediaActionStore';
import { ReportStore } from '../../../src/stores/report/ReportStore';
import { ProfileRecordsStore } from '../../../src/stores/settings/ProfileRecordsStore';
import {
  FeatureLockedError,
  type PlusFeature,
} from '../../../src/stores/subscription/tiers';
import { buildJpeg } from '../../builders/buildJpeg';
import { createTestStores } from '../../support/createTestStores';
import { silenceWarnings } from '../../support/silenceWarnings';
import type { Tier } from '../../../dev/standIns/standInSettings';

beforeEach(() => {
  silenceWarnings();
});

/** Returns stores with one photo. Offline, the latest lookup has failed. */
async function createUser(tier: Tier, isOffline: boolean) {
  const stores = await createTestStores({ tier });
  stores.configure({ storeStatus: isOffline ? 'offline' : 'online' });
  stores.wifiNetwork.configure({ network: isOffline ? 'none' : 'home' });
  await stores.subscriptionStore.load();
  await stores.subscriptionStore.refresh();
  const check = await stores.database.checks.create({
    profileId: stores.profile.id,
  });
  const photo = await stores.mediaFiles.addPhoto({
    bytes: buildJpeg(),
    checkId: check.id,
    side: 'left',
    source: 'live',
  });
  return { ...stores, check, photo };
}

type User = Awaited<ReturnType<typeof createUser>>;

/** Uses a feature through its store, and returns whether that had its effect. */
type FeatureDriver = (user: User) => Promise<boolean>;

function ignoreLockedError(error: unknown) {
  if (!(error instanceof FeatureLockedError)) {
    throw error;
  }
}

/** Speaks for two seconds, unless `recording` is refused first. */
async function completeRecording(
  { audioRecorder, microphoneStore }: User,
  recording: Promise<void>,
) {
  const dispose = when(
    () => microphoneStore.status === 'recording',
    () =>
      setImmediate(() => {
        audioRecorder.advanceTo(2000);
        microphoneStore.stop();
      }),
  );
  await recording.catch(ignoreLockedError).finally(dispose);
}

const PLUS_DRIVERS: Record<PlusFeature, FeatureDriver> = {
  async extraProfile({ profileStore }) {
    await profileStore.createProfile('Leo').catch(ignoreLockedError);
    return profileStore.profiles.length === 2;
  },
  async annotation(user) {
    const store = new AnnotateStore(user, user.photo.id);
    await store.open();
    return store.editor !== undefined;
  },
  async voiceNote(user) {
    const owner = { checkId: user.check.id };
    await completeRecording(user, user.voiceRecorderStore.record(owner));
    return (await user.database.voiceNotes.listByOwner(owner)).length === 1;
  },
  async comparison(user) {
    return !new CompareStore(user, { profileId: user.profile.id }).isLocked;
  },
  async narration(user) {
    const source = await readNarrationSource(user.database, user.photo.id);
    const store = new NarrationStore(user, source!);
    await completeRecording(user, store.record());
    return store.phase === 'preview';
  },
  async report(user) {
    const store = new ReportStore(user, user.check.id);
    const dispose = autorun(() => store.selection.request);
    await when(() => store.selection.request !== null);
    await store.share().catch(ignoreLockedError).finally(dispose);
    return user.shareSheet.receivedFiles.length === 1;
  },
  async sync({ syncStore }) {
    await syncStore.enable().catch(ignoreLockedError);
    return syncStore.isActive;
  },
};

const FREE_DRIVERS: Record<string, FeatureDriver> = {
  async sharing(user) {
    await new MediaActionStore(user).open('share', [user.photo.id]);
    return user.shareSheet.receivedFiles.length === 1;
  },
  async backup({ backupStore, documentPicker }) {
    await backupStore.saveBackup();
    return documentPicker.receivedFiles.length === 1;
  },
  async deletion(user) {
    await new ProfileRecordsStore(user, user.profile.id).deleteProfile();
    return (await user.database.media.count({})) === 0;
  },
};

describe.each([
  { tier: 'free', isOffline: false, hasPlus: false },
  { tier: 'paid', isOffline: false, hasPlus: true },
  { tier: 'lapsed', isOffline: false, hasPlus: false },
  { tier: 'free', isOffline: true, hasPlus: false },
  { tier: 'paid', isOffline: true, hasPlus: true },
  { tier: 'lapsed', isOffline: true, hasPlus: false },
] as const)(
  'tier $tier, offline: $isOffline',
  ({ tier, isOffline, hasPlus }) => {
    it.each(Object.entries(PLUS_DRIVERS))(
      `${hasPlus ? 'allows' : 'locks'} %s`,
      async (_feature, driveFeature) => {
        expect(await driveFeature(await createUser(tier, isOffline))).toBe(
          hasPlus,
        );
      },
    );

    it.each(Object.entries(FREE_DRIVERS))(
      'allows %s',
      async (_feature, driveFeature) => {
        expect(await driveFeature(await createUser(tier, isOffline))).toBe(
          true,
        );
      },
    );
  },
);
