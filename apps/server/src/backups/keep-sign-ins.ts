import type { Kysely } from 'kysely';
import type { Tables } from '../db/tables';

/**
 * Makes a backup safe to go back to: it signs nobody in, and each account that is still there keeps the address and
 * password that it has now. Otherwise a restore would let in whoever she has shut out since.
 */
export async function keepSignIns(backup: Kysely<Tables>, present: Kysely<Tables>): Promise<void> {
  await backup.deleteFrom('sessions').execute();
  await backup.deleteFrom('orphanedSessions').execute();

  const accounts = present.selectFrom('accounts').select(['id', 'email', 'emailConfirmed', 'passwordHash']);
  const inBackup = new Set((await backup.selectFrom('accounts').select('id').execute()).map(({ id }) => id));
  for (const { id, ...signIn } of await accounts.where('passwordHash', 'is not', null).execute()) {
    if (!inBackup.has(id)) continue;
    // The address may have been another account's back then.
    await backup
      .updateTable('accounts')
      .set((eb) => ({ email: eb('id', '||', '@restored.invalid'), emailConfirmed: 0 }))
      .where('email', '=', signIn.email)
      .execute();
    await backup.updateTable('accounts').set(signIn).where('id', '=', id).execute();
  }
}
