import { openBooks } from '../db/books';
import { newSecret } from '../ids';
import { OperatorError } from '../operator-error';
import { hashPassword, replacePassword } from '../services/accounts/passwords';
import { withApp } from './installation';

/** The password is made here, so that none ever stands in a shell's history. */
export function resetPasswordCommand(email: string): Promise<void> {
  return withApp(async (app) => {
    const accounts = app.database.reader.selectFrom('accounts').select('id').where('passwordHash', 'is not', null);
    const account = await accounts.where('email', '=', email.trim().toLowerCase()).executeTakeFirst();
    if (!account) throw new OperatorError(`No account has the address ${email}.`);

    const password = newSecret(12);
    const passwordHash = await hashPassword(password);
    await (await openBooks(app, account.id)).transact((tx) => replacePassword(tx, passwordHash));
    console.log(`The account is signed out everywhere. Its new password, to change in Settings: ${password}`);
  });
}
