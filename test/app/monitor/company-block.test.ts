import { expect, test } from 'vitest';
import { exceptionsTo, neededHostsOf } from '../../../src/app/monitor/company-block';
import { doChores } from '../../../src/app/upkeep';
import { parseSetup } from '../../../src/policy/parse-setup';
import { CHAT, GAME, startTestApp } from '../../support/test-app';

test('a company’s needed hosts are those its own apps use, and those known to break apps', async () => {
  const { app, reaches } = await startTestApp();
  await reaches('i.instagram.com', { appId: 'com.burbn.instagram' });
  await reaches('ep2.facebook.com');
  await doChores(app);
  expect(await neededHostsOf(app, 'meta')).toEqual([
    'i.instagram.com',
    'graph.facebook.com',
    'connect.facebook.net',
  ]);
  expect(await neededHostsOf(app, 'applovin')).toEqual([]);
});

test('the allowlist and an app’s own allows are exceptions to a company block', () => {
  const setup = parseSetup({
    version: 1,
    allowlist: ['ms.applovin.com', 'example.org'],
    appDomainRules: [
      { id: 'a', appId: CHAT, domain: 'applvn.com', blocked: false },
      { id: 'b', appId: GAME, domain: 'applvn.com', blocked: true },
    ],
  });
  expect(exceptionsTo(setup, 'applovin')).toEqual({ domains: ['ms.applovin.com'], appIds: [CHAT] });
  expect(exceptionsTo(setup, 'meta')).toEqual({ domains: [], appIds: [] });
});
