const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Resolves at the first SIGINT or SIGTERM. Later ones are ignored, since npm forwards a terminal's signal again. */
export function waitForShutdownSignal() {
  return new Promise(resolve => SHUTDOWN_SIGNALS.forEach(signal => process.on(signal, resolve)));
}
