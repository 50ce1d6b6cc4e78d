import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { run } from './run.js';
import { whenChanged } from './when-changed.js';

/** The server sends these twins to the browsers that take them. */
function compress(folder) {
  for (const name of readdirSync(folder, { recursive: true })) {
    if (!/\.(js|css|html|ttf|svg)$/.test(name)) continue;
    const file = join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

export function buildWeb() {
  return whenChanged(['apps/mobile', 'packages'], 'apps/mobile/dist/web', (folder) => {
    console.log('Building the app.');
    run('npm run build:web -w apps/mobile');
    compress(folder);
  });
}
