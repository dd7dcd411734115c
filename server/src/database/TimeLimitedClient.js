import pg from 'pg';

/**
 * Closes its connection when a query is unanswered for `queryTimeoutMs`. After a failover, the old host's connections
 * stay silent until TCP gives up, about 15 minutes later, and would fill the pool meanwhile. pg's own `query_timeout`
 * rejects the query but returns such a connection to the pool, possibly inside its transaction.
 */
export class TimeLimitedClient extends pg.Client {
  #queryTimeoutMs;
  #timer;

  constructor(options) {
    super(options);
    this.#queryTimeoutMs = options.queryTimeoutMs;
    this.on('drain', () => clearTimeout(this.#timer));
  }

  query(...parameters) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.end(), this.#queryTimeoutMs).unref();
    return super.query(...parameters);
  }
}
