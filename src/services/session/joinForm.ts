import * as v from 'valibot';

import { codeSchema, passwordSchema } from '../../../common/protocol/fields';

// Whitespace, dashes, and the invisible direction marks that pasted text can carry.
const SEPARATORS = /[\s\p{Pd}\p{Cf}\u2212]/gu;
// Both ranges start at a multiple of 16, so the low four bits are the digit's value.
const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts full-width and Arabic-Indic digits to ASCII, and removes separators. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATORS, '')
    .replace(ARABIC_INDIC_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}

export const joinFormSchema = v.object({
  code: v.pipe(v.string(), v.transform(normalizeDigits), codeSchema),
  password: v.pipe(v.string(), v.transform(normalizeDigits), passwordSchema),
});
export type JoinFormValues = v.InferOutput<typeof joinFormSchema>;
