const SIDES = ['left', 'right', 'other'];

const SYNC_COLUMNS = `
  id TEXT PRIMARY KEY NOT NULL,
  updatedAtMs INTEGER NOT NULL,
  updatedBy TEXT NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0,
  deletionId TEXT,
  deletedAt TEXT,
  isPurged INTEGER NOT NULL DEFAULT 0,
  changeCount INTEGER NOT NULL DEFAULT 0,
  isPending INTEGER NOT NULL DEFAULT 0,
  isOnServer INTEGER NOT NULL DEFAULT 0,
  syncError TEXT,
  backupCreatedAtMs INTEGER`;

const FILE_COLUMNS = `
  filePath TEXT,
  fileSize INTEGER NOT NULL,
  fileSha256 TEXT NOT NULL,
  needsUpload INTEGER NOT NULL DEFAULT 0`;

/** There are no foreign keys, because sync may store a child first. */
const TABLES = [
  'CREATE TABLE installation (id TEXT NOT NULL)',
  `CREATE TABLE profile (${SYNC_COLUMNS},
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL)`,
  `CREATE TABLE check_record (${SYNC_COLUMNS},
    profileId TEXT NOT NULL,
    title TEXT NOT NULL,
    checkedAt TEXT NOT NULL,
    notes TEXT NOT NULL,
    details TEXT NOT NULL,
    leftCount INTEGER NOT NULL DEFAULT 0,
    rightCount INTEGER NOT NULL DEFAULT 0,
    otherCount INTEGER NOT NULL DEFAULT 0)`,
  `CREATE TABLE media (${SYNC_COLUMNS}, ${FILE_COLUMNS},
    checkId TEXT NOT NULL,
    side TEXT NOT NULL,
    type TEXT NOT NULL,
    thumbPath TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    durationMs INTEGER,
    capturedAt TEXT NOT NULL,
    source TEXT NOT NULL,
    isMirrored INTEGER NOT NULL,
    liveProfileId TEXT)`,
  `CREATE TABLE annotation (${SYNC_COLUMNS},
    mediaId TEXT NOT NULL,
    kind TEXT NOT NULL,
    points TEXT NOT NULL,
    color TEXT NOT NULL,
    text TEXT,
    "order" INTEGER NOT NULL)`,
  `CREATE TABLE voice_note (${SYNC_COLUMNS}, ${FILE_COLUMNS},
    mediaId TEXT,
    checkId TEXT,
    durationMs INTEGER NOT NULL,
    createdAt TEXT NOT NULL)`,
  `CREATE TABLE device (
    id TEXT PRIMARY KEY NOT NULL,
    model TEXT NOT NULL,
    firmware TEXT NOT NULL,
    ssid TEXT NOT NULL,
    lastSeen TEXT NOT NULL,
    compatible INTEGER NOT NULL)`,
  `CREATE TABLE entitlement (
    productId TEXT NOT NULL,
    active INTEGER NOT NULL,
    expiresAt TEXT,
    lastVerified TEXT NOT NULL)`,
  `CREATE TABLE pending_recording (
    mediaId TEXT PRIMARY KEY NOT NULL,
    checkId TEXT NOT NULL,
    side TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    capturedAt TEXT NOT NULL)`,
  'CREATE TABLE incoming_file (id TEXT PRIMARY KEY NOT NULL, entry TEXT NOT NULL)',
  'CREATE TABLE obsolete_file (path TEXT PRIMARY KEY NOT NULL)',
  `CREATE TABLE sync_cursor (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    spaceId TEXT,
    since TEXT,
    checkpoint TEXT,
    lastSyncedAt TEXT)`,
];

const INDEXES = [
  ...['profile', 'check_record', 'media', 'annotation', 'voice_note'].flatMap(
    (table) => [
      `CREATE INDEX ${table}_pending ON ${table} (deleted, id) WHERE isPending = 1`,
      `CREATE INDEX ${table}_deletion ON ${table} (deletionId)
        WHERE deleted = 1 AND isPurged = 0`,
      `CREATE INDEX ${table}_error ON ${table} (id) WHERE syncError IS NOT NULL`,
    ],
  ),
  ...['media', 'voice_note'].flatMap((table) => [
    `CREATE INDEX ${table}_upload ON ${table} (id) WHERE needsUpload = 1`,
    `CREATE INDEX ${table}_download ON ${table} (id)
      WHERE filePath IS NULL AND deleted = 0`,
  ]),
  'CREATE INDEX check_by_profile ON check_record (profileId, deleted, checkedAt, id)',
  ...SIDES.map(
    (side) =>
      `CREATE INDEX check_with_${side} ON check_record (profileId, deleted, checkedAt, id)
      WHERE ${side}Count > 0`,
  ),
  'CREATE INDEX media_by_check ON media (checkId, side, type, capturedAt, id)',
  `CREATE INDEX media_by_profile ON media (liveProfileId, side, type, capturedAt, id)
    WHERE liveProfileId IS NOT NULL`,
  `CREATE INDEX media_by_time ON media (side, type, capturedAt, id)
    WHERE liveProfileId IS NOT NULL`,
  `CREATE INDEX media_without_thumbnail ON media (id)
    WHERE thumbPath IS NULL AND filePath IS NOT NULL`,
  'CREATE INDEX annotation_by_media ON annotation (mediaId)',
  'CREATE INDEX voice_note_by_media ON voice_note (mediaId)',
  'CREATE INDEX voice_note_by_check ON voice_note (checkId)',
];

/**
 * `media.liveProfileId` is the item's profile while the item, its Check and
 * that profile are all present and live, otherwise NULL. It lets one index
 * serve the Library's profile filter and its visibility rule.
 */
function buildProfileTrigger(
  name: string,
  event: string,
  condition: string,
): string {
  return `CREATE TRIGGER ${name} AFTER ${event} BEGIN
    UPDATE media SET liveProfileId = (
      SELECT profile.id FROM check_record
      JOIN profile ON profile.id = check_record.profileId
      WHERE check_record.id = media.checkId
        AND media.deleted = 0 AND check_record.deleted = 0 AND profile.deleted = 0
    ) WHERE ${condition};
  END`;
}

const IN_PROFILE =
  'checkId IN (SELECT id FROM check_record WHERE profileId = NEW.id)';

const PROFILE_TRIGGERS = [
  buildProfileTrigger('media_inserted', 'INSERT ON media', 'id = NEW.id'),
  buildProfileTrigger(
    'media_updated',
    'UPDATE OF checkId, deleted ON media',
    'id = NEW.id',
  ),
  buildProfileTrigger(
    'check_inserted',
    'INSERT ON check_record',
    'checkId = NEW.id',
  ),
  buildProfileTrigger(
    'check_updated',
    'UPDATE OF profileId, deleted ON check_record',
    'checkId = NEW.id',
  ),
  buildProfileTrigger('profile_inserted', 'INSERT ON profile', IN_PROFILE),
  buildProfileTrigger(
    'profile_updated',
    'UPDATE OF deleted ON profile',
    IN_PROFILE,
  ),
];

/** Adds the media row `NEW` to its Check's counts, or subtracts `OLD`. */
function buildCountUpdate(row: 'NEW' | 'OLD'): string {
  const operator = row === 'NEW' ? '+' : '-';
  const assignments = SIDES.map(
    (side) =>
      `${side}Count = ${side}Count ${operator} (${row}.side = '${side}')`,
  );
  return `UPDATE check_record SET ${assignments.join(', ')}
    WHERE id = ${row}.checkId AND ${row}.deleted = 0;`;
}

const RECOUNT_ASSIGNMENTS = SIDES.map(
  (side) => `${side}Count = (SELECT count(*) FROM media
      WHERE checkId = NEW.id AND side = '${side}' AND media.deleted = 0)`,
);

/** `check_record.<side>Count` is the number of live media on that side. */
const COUNT_TRIGGERS = [
  `CREATE TRIGGER count_inserted_media AFTER INSERT ON media BEGIN
    ${buildCountUpdate('NEW')}
  END`,
  `CREATE TRIGGER count_updated_media AFTER UPDATE OF checkId, side, deleted ON media BEGIN
    ${buildCountUpdate('OLD')}
    ${buildCountUpdate('NEW')}
  END`,
  `CREATE TRIGGER count_earlier_media AFTER INSERT ON check_record BEGIN
    UPDATE check_record SET ${RECOUNT_ASSIGNMENTS.join(', ')} WHERE id = NEW.id;
  END`,
];

export const CREATE_TABLES = [
  ...TABLES,
  ...INDEXES,
  ...PROFILE_TRIGGERS,
  ...COUNT_TRIGGERS,
];
