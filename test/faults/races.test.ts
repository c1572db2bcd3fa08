import { expect, test } from 'vitest';
import { wipeData } from '../../src/app/account/wipe';
import { openReport } from '../../src/app/files/reports';
import { followHistory } from '../../src/app/follow-history';
import { openApp } from '../../src/app/open-app';
import { enforceRetention } from '../../src/app/retention';
import { doChores } from '../../src/app/upkeep';
import { DAY, HOUR } from '../../src/model/time';
import { addDomainBlock } from '../../src/policy/edits/domains';
import { fromStep, seeded, withFaults } from '../support/faults';
import { allThatIsStored, CHAT, START, startTestApp, storedFlows } from '../support/test-app';
import { fileOf, reportText } from '../support/user-files';
import { expectFilterOnCurrentRules, expectTraffic } from './support';

test.each([1, 2, 3])(
  'ten days of chores, edits and imports at once, with faults from seed %i, lose nothing',
  async (seed) => {
    const { ports, phone, reaches } = await startTestApp();
    const [visited, saved] = [[], []];
    let faulty = withFaults(ports);
    let app = await openApp(faulty.ports);
    let kills = 0;
    for (let round = 0; round < 30; round++) {
      await phone.setTime(START + round * 8 * HOUR);
      await reaches(`visit${round}.example`, { bytesIn: 100 });
      visited.push(`visit${round}.example`);
      const [running, domain] = [app, `block${round}.example`];
      const { isKilled } = await faulty.run(seeded(100 * seed + round), () =>
        Promise.allSettled([
          doChores(running),
          followHistory(running),
          enforceRetention(running),
          running.edit(addDomainBlock(domain, 'everywhere', START)).then(() => saved.push(domain)),
          openReport(running, fileOf('week.ndjson', reportText([[CHAT, domain, 1]]))),
        ]),
      );
      if (!isKilled) continue;
      kills += 1;
      faulty = withFaults(ports);
      app = await openApp(faulty.ports);
    }

    await doChores(app);
    // The last round is at 04:00, so the free tier's seven days hold it and 6 × 3 more.
    await expectTraffic(app, visited.slice(-19), 1900);
    await expectFilterOnCurrentRules(app);
    for (const domain of saved) expect(await reaches(domain), domain).toBe(false);
    expect(Math.min(kills, saved.length)).toBeGreaterThan(3);
  },
);

test('the purge waits for the store, which may know of a purchase', async () => {
  const { app, ports, phone, reaches } = await startTestApp({ phone: { purchase: 'pending' } });
  await reaches('first.example');
  await phone.setTime(START + 2 * DAY);
  await doChores(app);
  phone.set({ purchase: 'owned' });
  await phone.setTime(START + 9 * DAY);

  const reopened = await openApp(ports);
  await enforceRetention(reopened);
  expect(await storedFlows(reopened)).toHaveLength(1);
});

test('history that is asked for while it is being erased is the new one', async () => {
  const { ports, reaches } = await startTestApp();
  const { query, recreate } = ports.database;
  const app = await openApp(ports);
  ports.database.query = () => Promise.reject(new Error('The disk is full'));
  ports.database.recreate = async () => {
    ports.database.query = query;
    app.history();
    await new Promise((resolve) => setImmediate(resolve));
    await recreate();
  };
  await wipeData(app, 'history');
  await reaches('later.example');
  expect(await storedFlows(app)).toHaveLength(1);
});

test('erasing everything frees a full disk, even if the settings cannot be overwritten yet', async () => {
  const { app, ports, reaches } = await startTestApp();
  await reaches('visited.example');
  await doChores(app);
  const faulty = withFaults(ports);
  const struck = await openApp(faulty.ports);
  await faulty.run(fromStep(1, 'full disk'), () => wipeData(struck, 'everything'));
  expect(await allThatIsStored(ports)).not.toContain('visited.example');
});
