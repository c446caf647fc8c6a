export const MAX_STAGE_COUNT = 100;
export const MAX_SET_COUNT = 500;
export const MAX_SHORT_TEXT_LENGTH = 120;
export const MAX_EMERGENCY_TEXT_LENGTH = 200;
export const MIN_DURATION_SECONDS = 60;
export const MAX_DURATION_SECONDS = 36_000;
export const MIN_EXTENSION_SECONDS = 60;
export const MAX_EXTENSION_SECONDS = 3600;
export const UNDO_TIMEOUT_MS = 120_000;
export const SCREEN_SILENCE_TIMEOUT_MS = 15_000;
/** Of a sign-in code and of a pair code. */
export const CODE_LIFETIME_MS = 600_000;
