import { expect, test } from 'vitest';
import { followPhone } from '../../src/app/catch-up';
import { enableFilter } from '../../src/app/onboarding';
import { MINUTE } from '../../src/model/time';
import { addToAllowlist } from '../../src/policy/edits/domains';
import { START, startTestApp } from '../support/test-app';

async function healthAfter(rounds, app) {
  for (let round = 0; round < rounds; round++) await followPhone(app);
  return app.state.health.kind;
}

test.each(['refused', 'unsupported'])(
  'a filter that is %s is shown so',
  async (permissionAnswer) => {
    const { app } = await startTestApp({ phone: { permissionAnswer } });
    expect(await healthAfter(1, app)).toBe(permissionAnswer);
  },
);

test('an idle filter is woken, and stays running', async () => {
  const { app, phone } = await startTestApp();
  phone.set({ frozenAt: START + 10 * MINUTE });
  expect(await healthAfter(1, app)).toBe('running');
});

test('a filter that died stops counting as running at once, fails soon, and can be restarted', async () => {
  const { app, phone } = await startTestApp();
  phone.set({ isFilterStopped: true, frozenAt: START + MINUTE });
  expect(await healthAfter(1, app)).toBe('checking');
  expect(await healthAfter(10, app)).toBe('failed');
  await enableFilter(app);
  expect(app.state.health.kind).toBe('running');
});

test('a fresh heartbeat on older rules is not running', async () => {
  const { app, phone } = await startTestApp();
  phone.set({ isFilterStopped: true });
  await app.edit(addToAllowlist('example.net'));
  expect(await healthAfter(1, app)).toBe('checking');
});
