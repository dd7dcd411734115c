import {Logger} from 'graphile-worker';

const PINO_LEVELS = {error: 'error', warning: 'warn', info: 'debug', debug: 'trace'};

/** Adapts pino to graphile-worker. The metadata argument is dropped because it holds job payloads. */
export function createWorkerLogger(logger) {
  return new Logger(() => (level, message) => logger[PINO_LEVELS[level]](message));
}
