import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVE_SCRIPT_PATH = join(__dirname, '../../../dev/serve.ts');
const POLL_INTERVAL_MS = 250;

interface PreviewServerOptions {
  /** Runs the Android models instead of the scripted classifier. */
  modelDirectory?: string;
  /** Bundles without development checks, for timing. */
  isProduction?: boolean;
}

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Builds the page's bundle, and throws the bundler's error if it fails. */
async function buildBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`the page at ${url} has no script`);
  const response = await fetch(new URL(bundlePath, url));
  const body = await response.text();
  if (!response.ok) throw new Error(`bundling failed with status ${response.status}: ${body}`);
}

/** Runs `npm run dev` on a free port without file watching, and resolves when its bundle is built. */
export async function startPreviewServer({
  modelDirectory = '',
  isProduction = false,
}: PreviewServerOptions = {}): Promise<PreviewServer> {
  const port = await findFreePort();
  const url = `http://localhost:${port}/`;
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', SERVE_SCRIPT_PATH, ...(isProduction ? ['--no-dev'] : [])],
    {
      env: { ...process.env, BROWSER: 'none', CI: '1', MODEL_DIRECTORY: modelDirectory, PORT: String(port) },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const serverExit = once(server, 'exit');

  async function stopServer(): Promise<void> {
    server.kill();
    await serverExit;
  }

  try {
    while ((await fetch(url).catch(() => null)) === null) {
      if (server.exitCode !== null) throw new Error(`dev/serve.ts exited with code ${server.exitCode}`);
      await sleep(POLL_INTERVAL_MS);
    }
    await buildBundle(url);
  } catch (error) {
    await stopServer();
    throw error;
  }
  return { url, stop: stopServer };
}
