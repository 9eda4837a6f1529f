import * as v from 'valibot';

import {
  MAX_CODE_LENGTH,
  MAX_NAME_CODE_POINTS,
  MAX_SLOT_COUNT,
  MIN_CODE_LENGTH,
  PASSWORD_LENGTH,
} from './limits';

export const uuidSchema = v.pipe(v.string(), v.uuid());

/** An opaque identifier, such as a `sessionId`, `connectionId` or `backgroundId`. */
export const identifierSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));

export const tokenSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(256));

export const codeSchema = v.pipe(
  v.string(),
  v.digits(),
  v.minLength(MIN_CODE_LENGTH),
  v.maxLength(MAX_CODE_LENGTH),
);

export const passwordSchema = v.pipe(v.string(), v.digits(), v.length(PASSWORD_LENGTH));

// Control characters and unpaired surrogates cannot be stored as text, and a bidirectional
// override would reverse the text that follows the name.
const UNSAFE_NAME_CHARACTERS = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

function normalizeName(name: string): string {
  return name.replace(/\s+/g, ' ').replace(UNSAFE_NAME_CHARACTERS, '').trim().normalize('NFC');
}

/** The name of a participant or display. Its issue messages are `empty` and `too_long`. */
export const nameSchema = v.pipe(
  v.string(),
  v.transform(normalizeName),
  v.regex(VISIBLE_CHARACTER, 'empty'),
  v.check(name => Array.from(name).length <= MAX_NAME_CODE_POINTS, 'too_long'),
);

export const roleSchema = v.picklist(['presenter', 'viewer', 'moderator']);
export type Role = v.InferOutput<typeof roleSchema>;

export const networkHintSchema = v.picklist(['lan', 'wan']);
export type NetworkHint = v.InferOutput<typeof networkHintSchema>;

export const slotSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_SLOT_COUNT),
);

export const slotCountSchema = v.picklist([1, 2, 4]);
export type SlotCount = v.InferOutput<typeof slotCountSchema>;

/** A coordinate normalized to the content rectangle. */
export const coordinateSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

/** Returns `code` in groups of three digits. */
export function formatCode(code: string): string {
  return code.replace(/(\d{3})(?=\d)/g, '$1 ');
}
