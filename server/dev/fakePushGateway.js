import { setTimeout } from 'node:timers/promises';

const SLOW_DELAY_MS = 3000;

/** A PushGateway that records in memory. `mode` is 'working', 'slow' or 'refusing'. */
export function createFakePushGateway({ mode = 'working' } = {}) {
  const gateway = {
    mode,
    tokens: [],
    nudges: [],
    async registerToken(userId, token, platform) {
      gateway.tokens.push({ userId, token, platform });
    },
    async sendNudge(userIds, text) {
      if (gateway.mode === 'refusing') {
        throw new Error("The fake PushGateway has mode 'refusing'.");
      }
      if (gateway.mode === 'slow') {
        await setTimeout(SLOW_DELAY_MS);
      }
      gateway.nudges.push({ userIds, text });
    },
  };
  return gateway;
}
