import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { getSha256 } from '../secrets.ts';
import { HttpError } from './http-error.ts';

const HOUR_SECONDS = 3_600;

/** `points` requests in `duration` seconds. The per-IP limits leave room for many users behind one carrier NAT. */
export const RATE_LIMITS = {
  codesPerEmail: { points: 15, duration: HOUR_SECONDS },
  /** Lower than `codesPerEmail`, so that one client does not use up the codes of another's address. */
  codesPerEmailAndIp: { points: 10, duration: HOUR_SECONDS },
  codesPerIp: { points: 100, duration: HOUR_SECONDS },
  verificationsPerIp: { points: 200, duration: HOUR_SECONDS },
  requestsPerSession: { points: 300, duration: 60 },
};

export interface RateLimiter {
  /** Counts one request for `key`. Rejects with `rate_limited` past the limit. */
  countRequest(limitName: keyof typeof RATE_LIMITS, key: string): Promise<void>;
}

/** An IPv6 client controls a whole /64, so that prefix counts as one address. */
export function getIpKey(ip = ''): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** The counters are in PostgreSQL, so the limits hold across instances. */
export function createRateLimiter(pool: Pool): RateLimiter {
  const storeOptions = {
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  };
  return {
    async countRequest(limitName, key) {
      const limiter = new RateLimiterPostgres({ ...storeOptions, ...RATE_LIMITS[limitName], keyPrefix: limitName });
      try {
        await limiter.consume(getSha256(key));
      } catch (result) {
        if (!(result instanceof RateLimiterRes)) throw result;
        const headers = { 'Retry-After': String(Math.ceil(result.msBeforeNext / 1_000)) };
        throw new HttpError('rate_limited', `rate limit ${limitName} is exceeded`, headers);
      }
    },
  };
}
