import { expect, test } from 'vitest';
import { appDetailOf, standingOf } from '../../../src/app/monitor/app-detail';
import { stopAllowlisting, switchDomain } from '../../../src/app/monitor/domain-switch';
import { scopeOf } from '../../../src/app/retention';
import { doChores } from '../../../src/app/upkeep';
import { MINUTE, SECOND } from '../../../src/model/time';
import { markNotNeeded } from '../../../src/policy/edits/apps';
import { CHAT, GAME, START, startTestApp } from '../../support/test-app';

async function standings(app) {
  await doChores(app);
  const { destinations } = await appDetailOf(app, scopeOf(app.state), CHAT);
  return destinations.map((destination) => standingOf(app.state, CHAT, destination));
}

const flip = (app, domain, blocked) =>
  app.edit(switchDomain(app, { appId: CHAT, domain }, blocked));

test.each([
  ['doubleclick.net', false],
  ['cdn.example.net', true],
])('flipping %s affects one app, and flipping it back leaves no rule', async (domain, blocked) => {
  const { app, reaches } = await startTestApp();
  await flip(app, domain, blocked);
  expect(await reaches(domain)).toBe(!blocked);
  expect(await reaches(domain, { appId: GAME })).toBe(blocked);
  await flip(app, domain, !blocked);
  expect(await reaches(domain)).toBe(blocked);
  expect(app.state.setup.appDomainRules).toEqual([]);
});

test('a subdomain is freed without lifting the block on its parent', async () => {
  const { app, reaches } = await startTestApp();
  await flip(app, 'example.net', true);
  await flip(app, 'a.example.net', false);
  expect([await reaches('a.example.net'), await reaches('b.example.net')]).toEqual([true, false]);
});

test('a switch names the allowlist as what decides, until every covering entry is gone', async () => {
  const allowlist = ['doubleclick.net', 'ad.doubleclick.net', 'example.org'];
  const { app, reaches } = await startTestApp({ setup: { allowlist } });
  await reaches('ad.doubleclick.net');
  expect(await standings(app)).toMatchObject([{ isBlocked: false, decidedBy: 'allowlist' }]);
  await app.edit(stopAllowlisting('ad.doubleclick.net'));
  expect(await standings(app)).toMatchObject([{ isBlocked: true, decidedBy: 'list' }]);
  expect(app.state.setup.allowlist).toEqual(['example.org']);
});

test('a mobile-only block leaves the switch off, and shows while it applies', async () => {
  const domainBlocks = [{ id: 'b', domain: 'example.net', scope: 'mobileOnly' }];
  const { app, phone, reaches } = await startTestApp({ setup: { domainBlocks } });
  await phone.join({ type: 'cellular', ssid: null });
  await reaches('example.net');
  expect(await standings(app)).toMatchObject([{ isBlocked: false, isBlockedNow: true }]);
});

test('what no rule can name has no switch', async () => {
  const { app, reaches } = await startTestApp();
  await reaches(null);
  await reaches(null, { ip: null });
  await reaches('printer');
  expect(await standings(app)).toEqual([null, null, null]);
});

test('a domain may be needed until the user allows it', async () => {
  const { app, phone, reaches } = await startTestApp();
  await reaches('doubleclick.net');
  await phone.setTime(START + 2 * MINUTE);
  expect(await standings(app)).toMatchObject([{ isBlocked: true, needed: 'maybe' }]);
  await flip(app, 'doubleclick.net', false);
  expect(await standings(app)).toMatchObject([{ isBlocked: false, needed: null }]);
});

test('undoing a learned domain outlasts further stalls', async () => {
  const { app, phone, reaches } = await startTestApp();
  async function stall() {
    for (const wait of [10 * SECOND, 10 * SECOND, 2 * MINUTE]) {
      await reaches('abtasty.com');
      await phone.setTime(phone.clock.now() + wait);
    }
  }
  await stall();
  expect(await standings(app)).toMatchObject([{ isBlocked: false, needed: 'learned' }]);
  await app.edit(markNotNeeded({ appId: CHAT, domain: 'abtasty.com' }));
  await stall();
  expect(await standings(app)).toMatchObject([{ isBlocked: true, needed: null }]);
});

test('an app has both its grades once it has traffic', async () => {
  const { app, reaches } = await startTestApp();
  expect((await appDetailOf(app, scopeOf(app.state), CHAT)).grades).toBeNull();
  for (const domain of ['criteo.com', 'fpjs.io', 'tapad.com']) await reaches(domain);
  await doChores(app);
  expect((await appDetailOf(app, scopeOf(app.state), CHAT)).grades).toMatchObject({
    now: { grade: 'A', score: 100 },
    withNothingBlocked: { grade: 'C', score: 72 },
  });
});
