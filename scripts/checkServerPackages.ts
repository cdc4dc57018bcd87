/** Stops a command with one actionable line when Poetry 2 or the server's packages are missing. */
import { spawnSync } from 'node:child_process';

function exitWithAdvice(advice: string): never {
  console.error(advice);
  process.exit(1);
}

const importCheck = spawnSync('poetry', ['-C', 'server', 'run', 'python', '-c', 'import fastapi, aiosmtpd']);
if (importCheck.status !== 0) {
  const version = spawnSync('poetry', ['--version'], { encoding: 'utf8' });
  const majorVersion = Number(/version (\d+)/.exec(version.stdout ?? '')?.[1] ?? 0);
  exitWithAdvice(
    majorVersion < 2
      ? 'Poetry 2 is not on PATH. Install it (https://python-poetry.org/docs/), then run `poetry -C server install`.'
      : "The server's packages are not installed. Run `poetry -C server install`.",
  );
}
