import type { Pool } from 'pg';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';

import type { LockedRefusal } from '../../common/protocol/errors';

const MAX_REGISTRATIONS_PER_HOUR = 300;
const MAX_UNKNOWN_CODES_PER_MINUTE = 600;
const LOCKOUT_SECONDS = 60;

function toLockout({ msBeforeNext }: RateLimiterRes): LockedRefusal {
  return { error: 'locked', scope: 'address', secondsRemaining: Math.ceil(msBeforeNext / 1000) };
}

/** Limits per client address, shared by all instances. */
export class AddressLimits {
  private readonly registrations: RateLimiterPostgres;
  private readonly unknownCodes: RateLimiterPostgres;

  constructor(private readonly pool: Pool) {
    const store = {
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    };
    this.registrations = new RateLimiterPostgres({
      ...store,
      keyPrefix: 'registrations',
      points: MAX_REGISTRATIONS_PER_HOUR,
      duration: 60 * 60,
    });
    this.unknownCodes = new RateLimiterPostgres({
      ...store,
      keyPrefix: 'unknown-codes',
      points: MAX_UNKNOWN_CODES_PER_MINUTE,
      duration: 60,
    });
  }

  /** Returns false when the attempt exceeds the limit. */
  async countRegistration(address: string): Promise<boolean> {
    const { consumedPoints } = await this.registrations.penalty(address);
    return consumedPoints <= MAX_REGISTRATIONS_PER_HOUR;
  }

  /** Returns the lockout when parallel attempts have already reached the limit. */
  async countUnknownCode(address: string): Promise<LockedRefusal | undefined> {
    const counter = await this.unknownCodes.penalty(address);
    if (counter.consumedPoints === MAX_UNKNOWN_CODES_PER_MINUTE) {
      await this.unknownCodes.block(address, LOCKOUT_SECONDS);
    }
    return counter.consumedPoints > MAX_UNKNOWN_CODES_PER_MINUTE ? toLockout(counter) : undefined;
  }

  async findLockout(address: string): Promise<LockedRefusal | undefined> {
    const counter = await this.unknownCodes.get(address);
    return counter?.remainingPoints === 0 ? toLockout(counter) : undefined;
  }

  async deleteExpiredCounters(): Promise<void> {
    await this.pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  }
}
