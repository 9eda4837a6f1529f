const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

export const MIN_CODE_LENGTH = 6;
export const MAX_CODE_LENGTH = 9;
export const PASSWORD_LENGTH = 4;
export const MAX_NAME_CODE_POINTS = 30;

export const MAX_SLOT_COUNT = 4;
export const MAX_PARTICIPANTS = 100;
export const MAX_VIEWER_CONNECTIONS = 32;

export const MAX_MESSAGE_BYTES = 128 * 1024;
export const MAX_PHONE_MESSAGES_PER_SECOND = 200;

export const MAX_POINTS_PER_BATCH = 256;
export const MAX_POINTS_PER_STROKE = 10_000;
export const MAX_POINTS_PER_DISPLAY = 500_000;
/** Keeps a `sync`, which lists every stroke of one author, below `MAX_MESSAGE_BYTES`. */
export const MAX_STROKES_PER_AUTHOR = 2500;
export const STROKE_BATCH_INTERVAL_MS = 50;
export const MAX_CONTROL_EVENTS_PER_SECOND = 30;

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 8 * SECOND_MS;
export const OFFER_TIMEOUT_MS = 5 * SECOND_MS;
export const APPROVAL_TIMEOUT_MS = MINUTE_MS;
export const RESERVATION_TIMEOUT_MS = MINUTE_MS;
export const PASSWORD_ROTATION_INTERVAL_MS = 10 * MINUTE_MS;
