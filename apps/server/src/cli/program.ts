import { Command, Option } from 'commander';
import { version } from '../../../../package.json';
import type { CheckGatewayOptions } from './check-gateway';
import type { ImportOptions } from './import-catalog';
import { serve } from './serve';

const SETTINGS = `
Settings come from the environment:
  DATA_DIR      the folder of the embedded database
  DATABASE_URL  PostgreSQL in its place, as postgres://user:password@host/database
  PORT, HOST    where to listen: 3000 and 127.0.0.1 unless set
  PUBLIC_URL    the address in links
  SMTP_URL      outgoing mail
The others are in docs/operating.md.`;

const dataCommands = () => import('./data-commands');

export const program = new Command('direct-sales')
  .description('The server and web app of Direct Sales Manager.')
  .version(version)
  .addHelpText('afterAll', SETTINGS)
  .showHelpAfterError('Run direct-sales --help for the commands.');

program.command('serve', { isDefault: true }).description('Serve the API, the public pages and the app').action(serve);

program
  .command('import-catalog')
  .description('Make the company’s price list the catalog of every account')
  .argument('<file>', 'a CSV, TSV or .xlsx file')
  .option('--coupons', 'the file lists corporate coupons')
  .option('--discontinue-most', 'confirm a list that leaves out over half of the catalog')
  .option('--sheet <name>', 'the sheet of a workbook')
  .option('--header-row <number>', 'the row of the headings, or 0 if there are none', Number)
  .addOption(new Option('--look-alikes <choice>', 'for a known name with a new SKU').choices(['separate', 'join']))
  .option(
    '--column <field=heading>',
    'where a field is, such as price=Retail; once for each',
    (pair: string, earlier: string[] = []) => [...earlier, pair],
  )
  .addOption(new Option('--decimal-mark <mark>', 'settles numbers such as 1,250').choices(['point', 'comma']))
  .addOption(new Option('--date-order <order>', 'settles dates such as 3/4/2027').choices(['monthFirst', 'dayFirst']))
  .action(async (file: string, options: ImportOptions) =>
    (await import('./import-catalog')).importCatalogCommand(file, options),
  );

program
  .command('backup')
  .description('Copy all data into one file, also while the server runs')
  .argument('[file]', 'a new file; one in the backup folder unless given')
  .action(async (file?: string) => (await dataCommands()).backupCommand(file));

program
  .command('restore')
  .description('Replace all data with a backup, after backing up what is there')
  .argument('<file>', 'a backup of either kind of database')
  .action(async (file: string) => (await dataCommands()).restoreCommand(file));

program
  .command('check')
  .description('Work out all stock, payments and credit again, and fail if any differ')
  .action(async () => (await dataCommands()).checkCommand());

program
  .command('check-gateway')
  .description('Try a card gateway module against its processor’s test account')
  .argument('<module>', 'the file that PAYMENT_GATEWAY would name')
  .option('--port <port>', 'where the processor’s notices are forwarded to, on 127.0.0.1', '4242')
  .option('--wait <seconds>', 'how long to wait for a notice or a change', '60')
  .action(async (file: string, options: CheckGatewayOptions) =>
    (await import('./check-gateway')).checkGatewayCommand(file, options),
  );

program
  .command('move')
  .description('Copy the embedded database into an empty PostgreSQL database, with the server stopped')
  .argument('<url>', 'postgres://user:password@host/database')
  .action(async (url: string) => (await dataCommands()).moveCommand(url));

program
  .command('reset-password')
  .description('Give an account a new password, print it, and end its sessions')
  .argument('<email>', 'the address that the account signs in with')
  .action(async (email: string) => (await import('./reset-password')).resetPasswordCommand(email));
