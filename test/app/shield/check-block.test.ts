import { beforeAll, expect, test, vi } from 'vitest';
import type { App } from '../../../src/app/app';
import { catchUp } from '../../../src/app/catch-up';
import { checkBlock } from '../../../src/app/shield/check-block';
import { SAFARI_ID } from '../../../src/catalog/apps';
import { CHAT, GAME, startTestApp } from '../../support/test-app';

const HARMLESS = { appIds: [], known: [], overridden: [] };
const FACEBOOK = { known: [{ domain: 'graph.facebook.com', why: 'Signing in with Facebook' }] };
let app: App;

beforeAll(async () => {
  const undone = { appId: GAME, domain: 'undone.example' };
  const started = await startTestApp({
    setup: { allowlist: ['open.example.com', 'hcaptcha.com'], notNeeded: [undone] },
  });
  app = started.app;
  await started.phone.connect([
    { appId: CHAT, domain: 'api.example.com' },
    { appId: GAME, domain: 'example.org' },
    { appId: 'uk.co.example.bank', domain: 'login.example.co.uk' },
    { appId: SAFARI_ID, domain: 'www.apple.com' },
  ]);
  await catchUp(app);
  app.changeFindings({ learnedNeeded: [{ appId: GAME, domain: 'cfg.sdk.example' }, undone] });
});

test.each([
  ['a tracker', 'doubleclick.net', undefined, {}],
  ['a seen app’s own host', 'api.example.com', undefined, { appIds: [CHAT] }],
  ['an own host that was not contacted yet', 'new.example.com', undefined, { appIds: [CHAT] }],
  ['a domain above an own host', 'co.uk', undefined, { appIds: ['uk.co.example.bank'] }],
  ['an own host, for its app', 'api.example.com', CHAT, { appIds: [CHAT] }],
  ['an own host, for another app', 'api.example.com', GAME, {}],
  ['a page of a browser’s maker', 'www.apple.com', undefined, {}],
  ['a domain above one that breaks apps', 'facebook.com', undefined, FACEBOOK],
  ['a host below one that breaks apps', 'x.graph.facebook.com', CHAT, FACEBOOK],
  ['the same, for a browser', 'graph.facebook.com', SAFARI_ID, {}],
  ['a domain above a learned one', 'sdk.example', undefined, { appIds: [GAME] }],
  ['a learned domain, for another app', 'cfg.sdk.example', CHAT, {}],
  ['a learned domain that was undone', 'undone.example', GAME, {}],
  ['an allowed own host', 'x.open.example.com', undefined, { overridden: ['x.open.example.com'] }],
  ['an allowed needed domain', 'hcaptcha.com', undefined, { overridden: ['hcaptcha.com'] }],
])('blocking %s', async (_name, domain, appId, expected) => {
  expect(await checkBlock(app, { domains: [domain], appId })).toEqual({ ...HARMLESS, ...expected });
});

test('the warning does without history if that cannot be opened', async () => {
  vi.spyOn(app, 'history').mockRejectedValueOnce(new Error('Damaged'));
  expect(await checkBlock(app, { domains: ['example.com', 'facebook.com'], appId: CHAT })).toEqual({
    ...HARMLESS,
    ...FACEBOOK,
    appIds: [CHAT],
  });
});
