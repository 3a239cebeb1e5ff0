// `npm run test:server` loads dev/local.env, which the Go tests inherit.
import { spawnSync } from 'node:child_process';

const testArguments = ['-C', 'server', 'test', '-race', './...', ...process.argv.slice(2)];
const { status, error } = spawnSync('go', testArguments, { stdio: 'inherit' });
if (error) console.error(`Cannot run go (${error.message}). Install Go and add it to PATH.`);
process.exit(status ?? 1);
