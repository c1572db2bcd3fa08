// Serves the app in a browser, with its services. `--built` serves a production build instead.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { parseArgs } from 'node:util';
import { context } from 'esbuild';
import { z } from 'zod';
import { InputError, messageOf } from '../src/model/errors';
import { startServices } from './services/start-services';
import { settingsPath } from './settings';

const LOOPBACK = '127.0.0.1';
const portSchema = z.coerce.number().int().min(1024).max(65_535).default(8081);

async function freePort(): Promise<number> {
  const { data: port } = portSchema.safeParse(process.env.PORT || undefined);
  if (!port) throw new InputError('PORT must be a number from 1024 to 65535.');
  const probe = createServer().listen(port, LOOPBACK);
  await once(probe, 'listening').catch(() => {
    throw new InputError(
      `Port ${port} is taken. Stop what uses it, or choose another: PORT=${port + 1} npm run dev`,
    );
  });
  await once(probe.close(), 'close');
  return port;
}

async function expo(...command: string[]): Promise<void> {
  const child = spawn(
    process.execPath,
    // Makes Expo's "localhost" the address that was probed.
    ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...command],
    {
      cwd: __dirname,
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  process.on('exit', () => child.kill());
  const [status] = await once(child, 'exit');
  if (status) throw new Error(`expo ${command[0]} failed.`);
}

async function serveBuild(port: number): Promise<void> {
  await expo('export', '--platform', 'web');
  const fileServer = await context({ logLevel: 'silent' });
  await fileServer.serve({ servedir: join(__dirname, 'dist'), host: LOOPBACK, port });
  console.log(`Serving the production build on http://localhost:${port}`);
}

async function main(): Promise<void> {
  const { built } = parseArgs({ options: { built: { type: 'boolean' } } }).values;
  const port = await freePort();

  const settingsFile = join(__dirname, 'public', settingsPath(port));
  mkdirSync(dirname(settingsFile), { recursive: true });
  writeFileSync(settingsFile, JSON.stringify(await startServices()));
  process.on('exit', () => rmSync(settingsFile, { force: true }));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

  if (built) return serveBuild(port);
  await expo('start', '--web', '--localhost', '--port', String(port));
  process.exit();
}

main().catch((error) => {
  console.error(messageOf(error));
  process.exit(1);
});
