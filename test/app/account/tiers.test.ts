import { expect, onTestFinished, test } from 'vitest';
import { followPurchase, unlock } from '../../../src/app/account/entitlements';
import { doChores, startUpkeep } from '../../../src/app/upkeep';
import { DAY, HOUR } from '../../../src/model/time';
import { START, startTestApp, storedFlows } from '../../support/test-app';

const ALL_WEEK = { days: [0, 1, 2, 3, 4, 5, 6], start: '00:00', end: '00:00' };
const setup = {
  domainBlocks: [{ id: 'b', domain: 'free.example', scope: 'everywhere' }],
  groups: [{ id: 'g', name: 'News', domains: ['paid.example'] }],
  schedules: [{ id: 's', ...ALL_WEEK, action: 'silenceGroup', targetId: 'g' }],
};

async function start(state = {}) {
  const started = await startTestApp({ setup, phone: state });
  await doChores(started.app);
  async function openAt(time) {
    await started.phone.setTime(time);
    const app = await started.reopen();
    await doChores(app);
    return app;
  }
  return { ...started, openAt };
}

test('the trial ends in the filter, with a notification, while the app stays closed', async () => {
  const { phone, reaches, openAt } = await start();
  await phone.setTime(START + DAY - 1);
  expect([await reaches('paid.example'), phone.state.notifications]).toEqual([false, []]);

  await phone.setTime(START + DAY);
  expect([await reaches('paid.example'), await reaches('free.example')]).toEqual([true, false]);
  await openAt(START + DAY + HOUR);
  expect(phone.state.notifications).toMatchObject([
    {
      title: 'Your trial has ended',
      body: 'Paused until you unlock Pro: 1 tracker list (Full list), 1 group (News), 1 schedule (News). Your free rules still apply.',
    },
  ]);
});

test('the notification follows edits, and a purchase cancels it', async () => {
  const { app, phone } = await start();
  const own = (name) => ({ ...app.state.setup.profiles[0], id: name, name });
  const limit = { id: 'l', scope: 'network', targetId: 'cellular', capBytes: 1e9, period: 'day' };
  await app.edit((before) => ({
    ...before,
    enabledLists: ['top50'],
    schedules: [],
    profiles: [...before.profiles, ...['Work', 'Home', 'Night'].map(own)],
    limits: [{ ...limit, resetDay: 1, profileId: null }],
  }));
  await doChores(app);
  expect(phone.state.scheduled).toMatchObject([
    { body: expect.stringContaining(': 1 profile (Night), 1 network limit (Cellular).') },
  ]);

  await unlock(app, 'purchase');
  await doChores(app);
  expect(phone.state.scheduled).toEqual([]);
});

test('the notification is scheduled once the user allows notifications', async () => {
  const { app, phone } = await start({ notificationConsent: 'denied' });
  phone.set({ notificationConsent: 'granted' });
  await doChores(app);
  expect(phone.state.scheduled).toHaveLength(1);
});

test('setting the clock back neither lengthens the trial nor renews it', async () => {
  const { phone, reaches, openAt } = await start();
  await openAt(START + 20 * HOUR);
  expect((await openAt(START)).state.tier).toEqual({ kind: 'trial', endsAt: START + 4 * HOUR });
  expect(phone.state.scheduled).toMatchObject([{ at: START + 4 * HOUR }]);

  await openAt(START + 4 * HOUR);
  expect((await openAt(START)).state.tier.kind).toBe('free');
  expect(await reaches('paid.example')).toBe(true);
});

test.each([
  ['purchase', { purchaseAnswer: 'cancelled' }, 'cancelled'],
  ['purchase', { purchaseAnswer: 'pending' }, 'pending'],
  ['purchase', { isOffline: true }, 'failed'],
  ['purchase', {}, 'unlocked'],
  ['restore', {}, 'notFound'],
  ['restore', { purchase: 'elsewhere', isOffline: true }, 'failed'],
  ['restore', { purchase: 'elsewhere' }, 'unlocked'],
])(
  '%s with %o ends as %s, and only unlocking resumes paused rules',
  async (way, state, outcome) => {
    const { phone, reaches, openAt } = await start();
    const app = await openAt(START + 2 * DAY);
    phone.set(state);
    expect(await unlock(app, way)).toBe(outcome);
    expect(await reaches('paid.example')).toBe(outcome !== 'unlocked');
  },
);

test('a late approval unlocks the open app', async () => {
  const { phone, openAt } = await start({ purchase: 'pending' });
  const app = await openAt(START + 2 * DAY);
  onTestFinished(startUpkeep(app));
  phone.set({ purchase: 'owned' });
  await expect.poll(() => app.state.tier.kind, { timeout: 30_000 }).toBe('pro');
});

test('a refund pauses paid rules, and deletes none', async () => {
  const { phone, reaches, openAt } = await start({ purchase: 'owned' });
  phone.set({ purchase: 'refunded' });
  const { state } = await openAt(START + 2 * DAY);
  expect([state.tier.kind, state.setup.schedules.length]).toEqual(['free', 1]);
  expect(await reaches('paid.example')).toBe(true);
});

test('a slow "no" does not undo a purchase made meanwhile', async () => {
  const { app, ports } = await start();
  ports.entitlements.isPro = () => unlock(app, 'purchase').then(() => false);
  app.update({ isPurchaseInDoubt: true });
  await followPurchase(app);
  expect(app.state.tier.kind).toBe('pro');
});

test.each([
  ['offline', { isOffline: true }],
  ['signed out of the store', { purchase: 'none' }],
])('a paying user who is %s for a week loses no rule and no day', async (_, trouble) => {
  const { phone, reaches, openAt } = await start({ purchase: 'owned' });
  await reaches('first.example');
  phone.set(trouble);
  for (let day = 20; day < 27; day += 1) {
    await openAt(START + day * DAY);
    expect(await reaches('paid.example')).toBe(false);
  }
  expect(await storedFlows(await openAt(START + 27 * DAY))).toHaveLength(8);
});
