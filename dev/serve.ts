/** Serves the two-phone preview on localhost. Arguments are passed to `expo start`. */
import { spawn } from 'node:child_process';
import { resolve } from 'node:path';

const port = process.env.PORT ?? '8081';
const modelDirectory = process.env.MODEL_DIRECTORY;

const expoArguments = ['start', '--web', '--localhost', '--port', port, ...process.argv.slice(2)];
const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  cwd: __dirname,
  stdio: 'inherit',
  env: {
    ...process.env,
    MODEL_DIRECTORY: modelDirectory && resolve(modelDirectory),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // The root tsconfig.json covers dev/.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
