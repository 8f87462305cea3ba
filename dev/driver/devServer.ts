import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const START_TIMEOUT_MS = 120_000;
const READY_MESSAGE = 'Waiting on';

const AUTOMATION_ENVIRONMENT = {
  BROWSER: 'none',
  // Turns off file watching and prompts.
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the preview on a free port, unless PREVIEW_URL names one that is running. */
export async function startDevServer(expoArguments: readonly string[]): Promise<DevServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const port = await findFreePort();
  const child = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      'dev',
      '--web',
      '--localhost',
      '--port',
      String(port),
      ...expoArguments,
    ],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, ...AUTOMATION_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const exit = once(child, 'exit');
  process.once('exit', () => child.kill());

  let output = '';
  const startTimer = setTimeout(() => child.kill(), START_TIMEOUT_MS);
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes(READY_MESSAGE)) resolve();
      });
    }
    exit.then(
      () => reject(new Error(`The dev server on port ${port} did not start:\n${output}`)),
      reject,
    );
  }).finally(() => clearTimeout(startTimer));

  return {
    url: `http://localhost:${port}`,
    async stop() {
      child.kill();
      await exit;
    },
  };
}
