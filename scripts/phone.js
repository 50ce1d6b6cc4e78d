// Starts the server and Metro for a phone on the same network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROOT } from './lib/run.js';

const network = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const address = process.env.HOST || network?.address;
if (!address) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}
process.env.HOST = address;
const serverUrl = `http://${address}:${process.env.PORT || 3000}`;

await import('./start.js');
console.log(`The server and Metro are open to everyone on this network, at ${address}, without encryption.`);
console.log(`Any phone: open ${serverUrl}/app/ in its browser.`);
console.log('Android: scan the QR code below with Expo Go.');
console.log('iPhone: Expo Go asks for an Expo account. The browser and your own build do not (docs/phone.md).');

const metro = spawn(process.execPath, ['expo.js', 'start'], {
  cwd: join(ROOT, 'apps/mobile'),
  env: { ...process.env, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: address },
  stdio: 'inherit',
});
// Whichever stops first takes the other with it.
metro.on('exit', () => process.kill(process.pid, 'SIGTERM'));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
