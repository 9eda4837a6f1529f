import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';

import { uuidSchema } from '../../../common/protocol/fields';
import { serverAddressSchema } from '../../../common/protocol/serverAddress';
import type { KeyValueStorage } from '../DeviceServices';

const DEVICE_ID_KEY = 'deviceId';
const SESSION_KEY = 'session';

const storedSessionSchema = v.object({
  serverUrl: serverAddressSchema,
  sessionId: v.string(),
  resumeToken: v.string(),
  displayCode: v.string(),
  channelName: v.string(),
  joinedAt: v.string(),
});
export type StoredSession = v.InferOutput<typeof storedSessionSchema>;

// A failing keystore costs the resume after a restart. It must not keep a teacher from joining.
function ignoreKeystoreError(): null {
  return null;
}

/** The device ID and the current session's resume token, in secure storage. */
export class CredentialStore {
  constructor(private readonly storage: KeyValueStorage) {}

  /** Creates the ID on the first call of an installation. */
  async loadDeviceId(): Promise<string> {
    const storedId = await this.storage.getItem(DEVICE_ID_KEY).catch(ignoreKeystoreError);
    if (v.is(uuidSchema, storedId)) {
      return storedId;
    }
    const deviceId = createUuid();
    await this.storage.setItem(DEVICE_ID_KEY, deviceId).catch(ignoreKeystoreError);
    return deviceId;
  }

  async loadSession(): Promise<StoredSession | null> {
    const json = await this.storage.getItem(SESSION_KEY).catch(ignoreKeystoreError);
    const result = v.safeParse(v.pipe(v.string(), v.parseJson(), storedSessionSchema), json);
    return result.success ? result.output : null;
  }

  saveSession(session: StoredSession): void {
    this.storage.setItem(SESSION_KEY, JSON.stringify(session)).catch(ignoreKeystoreError);
  }

  clearSession(): void {
    this.storage.removeItem(SESSION_KEY).catch(ignoreKeystoreError);
  }
}
