import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';

const serve = (port) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/serve.ts'], {
    env: { ...process.env, PORT: String(port) },
    encoding: 'utf8',
    timeout: 50_000,
  });

test('a taken port is named, with a way out', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => occupant.close());
  await once(occupant, 'listening');
  const { port } = occupant.address();
  const { status, stderr } = serve(port);
  expect(status).toBe(1);
  expect(stderr).toContain(`Port ${port} is taken.`);
  expect(stderr).toContain(`PORT=${port + 1} npm run dev`);
});

test('a port that is no number is refused', () => {
  const { status, stderr } = serve('eighty');
  expect(status).toBe(1);
  expect(stderr).toContain('PORT must be a number');
});
