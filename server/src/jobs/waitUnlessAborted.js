import {setTimeout} from 'node:timers/promises';

/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export async function waitUnlessAborted(durationMs, signal) {
  await Promise.allSettled([setTimeout(durationMs, undefined, {signal})]);
}
