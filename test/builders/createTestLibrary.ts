import { v4 as createUuid } from 'uuid';
import { openDatabase } from '../../src/database/Database';
import { MediaFiles } from '../../src/media/library/MediaFiles';
import { createTestSqlDatabase } from '../fakes/createTestSqlDatabase';
import { FakeFileStorage } from '../fakes/FakeFileStorage';
import { buildJpeg } from './buildJpeg';
import type { SqlJsDatabase } from '../../dev/standIns/SqlJsDatabase';
import type { VoiceNoteOwner } from '../../src/database/repositories/VoiceNoteRepository';
import type { NewMedia } from '../../src/media/library/newFiles';
import type { VideoCodec } from '../../src/services/VideoCodec';

interface TestLibraryOptions {
  sqlDatabase?: SqlJsDatabase;
  fileStorage?: FakeFileStorage;
  videoCodec?: Pick<VideoCodec, 'extractFrame' | 'readMetadata'>;
}

type MediaOptions = Partial<NewMedia> & { checkId: string };

/** Reads every file as the same two-second video. */
const CONSTANT_VIDEO_CODEC = {
  extractFrame: async () => buildJpeg(),
  readMetadata: async () => ({
    width: 32,
    height: 32,
    durationMs: 2000,
    frameRate: 30,
    createdAt: null,
  }),
};

/**
 * Opens a real database and `MediaFiles`, with shortcuts that fill them.
 * Passing an earlier library as `options` launches the app again on its data.
 */
export async function createTestLibrary(options: TestLibraryOptions = {}) {
  const {
    fileStorage = new FakeFileStorage(),
    videoCodec = CONSTANT_VIDEO_CODEC,
  } = options;
  const sqlDatabase = options.sqlDatabase ?? (await createTestSqlDatabase());
  const database = await openDatabase(sqlDatabase);
  const mediaFiles = new MediaFiles({ database, fileStorage, videoCodec });
  await mediaFiles.recover();

  async function writeTemporaryFile(extension: string) {
    const path = mediaFiles.createTemporaryPath(extension);
    await fileStorage.writeFile(path, new TextEncoder().encode(createUuid()));
    return path;
  }

  /** Without `profileId`, uses the first profile, creating "Mia" if needed. */
  async function addCheck(
    fields: { profileId?: string; title?: string; checkedAt?: string } = {},
  ) {
    const [firstProfile] = await database.profiles.listLive();
    const profileId =
      fields.profileId ??
      (firstProfile ?? (await database.profiles.create('Mia'))).id;
    return database.checks.create({ ...fields, profileId });
  }

  function addPhoto({
    bytes = buildJpeg(),
    ...fields
  }: MediaOptions & { bytes?: Uint8Array }) {
    return mediaFiles.addPhoto({
      side: 'right',
      source: 'live',
      bytes,
      ...fields,
    });
  }

  async function addVideo(
    fields: MediaOptions & { id?: string; path?: string },
  ) {
    const path = fields.path ?? (await writeTemporaryFile('mp4'));
    return mediaFiles.addVideo({
      side: 'right',
      source: 'live',
      ...fields,
      path,
    });
  }

  async function addVoiceNote(owner: VoiceNoteOwner, durationMs = 4000) {
    const path = await writeTemporaryFile('m4a');
    return mediaFiles.addVoiceNote({ owner, path, durationMs });
  }

  return {
    sqlDatabase,
    fileStorage,
    videoCodec,
    database,
    mediaFiles,
    writeTemporaryFile,
    addCheck,
    addPhoto,
    addVideo,
    addVoiceNote,
  };
}

export type TestLibrary = Awaited<ReturnType<typeof createTestLibrary>>;
