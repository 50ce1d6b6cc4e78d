import { readConfig } from '../config';
import { OperatorError } from '../operator-error';
import { startServer } from '../server';

function nextSignal(): Promise<unknown> {
  // The handlers stay, since Ctrl-C under npm arrives twice.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

export async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const server = await startServer(config).catch((error: NodeJS.ErrnoException & { hostname?: string }) => {
    throw error.hostname === config.host ? new OperatorError('HOST is not an address of this computer.') : error;
  });
  void nextSignal().then(() => server.stop());
  console.log(`Direct Sales Manager is running. Open ${config.publicUrl ?? server.url}/app/`);
}
