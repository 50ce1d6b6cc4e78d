import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a shell command at the root of the repository, and ends this script if it fails. */
export function run(command) {
  const { status } = spawnSync(command, { cwd: ROOT, shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs named commands, one a core, and shows each one's output in one piece. All run, and a failure ends this script. */
export function runSideBySide(commands) {
  const quoted = Object.values(commands).map((command) => `"${command}"`);
  const names = Object.keys(commands).join();
  run(`npx concurrently --group --timings --max-processes 100% --names ${names} ${quoted.join(' ')}`);
}
