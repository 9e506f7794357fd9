import dayjs from 'dayjs';
import { v4 as createUuid } from 'uuid';
import {
  DEMO_ANNOTATIONS,
  EARLIER_DEMO_CHECKS,
  LATEST_DEMO_CHECK,
} from './demoChecks';
import { createDemoAudio, loadStills, writeDemoVideo } from './demoFiles';
import type { DemoCheck } from './demoChecks';
import type { SeedContext } from './seedData';
import type { Media, Timestamp } from '../../src/types/records';

const VOICE_NOTE_DURATION_MS = 6000;

/** Counts from the latest 19:20 that has passed, so no time is in the future. */
function getDemoTime(daysAgo: number, seconds = 0): Timestamp {
  return dayjs(Date.now())
    .subtract(19.5, 'hour')
    .startOf('day')
    .subtract(daysAgo, 'day')
    .hour(19)
    .minute(20)
    .add(seconds, 'second')
    .toISOString();
}

/** Adds the profile Leo, and three weeks of Checks for him and for Mia. */
export async function addDemoData(
  { database, mediaFiles, fileStorage, videoCodec }: SeedContext,
  miaId: string,
): Promise<void> {
  const stills = await loadStills();
  const leo = await database.profiles.create('Leo');
  let photoCount = 0;

  async function addCheck(demo: DemoCheck): Promise<Media[]> {
    const { title, daysAgo, sides, notes = '', details = '' } = demo;
    const check = await database.checks.create({
      profileId: demo.profileName === 'Mia' ? miaId : leo.id,
      title,
      checkedAt: getDemoTime(daysAgo),
    });
    await database.checks.update(check.id, { notes, details });
    return Promise.all(
      sides.map((side, index) =>
        mediaFiles.addPhoto({
          bytes: stills[photoCount++ % stills.length],
          checkId: check.id,
          side,
          source: 'live',
          capturedAt: getDemoTime(daysAgo, index * 30),
        }),
      ),
    );
  }

  const [photos] = await Promise.all(
    [LATEST_DEMO_CHECK, ...EARLIER_DEMO_CHECKS].map(addCheck),
  );
  const { id: annotatedId, checkId } = photos[3];
  await database.annotations.replaceForMedia(
    annotatedId,
    DEMO_ANNOTATIONS.map((draft) => ({ ...draft, id: createUuid() })),
  );

  const videoPath = mediaFiles.createTemporaryPath('mp4');
  await writeDemoVideo(videoCodec, stills[5], videoPath);
  await mediaFiles.addVideo({
    path: videoPath,
    checkId,
    side: 'right',
    source: 'live',
    capturedAt: getDemoTime(0, 100),
  });

  const audioPath = mediaFiles.createTemporaryPath('m4a');
  const audio = await createDemoAudio(VOICE_NOTE_DURATION_MS);
  await fileStorage.writeFile(audioPath, audio);
  await mediaFiles.addVoiceNote({
    owner: { checkId },
    path: audioPath,
    durationMs: VOICE_NOTE_DURATION_MS,
  });
}
