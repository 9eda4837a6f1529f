import * as v from 'valibot';

export type KeyValueStorage = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** Returns null when the value of `key` is missing or does not match `schema`. */
export function readJson<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  key: string,
  schema: Schema,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), storage.getItem(key));
  return result.success ? result.output : null;
}

/** Removes `key` when `value` exceeds the quota, so that an outdated value is never read. */
export function writeJson(storage: KeyValueStorage, key: string, value: object): void {
  try {
    storage.setItem(key, JSON.stringify(value));
  } catch {
    storage.removeItem(key);
  }
}
