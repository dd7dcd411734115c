import {Tinypool} from 'tinypool';

const IDLE_TIMEOUT_MS = 10_000;
const MAX_HEAP_MEGABYTES = 256;

/**
 * Runs the exports of the module at `workerUrl` in one child process, so a decoder that crashes or exhausts its memory
 * cannot stop the server. The process starts on demand and exits when idle, which returns its memory to the system.
 */
export function createProcessPool(workerUrl, logger) {
  const pool = new Tinypool({
    filename: workerUrl.href,
    runtime: 'child_process',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`, '--expose-gc'],
    // glibc otherwise raises this threshold, and then keeps the memory of freed file buffers.
    env: {MALLOC_MMAP_THRESHOLD_: String(128 * 1024)},
  });
  pool.on('error', error => logger.warn({err: error}, 'idle child process exited'));
  return pool;
}
