/** Why the database cannot do its work for now. All of these pass without a restart of the server. */
export type Fault = 'diskFull' | 'busy' | 'unreachable';

/** Matched against an error's code and message. pg gives no code for a connection that it has lost. */
const SIGNS: [Fault, RegExp][] = [
  // After a failed write SQLite rolls back by itself, and the error that comes out is that of our own rollback.
  ['diskFull', /^(SQLITE_FULL|SQLITE_IOERR\w*|ENOSPC|EDQUOT|53100) |^SQLITE_ERROR cannot rollback/],
  ['busy', /^(SQLITE_BUSY\w*|53300|40P01) /],
  ['unreachable', /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|57P0\d|0800\d) /],
  ['unreachable', /^ (Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/],
];

export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

export function faultOf(error: unknown): Fault | undefined {
  if (!(error instanceof Error)) return undefined;
  return SIGNS.find(([, sign]) => sign.test(`${codeOf(error)} ${error.message}`))?.[0];
}
