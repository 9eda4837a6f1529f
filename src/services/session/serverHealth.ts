import * as v from 'valibot';

import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../../common/protocol/limits';

export type ServerHealth = 'ok' | 'unavailable' | 'other_service' | 'unreachable';

const healthResponseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ service: v.literal('chalkbeam'), status: v.picklist(['ok', 'unavailable']) }),
);

export async function checkServerHealth(serverUrl: string): Promise<ServerHealth> {
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), ACKNOWLEDGEMENT_TIMEOUT_MS);
  try {
    const response = await fetch(`${serverUrl}/healthz`, { signal: abortController.signal });
    const result = v.safeParse(healthResponseSchema, await response.text());
    return result.success ? result.output.status : 'other_service';
  } catch {
    return 'unreachable';
  } finally {
    clearTimeout(timer);
  }
}
