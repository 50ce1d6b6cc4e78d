import { Refusal } from '@direct-sales/domain';
import { codeOf, faultOf, type Fault } from '../db/faults';
import { describeError } from '../log';
import { OperatorError } from '../operator-error';

const BY_FAULT: Record<Fault, string> = {
  diskFull: 'The disk is full or cannot be written to.',
  busy: 'The database is busy. Try again in a moment.',
  unreachable: 'PostgreSQL cannot be reached. Check that it is running, and its address.',
};

/** PostgreSQL's codes are those for a wrong user or password, a database that is not there, and missing rights. */
const BY_CODE: [RegExp, string][] = [
  [/^EADDRINUSE$/, 'The port is in use. Stop what is running there, or set PORT to another.'],
  [/^EADDRNOTAVAIL$/, 'HOST is not an address of this computer.'],
  [/^(28000|28P01|3D000|42501)$/, 'PostgreSQL refused the user, password or database in its address.'],
  [/^SQLITE_(NOTADB|CORRUPT)/, 'The database file in DATA_DIR is damaged. Move it aside, then restore a backup.'],
  [/^(EACCES|EPERM|EROFS|SQLITE_CANTOPEN|SQLITE_READONLY)/, 'This user is not allowed to do that.'],
  [/^(ENOENT|ENOTDIR|EISDIR|EEXIST|ERR_MODULE_NOT_FOUND)$/, 'A path is wrong.'],
];

/** One line for what the operator can put right, and the stack for anything else. */
export function explain(error: unknown): string {
  if (error instanceof OperatorError || error instanceof Refusal) return error.message;
  const fault = faultOf(error);
  const advice = fault ? BY_FAULT[fault] : BY_CODE.find(([code]) => code.test(codeOf(error)))?.[1];
  return advice ? `${advice} (${(error as Error).message || codeOf(error)})` : describeError(error).error;
}
