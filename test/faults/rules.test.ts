import { describe, expect, test } from 'vitest';
import { wipeData } from '../../src/app/account/wipe';
import { replacedSetup, restoreSetup } from '../../src/app/files/backup';
import { keepListsFresh, refreshLists, switchList } from '../../src/app/shield/refresh';
import { doChores } from '../../src/app/upkeep';
import { SAFARI_RULES_PATH } from '../../src/filter/shared-files';
import { HOUR } from '../../src/model/time';
import { addDomainBlock } from '../../src/policy/edits/domains';
import { parseSetup } from '../../src/policy/parse-setup';
import { FAULTS } from '../support/faults';
import { startAppWithLists, startListServer } from '../support/list-server';
import { safariBlocks } from '../support/safari';
import { allThatIsStored, START, startTestApp } from '../support/test-app';
import { atEveryStep, expectTraffic } from './support';

const blocking = (domain) => ({ domainBlocks: [{ id: 'b', domain, scope: 'everywhere' }] });
const blocksOf = (setup) => setup.domainBlocks.map(({ domain }) => domain);

async function used() {
  const world = await startTestApp({ setup: blocking('own.example') });
  await world.reaches('visited.example', { bytesIn: 100 });
  await doChores(world.app);
  return world;
}

describe.each(FAULTS)('a %s at any step', (fault) => {
  test('of an edit keeps the other rules, and refuses only an edit that is not kept', () => {
    let isRefused: boolean;
    return atEveryStep(fault, {
      arrange: used,
      async job(app) {
        isRefused = false;
        await app.edit(addDomainBlock('new.example', 'everywhere', START)).catch(() => {
          isRefused = true;
        });
      },
      async check(app, { reaches }) {
        expect(blocksOf(app.state.setup).includes('new.example')).toBe(!isRefused);
        expect(await reaches('new.example')).toBe(isRefused);
        expect(await reaches('own.example')).toBe(false);
      },
    });
  });

  test('of undoing a restore keeps both setups, and one of them at work', () =>
    atEveryStep(fault, {
      async arrange() {
        const world = await used();
        await restoreSetup(world.app, parseSetup({ version: 1, ...blocking('restored.example') }));
        return world;
      },
      job: (app) => restoreSetup(app, replacedSetup(app)),
      async check(app, { reaches }) {
        const [atWork, setAside] = [app.state.setup, replacedSetup(app)].flatMap(blocksOf);
        expect([atWork, setAside].sort()).toEqual(['own.example', 'restored.example']);
        expect([await reaches(atWork), await reaches(setAside)]).toEqual([false, true]);
      },
    }));

  test('of a wipe erases everything or nothing, and measuring goes on', () =>
    atEveryStep(fault, {
      arrange: used,
      job: (app) => wipeData(app, 'everything'),
      async check(app, { ports, reaches }) {
        const isKept = app.state.install.wipeCount === 0;
        const stored = await allThatIsStored(ports);
        expect([/visited\.example/.test(stored), /own\W+example/.test(stored)]).toEqual([
          isKept,
          isKept,
        ]);
        expect(app.state.install.trial.startedAt).toBe(START);
        await reaches('later.example');
        await doChores(app);
        const kept = isKept ? ['visited.example'] : [];
        await expectTraffic(app, [...kept, 'later.example'], 100 * kept.length);
      },
    }));

  test('of a list refresh leaves one whole copy for the filter and Safari, and no litter', () =>
    atEveryStep(fault, {
      async arrange() {
        const server = await startListServer();
        server.publish({ hagezi: 'old.example\n' });
        const world = await startAppWithLists(server);
        await switchList(world.app, 'hagezi', true);
        await world.phone.setTime(START + HOUR);
        server.publish({ hagezi: 'new.example\n' });
        return world;
      },
      job: (app) => refreshLists(app).then(() => keepListsFresh(app)),
      async check({ state }, { ports: { files }, reaches }) {
        const isNew = state.downloads.copies.hagezi.fetchedAt === START + HOUR;
        expect([await reaches('old.example'), await reaches('new.example')]).toEqual([
          isNew,
          !isNew,
        ]);
        expect(safariBlocks(await files.read(SAFARI_RULES_PATH), 'https://new.example/')).toBe(
          isNew,
        );
        const left = [...(await files.list('indexes')), ...(await files.list('lists'))];
        expect(left.filter(({ name }) => name.startsWith('hagezi'))).toHaveLength(2);
      },
    }));
});

test('erasing history keeps the way back from a restore', async () => {
  const { app } = await used();
  await restoreSetup(app, parseSetup({ version: 1 }));
  await wipeData(app, 'history');
  expect(blocksOf(replacedSetup(app))).toEqual(['own.example']);
});
