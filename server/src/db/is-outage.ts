// Node's network errors, SQLite's, and PostgreSQL's classes for connections, deadlocks, resources and shutdown.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|SQLITE_(BUSY|FULL|IOERR)|08|40|53|57)/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** Whether the database is down, busy or full, so that the same request may work later. */
export function isOutage(error: Error & { code?: string }): boolean {
  return OUTAGE_CODE.test(error.code ?? '') || OUTAGE_MESSAGE.test(error.message);
}
