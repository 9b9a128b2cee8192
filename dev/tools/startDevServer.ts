import { spawn } from 'node:child_process';
import { cpSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

// Metro cannot bundle sqlite-wasm, so the browser loads it from the public directory.
const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
cpSync(sqliteDirectory, path.join(DEV_DIRECTORY, 'public/sqlite'), { recursive: true });

console.log(`\nDeckle preview: http://localhost:${port}\n`);

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--dev-client', '--port', port],
  {
    cwd: DEV_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  },
);
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
