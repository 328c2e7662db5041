import { findCaller, renewSession } from '../features/auth/sessions.js';
import { ApiError } from './errors.js';

/** Sets `request.caller` from the bearer token; see the Caller type in sessions.js. */
export function createAuthentication({ pool, clock }) {
  return async (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/)?.[1];
    const now = clock.now();
    const caller = token && (await findCaller(pool, token, now));
    if (!caller) {
      throw new ApiError('UNAUTHENTICATED');
    }
    await renewSession(pool, caller, now);
    request.caller = caller;
    next();
  };
}
