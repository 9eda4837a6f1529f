import * as v from 'valibot';

import { identifierSchema, nameSchema, tokenSchema } from '../../common/protocol/fields';

import { type KeyValueStorage, readJson, writeJson } from './jsonStorage';

const STORAGE_KEY = 'chalkbeam.display';
const VERSION = 1;

const rotationSchema = v.object({ sessionId: identifierSchema, rotatesAt: v.number() });

// Each field falls back by itself, so that a corrupt name does not cost the display its code.
const storedDisplaySchema = v.object({
  name: v.fallback(v.optional(nameSchema), undefined),
  displayToken: v.fallback(v.optional(tokenSchema), undefined),
  rotation: v.fallback(v.optional(rotationSchema), undefined),
});
export type StoredDisplay = v.InferOutput<typeof storedDisplaySchema>;

export function loadDisplay(storage: KeyValueStorage): StoredDisplay {
  return readJson(storage, STORAGE_KEY, storedDisplaySchema) ?? {};
}

export function saveDisplay(storage: KeyValueStorage, display: StoredDisplay): void {
  writeJson(storage, STORAGE_KEY, { version: VERSION, ...display });
}
