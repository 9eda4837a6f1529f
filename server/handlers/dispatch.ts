import * as v from 'valibot';

import { isRefusal, type Refusal } from '../../common/protocol/errors';

import type { Caller, Handler } from './call';

export type Route = Handler<unknown, object>;

/** The calls whose refusals tell an operator why somebody cannot connect. */
const LOGGED_CALLS = ['join', 'register'];

export function createRoute<Payload, Result extends object>(
  schema: v.GenericSchema<unknown, Payload>,
  handler: Handler<Payload, Result>,
): Route {
  return (caller, input) => {
    const result = v.safeParse(schema, input, { abortEarly: true });
    return result.success ? handler(caller, result.output) : { error: 'invalid_payload' };
  };
}

/** Returns a listener for `socket.onAny` that answers every event exactly once and never throws. */
export function createDispatcher(
  caller: Caller,
  routes: Map<string, Route>,
  maxMessagesPerSecond: number,
): (event: string, ...args: unknown[]) => Promise<void> {
  let windowStartedAt = -Infinity;
  let messageCount = 0;

  function routeCall(event: string, payload: unknown): ReturnType<Route> {
    const now = performance.now();
    if (now - windowStartedAt >= 1000) {
      windowStartedAt = now;
      messageCount = 0;
    }
    messageCount += 1;
    if (messageCount > maxMessagesPerSecond) {
      return { error: 'rate_limited' } satisfies Refusal;
    }
    return routes.get(event)?.(caller, payload) ?? ({ error: 'not_found' } satisfies Refusal);
  }

  return async (event, ...args) => {
    const { logger } = caller.context;
    let response: object;
    try {
      response = await routeCall(event, args[0]);
    } catch (error) {
      logger.error({ err: error, call: event }, 'Call failed');
      response = { error: 'unavailable' } satisfies Refusal;
    }
    if (isRefusal(response) && response.error !== 'rate_limited' && LOGGED_CALLS.includes(event)) {
      logger.info({ call: event, refusal: response.error }, 'Call refused');
    }
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') {
      acknowledge(response);
    }
  };
}
