import { expect, test } from 'vitest';
import { catchUp } from '../../../src/app/catch-up';
import { scopeOf } from '../../../src/app/retention';
import { switchList } from '../../../src/app/shield/refresh';
import { browserReports, protectionReport } from '../../../src/app/shield/reports';
import { SAFARI_ID } from '../../../src/catalog/apps';
import { percentOf } from '../../../src/insights/coverage';
import { startAppWithLists, startListServer } from '../../support/list-server';
import { CHAT, GAME } from '../../support/test-app';

const CHROME = 'com.google.chrome.ios';

/** The Top 50 is on, EasyPrivacy is downloaded but off, and Hagezi was never downloaded. */
async function measure(contactsByApp) {
  const server = await startListServer();
  server.publish({
    easyprivacy: '||metrics.example.com^\n||doubleclick.net^\n||graph.facebook.com^\n',
  });
  const { app, phone } = await startAppWithLists(server, { enabledLists: ['top50'] });
  await switchList(app, 'easyprivacy', true);
  await switchList(app, 'easyprivacy', false);
  for (const [appId, contacts] of Object.entries(contactsByApp)) {
    for (const [domain, count] of Object.entries(contacts)) {
      await phone.connect(new Array(count).fill({ appId, domain }));
    }
  }
  await catchUp(app);
  return { app, phone, scope: scopeOf(app.state) };
}

test('a share is rounded, and there is none of nothing', () => {
  expect([percentOf(2, 3), percentOf(0, 3), percentOf(0, 0)]).toEqual([67, 0, null]);
});

test('each browser is measured by itself, against every list on the phone', async () => {
  const { app, scope } = await measure({
    [CHROME]: {
      'ad.doubleclick.net': 2,
      'metrics.example.com': 5,
      'applovin.com': 3,
      'news.example': 10,
    },
    [GAME]: { 'applovin.com': 4 },
  });
  const [chrome, safari, ...others] = await browserReports(app, scope);
  expect(chrome).toMatchObject({ id: CHROME, contacts: 20 });
  expect(chrome.coverage).toEqual({
    trackerContacts: 10,
    caught: 5,
    spared: 0,
    lists: {
      top50: { caught: 5, added: 0 },
      full: { caught: 5, added: 0 },
      easyprivacy: { caught: 7, added: 5 },
    },
    missed: [{ host: 'metrics.example.com', category: 'unknown', contacts: 5 }],
  });
  expect(safari).toMatchObject({ id: SAFARI_ID, contacts: 0, coverage: { trackerContacts: 0 } });
  expect(others).toEqual([]);
});

test('Safari’s figure says that the blocker helped, also once it is off again', async () => {
  const { app, phone, scope } = await measure({ [CHROME]: { 'news.example': 1 } });
  const helped = async (isSafariBlockerOn) => {
    phone.set({ isSafariBlockerOn });
    return (await browserReports(app, scope)).flatMap(({ id, wasHelped }) => (wasHelped ? id : []));
  };
  expect(await helped(false)).toEqual([]);
  expect(await helped(true)).toEqual([SAFARI_ID]);
  expect(await helped(false)).toEqual([SAFARI_ID]);
});

test('over all apps, no list gets credit for a domain that it has to spare', async () => {
  const { app, scope } = await measure({
    [CHAT]: { 'metrics.example.com': 100, 'graph.facebook.com': 1, 'doubleclick.net': 2 },
    [GAME]: { 'metrics.example.com': 4 },
    'net.example.radio': { 'metrics.example.com': 8 },
    [CHROME]: { 'graph.facebook.com': 16, 'metrics.example.com': 32 },
  });
  app.changeFindings({ learnedNeeded: [{ appId: GAME, domain: 'metrics.example.com' }] });
  expect(await protectionReport(app, scope)).toMatchObject({
    trackerContacts: 63,
    caught: 2,
    spared: 5,
    lists: { easyprivacy: { caught: 58, added: 56 } },
    missed: [
      { host: 'metrics.example.com', contacts: 40 },
      { host: 'graph.facebook.com', contacts: 16 },
    ],
  });
});
