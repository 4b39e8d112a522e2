/**
 * Usage: tsx dev/emulators/start.ts ["<command>"]
 *
 * Starts the Auth and Functions emulators. With a command, it adds Firestore for the rules tests,
 * runs the command, stops the emulators and exits with the command's status.
 */
import { spawn } from 'node:child_process';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { seedTestLogin } from './seedTestLogin';
import { EMULATOR_PROJECT_ID } from './settings';

const rootDirectory = path.resolve(__dirname, '../..');
const command = process.argv[2];

buildSync({
  absWorkingDir: rootDirectory,
  entryPoints: ['dev/functions/index.ts'],
  outfile: 'dev/functions/lib/index.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
});

const modeArguments = command
  ? ['emulators:exec', command, '--only', 'auth,functions,firestore']
  : ['emulators:start', '--only', 'auth,functions'];

const cli = spawn(
  'firebase',
  [...modeArguments, '--config', 'firebase.dev.json', '--project', EMULATOR_PROJECT_ID],
  {
    cwd: rootDirectory,
    stdio: 'inherit',
    // These keep the CLI and the Admin SDK off the network.
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
    },
  },
);

cli.on('spawn', () => seedTestLogin().catch(console.error));
cli.on('exit', (exitCode) => process.exit(exitCode ?? 1));
cli.on('error', (error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'ENOENT'
      ? 'The "firebase" command is not on PATH. Install it with "npm install -g firebase-tools@14". ' +
          'The journal runs without it; accounts, purchases and the AI features do not.'
      : error,
  );
  process.exit(1);
});

// The terminal sends Ctrl-C to the CLI too, and a second signal would skip its clean shutdown.
process.on('SIGINT', () => {});
process.on('SIGTERM', () => cli.kill('SIGTERM'));
