import {setTimeout as delay} from 'node:timers/promises';

/** Returns the switches and the middleware that applies them to API requests. */
export function createFaultSwitches() {
  const switches = {delayMs: 0, failureStatus: null};

  async function applySwitches(context, next) {
    const {method, path} = context.req;
    if (switches.delayMs > 0) {
      await delay(switches.delayMs);
    }
    if (switches.failureStatus === 503) {
      return context.json({error: 'service_unavailable'}, 503);
    }
    if (switches.failureStatus === 409 && method !== 'GET' && !path.startsWith('/auth/')) {
      return context.json({error: path.endsWith('/bookings') ? 'full' : 'conflict'}, 409);
    }
    return next();
  }

  return {switches, applySwitches};
}
