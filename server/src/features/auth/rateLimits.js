import { createHash } from 'node:crypto';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../../http/errors.js';

const WINDOW_SEC = 10 * 60;
// A whole club can share one Wi-Fi network, and so one IP address.
const MAX_REQUESTS_PER_IP = 600;
const MAX_REQUESTS_PER_EMAIL = { signUp: 10, password: 10, magicLink: 5 };

function createLimiter(pool, keyPrefix, points) {
  return new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    // The hourly cleanup deletes expired rows.
    clearExpiredByTimeout: false,
    duration: WINDOW_SEC,
    keyPrefix,
    points,
  });
}

/** Keeps e-mail and IP addresses out of the table. */
function hashKey(address) {
  return createHash('sha256').update(address).digest('base64url');
}

async function consumePoint(limiter, address) {
  try {
    await limiter.consume(hashKey(address));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSec = Math.max(Math.ceil(rejection.msBeforeNext / 1000), 1);
    throw new ApiError('RATE_LIMITED', { retryAfterSec });
  }
}

/**
 * Limits `action` per IP address and per e-mail address. Actions are counted separately, so wrong
 * passwords never block the magic link. The library reads the system time, not the injected clock.
 *
 * @param {keyof typeof MAX_REQUESTS_PER_EMAIL} action
 */
export function createRateLimit(pool, action) {
  const ipLimiter = createLimiter(pool, `${action}:ip`, MAX_REQUESTS_PER_IP);
  const emailLimiter = createLimiter(pool, `${action}:email`, MAX_REQUESTS_PER_EMAIL[action]);
  return {
    /** Call before the attempt, so that parallel attempts cannot exceed the limit. */
    async countAttempt({ ip, email }) {
      await consumePoint(ipLimiter, ip);
      await consumePoint(emailLimiter, email);
    },
    async refundIpAttempt(ip) {
      await ipLimiter.reward(hashKey(ip));
    },
    async clearEmailAttempts(email) {
      await emailLimiter.delete(hashKey(email));
    },
  };
}
