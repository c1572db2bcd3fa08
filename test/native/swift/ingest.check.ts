import { expect, test } from 'vitest';
import { catchUp } from '../../../src/app/catch-up';
import { CHAT, START, startTestApp, storedFlows } from '../../support/test-app';
import { startSwiftFilter } from './swift-filter';

test('the app runs on the Swift filter: its rules apply, and what was logged reaches history', async () => {
  const swift = await startSwiftFilter();
  const play = (...events) =>
    swift.play(events.map((event) => ({ at: START, utcOffset: 0, event })));
  const filter = {
    permission: async () => 'on',
    enable: async () => 'on',
    wake: () => play({ wake: {} }),
  };
  const limits = [{ id: 'cap', scope: 'app', targetId: CHAT, capBytes: 1000, period: 'day' }];
  const { app } = await startTestApp({ setup: { limits }, ports: { files: swift.files, filter } });

  const attempt = (id, host) => ({ id, appId: `ABCDE12345.${CHAT}`, host, ip: '203.0.113.9' });
  await play(
    { path: { path: { type: 'cellular', marks: [] } } },
    { open: { attempt: attempt('ad', 'ad.doubleclick.net') } },
    { open: { attempt: attempt('api', 'API.example.com.') } },
    { close: { attempt: attempt('api', 'API.example.com.'), bytesIn: 900, bytesOut: 100 } },
    { open: { attempt: attempt('late', 'api.example.com') } },
  );
  await catchUp(app);

  const flow = { appId: CHAT, networkId: 'cellular', startedAt: START };
  expect(await storedFlows(app)).toMatchObject([
    { ...flow, domain: 'ad.doubleclick.net', blocked: true, blockReason: 'tracker' },
    { ...flow, domain: 'api.example.com', blocked: false, bytesIn: 900, bytesOut: 100 },
    { ...flow, domain: 'api.example.com', blocked: true, blockReason: 'limit' },
  ]);
  expect(app.state.health).toEqual({ kind: 'running' });
  expect(app.state.meters).toMatchObject([{ usedBytes: 1000, state: 'reached' }]);
  expect(app.state.findings.badLogLines).toBe(0);
});
