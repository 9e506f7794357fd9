/** Text limits count Unicode code points, as the server does. */
export const MAX_PROFILE_NAME_LENGTH = 40;
export const MAX_CHECK_TITLE_LENGTH = 60;
export const MAX_CHECK_TEXT_LENGTH = 2000;
export const MAX_ANNOTATION_TEXT_LENGTH = 500;

export const MAX_VOICE_NOTE_DURATION_MS = 300_000;
export const DELETED_RETENTION_DAYS = 30;
